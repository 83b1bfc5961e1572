import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function openVisitForm(page: Page) {
  await pressButton(page, 'New visit');
  await pressButton(page, 'Add manually');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Lina');
  await pressButton(page, 'Use this place');
}

export async function pickBackup(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore a backup');
  await (
    await fileChooser
  ).setFiles({
    name: 'platenote-backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

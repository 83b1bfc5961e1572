import type { Page } from '@playwright/test';
import { openTab, openVisitForm, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function openFoodSlider(page: Page) {
  await openVisitForm(page);
  await pressButton(page, 'Add dish');
  return page.getByRole('slider', { name: 'Food' }).last();
}

test('the slider follows the keyboard', async ({ page, openApp }) => {
  await openApp();
  const slider = await openFoodSlider(page);

  await slider.press('End');
  await slider.press('ArrowLeft');

  await expect(slider).toHaveAttribute('aria-valuenow', '9');
});

test('the slider follows a drag', async ({ page, openApp }) => {
  await openApp();
  const slider = await openFoodSlider(page);

  await slider.dragTo(slider, { targetPosition: { x: 1, y: 22 } });

  await expect(slider).toHaveAttribute('aria-valuenow', '0');
});

test('the calendar selects a day of another month', async ({
  page,
  openApp,
}) => {
  await page.clock.setFixedTime(new Date('2026-03-20T12:00:00'));
  await openApp();
  await openVisitForm(page);
  await pressButton(page, 'Date, Today');

  await pressButton(page, 'Previous month');
  await pressButton(page, '14 February 2026');

  await expect(
    page.getByRole('button', { name: /^Date, .*14 Feb/ }),
  ).toBeVisible();
});

test('Escape dismisses an alert', async ({ page, openApp }) => {
  await openApp({ plan: 'monthly' });
  await openTab(page, 'Settings');
  await pressButton(page, /^Manage subscription/);
  await page.getByRole('alertdialog').waitFor();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('alertdialog')).toBeHidden();
});

test('a downloaded backup can be picked again', async ({ page, openApp }) => {
  await openApp({ dataset: 'sample' });
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await pressButton(page, /^Save a backup/);
  const filePath = await (await download).path();
  await openApp({ dataset: 'empty' });
  await openTab(page, 'Settings');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Restore a backup/);
  await (await fileChooser).setFiles(filePath);

  await expect(page.getByText(/\b97\b/).first()).toBeVisible();
});

test('the year document opens in a frame with a Print button', async ({
  page,
  openApp,
}) => {
  await openApp({ dataset: 'sample', plan: 'lifetime' });
  await openTab(page, 'Insights');
  await pressButton(page, 'Export year');

  await pressButton(page, 'Export PDF');

  const viewer = page.getByRole('dialog');
  await expect(viewer.getByRole('button', { name: 'Print' })).toBeVisible();
  await expect(viewer.frameLocator('iframe').locator('body')).toContainText(
    'Noodle Corner',
  );
});

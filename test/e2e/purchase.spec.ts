import { expect, test } from './support/fixtures';

test('a purchase continues to the blocked visit and survives a reload', async ({
  page,
  openApp,
}) => {
  await openApp({ dataset: 'sample', plan: 'free' });

  await page.getByRole('button', { name: 'New visit', exact: true }).click();
  await expect(page.getByText('You’ve used your 3 free visits.')).toBeVisible();
  await page.getByRole('button', { name: 'Buy Annual' }).click();
  await expect(page.getByText('Where did you eat?')).toBeVisible();

  await openApp({ billing: 'unreachable' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Annual', { exact: true })).toBeVisible();
});

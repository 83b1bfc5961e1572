import { openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a purchase continues to the blocked visit and survives a reload', async ({
  page,
  openApp,
}) => {
  await openApp({ dataset: 'sample', plan: 'free' });

  await pressButton(page, 'New visit');
  await expect(page.getByText('You’ve used your 3 free visits.')).toBeVisible();
  await pressButton(page, 'Buy Annual');
  await expect(page.getByText('Where did you eat?')).toBeVisible();

  await openApp({ billing: 'unreachable' });
  await openTab(page, 'Settings');
  await expect(page.getByText('Annual', { exact: true })).toBeVisible();
});

import { openVisitForm, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a visit saved late in Los Angeles keeps its date in Tokyo', async ({
  page,
  openApp,
}) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', {
    timezoneId: 'America/Los_Angeles',
  });
  await page.clock.install({ time: '2026-03-05T23:30:00-08:00' });
  await openApp();
  await openVisitForm(page);
  await pressButton(page, 'Save visit');
  await expect(page.getByRole('heading', { name: /5 Mar 2026/ })).toBeVisible();

  await session.send('Emulation.setTimezoneOverride', {
    timezoneId: 'Asia/Tokyo',
  });
  await page.reload();

  await expect(page.getByRole('button', { name: /Lina/ })).toContainText(
    'Yesterday',
  );
  await pressButton(page, /Lina/);
  await expect(page.getByRole('button', { name: /5 Mar 2026/ })).toBeVisible();
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('an open form shows its date as yesterday after local midnight', async ({
    page,
    openApp,
  }) => {
    await page.clock.install({ time: '2025-12-31T23:30:00+13:00' });
    await openApp();
    await openVisitForm(page);
    await expect(
      page.getByRole('button', { name: 'Date, Today' }),
    ).toBeVisible();

    await page.clock.fastForward('01:00:00');

    await expect(
      page.getByRole('button', { name: 'Date, Yesterday' }),
    ).toBeVisible();
  });
});

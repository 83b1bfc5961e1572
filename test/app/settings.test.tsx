import { screen } from '@testing-library/react-native';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { pressAlertButton } from '../support/standInActions';
import { openTab, pressButton } from '../support/userActions';

async function renderSettings(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab('Settings');
  await app.waitForIdle();
  return app;
}

test('acceptance check 10: Restore after a reinstall shows "Lifetime"', async () => {
  await renderSettings({
    plan: 'lifetime',
    billing: { isRestoreRequired: true },
  });
  expect(screen.getByText('Free plan')).toBeOnTheScreen();

  await pressButton(/Restore purchases/);
  await pressAlertButton('OK');

  expect(screen.getByText('Lifetime')).toBeOnTheScreen();
});

test.each([
  [2, '2 of 3 free visits used'],
  [40, '3 of 3 free visits used'],
])(
  'after %i visits, the free plan shows "%s"',
  async (visitsEverCreated, text) => {
    await renderSettings({ visitsEverCreated });

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('says that Restore purchases does not restore the log', async () => {
  await renderSettings();

  expect(
    screen.getByText('Restores your plan, not your log'),
  ).toBeOnTheScreen();
});

test.each([
  ['normal', 'Nothing to restore'],
  ['cancelled', 'Restore cancelled'],
  ['refused', 'Couldn’t restore purchases'],
  ['unreachable', 'Can’t reach the store'],
] as const)(
  'Restore purchases with no plan in the %s mode shows "%s"',
  async (billingMode, title) => {
    await renderSettings({ billingMode });

    await pressButton(/Restore purchases/);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  },
);

test('shows the plan that the store reports after Manage subscription', async () => {
  const { billing } = await renderSettings({ plan: 'monthly' });
  billing.setState({ plan: 'annual' });

  await pressButton('Manage subscription');

  expect(await screen.findByText('Annual')).toBeOnTheScreen();
});

test('says when the subscription page cannot open', async () => {
  await renderSettings({ isOffline: true });

  await pressButton('Manage subscription');

  expect(
    await screen.findByText('Couldn’t open your subscriptions'),
  ).toBeOnTheScreen();
});

test('warns a Lifetime owner whose subscription still renews', async () => {
  await renderSettings({
    plan: 'lifetime',
    billing: { hasExtraSubscription: true },
  });

  expect(
    screen.getByText('A subscription is still renewing.'),
  ).toBeOnTheScreen();
});

test('shows the app version', async () => {
  await renderSettings({ services: { appVersion: '2.3.4' } });

  expect(screen.getByText('Platenote 2.3.4')).toBeOnTheScreen();
});

test('the privacy statement covers cloud backups and everything that leaves the phone', async () => {
  await renderSettings();

  await pressButton('Privacy statement');

  for (const text of [
    /left out of iCloud and Google cloud backups.*“Save a backup”/,
    /map tiles.*diagnostics/,
    /drop a pin, its coordinates/,
    /Purchases.*App Store or Google Play/,
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

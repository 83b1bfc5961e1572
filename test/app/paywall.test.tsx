import { act, screen, userEvent } from '@testing-library/react-native';
import { SLOW_RESPONSE_MS } from '../../dev/standIns/billing';
import { getLogCounts } from '../../src/db/repositories/log.repository';
import { STORE_QUERY_TIMEOUT_MS } from '../../src/services/entitlementStore';
import { createLogWithVisits, findPaywall } from '../support/billingActions';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import {
  advanceTime,
  openTab,
  pressButton,
  saveVisit,
  startVisitAt,
} from '../support/userActions';

async function renderPaywall(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab('Settings');
  await pressButton('Upgrade');
  await findPaywall();
  return app;
}

async function selectPlan(name: RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

test('acceptance check 8: the Map tab shows a free user a locked preview with Upgrade', async () => {
  await renderApp({ log: createLogWithVisits(1) });

  await openTab('Map');

  expect(
    await screen.findByRole('heading', { name: 'Your year on a map' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
});

test('acceptance check 9: buying Annual unlocks Map, Insights and a fourth visit', async () => {
  const { database } = await renderApp({ log: createLogWithVisits(3) });
  await openTab('Map');
  await pressButton('Upgrade');

  await pressButton('Buy Annual');

  expect(await screen.findByLabelText(/^Noodle Corner/)).toBeOnTheScreen();
  await openTab('Insights');
  expect(await screen.findByText('Visits per month')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
  await openTab('Places');
  await startVisitAt('Noodle Corner');
  await saveVisit();
  expect(await getLogCounts(database)).toMatchObject({ visitCount: 4 });
});

test.each([
  ['Map', 'See everywhere you ate on one map.'],
  ['Insights', 'Find out what made your year.'],
  ['Settings', 'Remember every meal.'],
] as const)(
  'Upgrade on %s opens the Paywall with its own headline',
  async (tabName, headline) => {
    await renderApp();
    await openTab(tabName);

    await pressButton('Upgrade');

    expect(await screen.findByText(headline)).toBeOnTheScreen();
  },
);

describe('plans', () => {
  test('shows the store’s price and the saving calculated from it', async () => {
    await renderPaywall();

    expect(
      await screen.findByRole('radio', {
        name: /^Annual, £14.99, £1.25 a month.*Save 37%$/,
      }),
    ).toBeChecked();
  });

  test('discloses the trial, its later price and the renewal to an eligible account', async () => {
    await renderPaywall();

    await selectPlan(/^Monthly/);

    expect(
      screen.getByRole('button', { name: 'Start free trial' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(
        /^1 week free, then £1.99 a month. Renews automatically/,
      ),
    ).toBeOnTheScreen();
  });

  test('mentions no trial to an ineligible account', async () => {
    await renderPaywall({ billing: { isIntroOfferEligible: false } });

    await selectPlan(/^Monthly/);

    expect(
      screen.getByRole('button', { name: 'Buy Monthly' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/week free|trial/)).toBeNull();
  });

  test('buys the selected plan', async () => {
    await renderPaywall();

    await selectPlan(/^Lifetime/);
    await pressButton('Buy Lifetime');

    expect(
      await screen.findByText('Paid once, yours to keep'),
    ).toBeOnTheScreen();
  });

  test('loads after Try again once the store is reachable', async () => {
    const { billing } = await renderPaywall({ billingMode: 'unreachable' });
    await screen.findByText('Can’t reach the store');
    billing.setState({ mode: 'normal' });

    await pressButton('Try again');

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['pending', 'Waiting for approval'],
  ['refused', 'The purchase didn’t go through'],
  ['unreachable', 'Can’t reach the store'],
] as const)(
  'a purchase that is %s shows "%s" and grants nothing',
  async (mode, title) => {
    const { billing } = await renderPaywall();
    await screen.findAllByRole('radio');
    billing.setState({ mode });

    await pressButton('Buy Annual');

    expect(await screen.findByText(title)).toBeOnTheScreen();
    await pressButton('Close');
    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  },
);

test('an approved pending purchase closes the Paywall', async () => {
  const { billing } = await renderPaywall({ billingMode: 'pending' });
  await pressButton('Buy Annual');
  await screen.findByText('Waiting for approval');

  await act(async () => billing.approvePendingPurchase());

  expect(await screen.findByText('Renews automatically')).toBeOnTheScreen();
});

test('Restore closes the Paywall when the account owns a plan', async () => {
  await renderPaywall({
    plan: 'lifetime',
    billing: { isRestoreRequired: true },
  });

  await pressButton('Restore');

  expect(await screen.findByText('Paid once, yours to keep')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await renderPaywall();

  await pressButton('Restore');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test.each([
  ['Terms', 'Terms of use'],
  ['Privacy', 'Your log is yours'],
])('the %s link opens inside the app', async (linkName, heading) => {
  await renderPaywall();

  await userEvent.press(screen.getByRole('link', { name: linkName }));

  expect(
    await screen.findByRole('heading', { name: heading }),
  ).toBeOnTheScreen();
});

describe('with a delayed store', () => {
  beforeEach(() => {
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  test('a slow price query shows a spinner and a notice, then the plans', async () => {
    await renderPaywall({ billingMode: 'slow' });

    await advanceTime(SLOW_RESPONSE_MS - 1000);
    expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
    expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();

    await advanceTime(1000);
    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  test('a price query that never responds times out as unreachable', async () => {
    await renderPaywall({ billingMode: 'unresponsive' });

    await advanceTime(STORE_QUERY_TIMEOUT_MS + 1);

    expect(screen.getByText('Can’t reach the store')).toBeOnTheScreen();
  });

  test.each(['Buy Annual', 'Restore'])(
    'the %s dialog has no timeout, and Close stays enabled',
    async buttonName => {
      const { billing } = await renderPaywall();
      await screen.findAllByRole('radio');
      billing.setState({ mode: 'unresponsive' });

      await pressButton(buttonName);
      await advanceTime(STORE_QUERY_TIMEOUT_MS * 10);

      expect(screen.getByRole('radio', { name: /^Annual/ })).toBeDisabled();
      expect(screen.getByRole('button', { name: 'Close' })).toBeEnabled();
    },
  );
});

test('a purchase that completes after Close still grants Pro', async () => {
  const { billing } = await renderPaywall();
  await screen.findAllByRole('radio');
  billing.setState({ mode: 'unresponsive' });
  await pressButton('Buy Annual');
  await pressButton('Close');

  await act(async () => billing.setState({ mode: 'normal' }));

  expect(await screen.findByText('Renews automatically')).toBeOnTheScreen();
});

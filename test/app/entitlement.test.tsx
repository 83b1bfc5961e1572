import { act, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { AppState } from 'react-native';
import { createEntitlement } from '../../dev/standIns/billing';
import { saveCachedEntitlement } from '../../src/db/repositories/entitlement.repository';
import type { Plan } from '../../src/domain/plans';
import { createTestDatabase } from '../support/createTestDatabase';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { openTab, pressButton } from '../support/userActions';

/** Opens Settings with a cached plan. A subscription expired at the time of its last check. */
async function renderCachedPlan(
  plan: Plan,
  daysSinceCheck: number,
  options: RenderAppOptions,
) {
  const database = await createTestDatabase();
  const lastCheckedAt = subDays(new Date(), daysSinceCheck).toISOString();
  await saveCachedEntitlement(database, {
    ...createEntitlement(plan),
    expiresAt: plan === 'lifetime' ? null : lastCheckedAt,
    lastCheckedAt,
  });
  const app = await renderApp({ database, plan, ...options });
  await openTab('Settings');
  await app.waitForIdle();
  return app;
}

test('an expired subscription stays Pro after 6 days offline', async () => {
  await renderCachedPlan('monthly', 6, { isOffline: true });

  expect(screen.getByText('Monthly')).toBeOnTheScreen();
});

test('an expired subscription is free after 8 days offline, and Settings says why', async () => {
  await renderCachedPlan('monthly', 8, { isOffline: true });

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
  expect(screen.getByText('Go online to confirm your plan.')).toBeOnTheScreen();
});

test('reconnecting unlocks a subscription that lapsed offline', async () => {
  const { network } = await renderCachedPlan('monthly', 8, { isOffline: true });

  await act(async () => network.setIsOffline(false));

  expect(await screen.findByText('Monthly')).toBeOnTheScreen();
});

test('Lifetime stays Pro after 30 days offline', async () => {
  await renderCachedPlan('lifetime', 30, {
    isOffline: true,
    billingMode: 'unreachable',
  });

  expect(screen.getByText('Lifetime')).toBeOnTheScreen();
});

test('the cached plan applies before the store responds', async () => {
  await renderCachedPlan('lifetime', 30, { billingMode: 'unresponsive' });

  expect(screen.getByText('Lifetime')).toBeOnTheScreen();
});

test('an empty cached store response while offline does not revoke Pro', async () => {
  await renderCachedPlan('lifetime', 1, {
    isOffline: true,
    billingMode: 'emptyCache',
  });

  expect(screen.getByText('Lifetime')).toBeOnTheScreen();
});

test('a purchase survives a restart with an unreachable store', async () => {
  const { billing, restartApp } = await renderApp();
  await openTab('Settings');
  await pressButton('Upgrade');
  await pressButton('Buy Annual');
  await screen.findByText('Renews automatically');
  billing.setState({ mode: 'unreachable' });

  await restartApp();
  await openTab('Settings');

  expect(await screen.findByText('Annual')).toBeOnTheScreen();
});

test('returning to the foreground checks the store again', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const { billing } = await renderCachedPlan('annual', 0, {});
  billing.setState({ plan: null });

  await act(async () =>
    addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});

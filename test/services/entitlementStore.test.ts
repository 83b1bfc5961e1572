import {
  createEntitlement,
  createFakeBilling,
  type FakeBillingOptions,
} from '../../dev/standIns/billing';
import { FREE_ENTITLEMENT, type Plan } from '../../src/domain/plans';
import {
  createEntitlementStore,
  STORE_QUERY_TIMEOUT_MS,
} from '../../src/services/entitlementStore';

const NOW = '2026-03-10T12:00:00.000Z';
const LAST_CHECKED_AT = '2026-03-01T12:00:00.000Z';

function createStore(cachedPlan: Plan | null, options: FakeBillingOptions) {
  const billing = createFakeBilling(options);
  const cached = {
    ...createEntitlement(cachedPlan),
    lastCheckedAt: LAST_CHECKED_AT,
  };
  const saveCached = jest.fn().mockResolvedValue(undefined);
  const network = {
    checkIsOffline: async () => billing.getState().isOffline,
    addOfflineListener: () => jest.fn(),
  };
  const store = createEntitlementStore({
    billing,
    network,
    cached,
    saveCached,
  });
  return { billing, cached, saveCached, store };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('checkEntitlement', () => {
  test('saves a confirmed response with the time of the check', async () => {
    const { store, saveCached } = createStore(null, { plan: 'lifetime' });

    await store.checkEntitlement();

    expect(saveCached).toHaveBeenCalledWith({
      ...createEntitlement('lifetime'),
      lastCheckedAt: NOW,
    });
  });

  test('revokes Pro when the reachable store lists no plan', async () => {
    const { store } = createStore('annual', { plan: null });

    await store.checkEntitlement();

    expect(store.getState().cached).toMatchObject(FREE_ENTITLEMENT);
  });

  test.each<[string, FakeBillingOptions]>([
    ['the store is unreachable', { mode: 'unreachable' }],
    ['an offline store lists no plan', { isOffline: true, plan: null }],
    ['an offline store lists the plan', { isOffline: true, plan: 'annual' }],
    ['the store lists no plan and no products', { mode: 'emptyCache' }],
  ])('keeps the cache and lastCheckedAt when %s', async (_title, options) => {
    const { store, cached, saveCached } = createStore('annual', options);

    await store.checkEntitlement();

    expect(store.getState()).toEqual({ cached, isStoreUnreachable: true });
    expect(saveCached).not.toHaveBeenCalled();
  });

  test('treats a timeout as unreachable', async () => {
    const { store, cached } = createStore('annual', { mode: 'unresponsive' });

    store.checkEntitlement();
    await jest.advanceTimersByTimeAsync(STORE_QUERY_TIMEOUT_MS);

    expect(store.getState()).toEqual({ cached, isStoreUnreachable: true });
  });

  test('discards a response that predates a purchase', async () => {
    const { store, billing } = createStore(null, {});
    jest
      .spyOn(billing, 'getEntitlement')
      .mockReturnValue(
        new Promise(resolve =>
          setTimeout(() => resolve(FREE_ENTITLEMENT), 1000),
        ),
      );

    store.checkEntitlement();
    await store.purchasePlan('annual');
    await jest.advanceTimersByTimeAsync(1000);

    expect(store.getState().cached?.plan).toBe('annual');
  });
});

test('a purchase grants Pro even if the cache cannot be written', async () => {
  const { store, saveCached } = createStore(null, {});
  saveCached.mockRejectedValue(new Error('SQLITE_FULL'));

  await store.purchasePlan('monthly');

  expect(store.getState().cached?.plan).toBe('monthly');
});

test('a restore has no timeout', async () => {
  const { store, billing } = createStore(null, {
    mode: 'unresponsive',
    plan: 'lifetime',
  });

  const restore = store.restorePurchases();
  await jest.advanceTimersByTimeAsync(STORE_QUERY_TIMEOUT_MS * 10);
  billing.setState({ mode: 'normal' });

  expect(await restore).toMatchObject({ plan: 'lifetime' });
});

test('an empty restore response while offline rejects as unreachable', async () => {
  const { store, billing } = createStore('lifetime', { isOffline: true });
  jest.spyOn(billing, 'restore').mockResolvedValue(FREE_ENTITLEMENT);

  await expect(store.restorePurchases()).rejects.toMatchObject({
    failure: { code: 'unreachable' },
  });
});

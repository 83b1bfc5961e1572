import { readFileSync } from 'node:fs';
import { StoreBilling } from '../../modules/store-billing';
import { billingService, PRODUCT_IDS } from '../../src/services/native/billing';

jest.mock('../../modules/store-billing', () => ({
  StoreBilling: {
    getProducts: jest.fn(),
    getPurchases: jest.fn(),
    purchase: jest.fn(),
    restorePurchases: jest.fn(),
    openSubscriptions: jest.fn(),
    addListener: jest.fn(),
  },
}));

const nativeModule = jest.mocked(StoreBilling);

const LIFETIME_PURCHASE = {
  productId: PRODUCT_IDS.lifetime,
  purchasedAtMs: 0,
  isRenewing: false,
};
const UNREACHABLE = { failure: { code: 'unreachable' } };

function createNativeError(code: string) {
  return Object.assign(new Error('Native call rejected'), { code });
}

beforeEach(() => {
  jest.resetAllMocks();
});

test('converts a store product to an offer', async () => {
  const price = { displayPrice: '2,49 €', price: 2.49, currencyCode: 'EUR' };
  nativeModule.getProducts.mockResolvedValue([
    { productId: PRODUCT_IDS.monthly, freeTrialPeriod: 'P1W', ...price },
  ]);

  expect(await billingService.getPlans()).toEqual([
    { plan: 'monthly', freeTrial: { unit: 'week', unitCount: 1 }, ...price },
  ]);
});

test('rejects an empty product list as unreachable', async () => {
  nativeModule.getProducts.mockResolvedValue([]);

  await expect(billingService.getPlans()).rejects.toMatchObject(UNREACHABLE);
});

test('grants nothing for an unknown product', async () => {
  nativeModule.getPurchases.mockResolvedValue([
    { ...LIFETIME_PURCHASE, productId: 'app.platenote.other' },
  ]);

  expect(await billingService.getEntitlement()).toMatchObject({ isPro: false });
});

test('rejects a refused entitlement query as unreachable', async () => {
  nativeModule.getPurchases.mockRejectedValue(
    createNativeError('ERR_STORE_REFUSED'),
  );

  await expect(billingService.getEntitlement()).rejects.toMatchObject(
    UNREACHABLE,
  );
});

test('reports the plan that the store lists after a purchase', async () => {
  nativeModule.purchase.mockResolvedValue();
  nativeModule.getPurchases.mockResolvedValue([LIFETIME_PURCHASE]);

  const entitlement = await billingService.purchase('annual');

  expect(nativeModule.purchase).toHaveBeenCalledWith(PRODUCT_IDS.annual);
  expect(entitlement.plan).toBe('lifetime');
});

test('rejects a paid purchase that is not listed yet as pending', async () => {
  nativeModule.purchase.mockResolvedValue();
  nativeModule.getPurchases.mockResolvedValue([]);

  await expect(billingService.purchase('annual')).rejects.toMatchObject({
    failure: { code: 'refused', reason: 'pending' },
  });
});

test.each([
  ['ERR_STORE_UNREACHABLE', { code: 'unreachable' }],
  ['ERR_STORE_CANCELLED', { code: 'refused', reason: 'cancelled' }],
  ['ERR_STORE_PENDING', { code: 'refused', reason: 'pending' }],
  ['ERR_STORE_REFUSED', { code: 'refused', reason: 'failed' }],
  ['ERR_UNEXPECTED', { code: 'refused', reason: 'failed' }],
])('maps the purchase error %s to %j', async (code, failure) => {
  nativeModule.purchase.mockRejectedValue(createNativeError(code));

  await expect(billingService.purchase('monthly')).rejects.toMatchObject({
    failure,
  });
});

test('restores the plan that the account owns', async () => {
  nativeModule.restorePurchases.mockResolvedValue([LIFETIME_PURCHASE]);

  expect(await billingService.restore()).toMatchObject({
    isPro: true,
    plan: 'lifetime',
  });
});

test('queries the entitlement after the subscription page', async () => {
  nativeModule.openSubscriptions.mockImplementation(async () => {
    nativeModule.getPurchases.mockResolvedValue([LIFETIME_PURCHASE]);
  });

  expect(await billingService.openManage()).toMatchObject({ plan: 'lifetime' });
});

test('subscribes to the store event until the listener is removed', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  nativeModule.addListener.mockReturnValue({ remove });

  billingService.addEntitlementListener(listener)();

  expect(nativeModule.addListener).toHaveBeenCalledWith(
    'onEntitlementChanged',
    listener,
  );
  expect(remove).toHaveBeenCalledTimes(1);
});

test('the StoreKit configuration lists the same product ids', () => {
  const configuration = readFileSync(
    'modules/store-billing/Platenote.storekit',
    'utf8',
  );

  const productIds = [...configuration.matchAll(/"productID" ?: "(.+)"/g)].map(
    ([, id]) => id,
  );

  expect(productIds.sort()).toEqual(Object.values(PRODUCT_IDS).sort());
});

import { findKey } from 'es-toolkit/object';
import {
  StoreBilling,
  type StoreProduct,
  type StorePurchase,
} from '../../../modules/store-billing';
import type { Entitlement, Plan, PlanOffer } from '../../domain/plans';
import { deriveEntitlement, parseTrialPeriod } from '../../domain/purchases';
import {
  BillingError,
  type BillingFailure,
  type BillingService,
} from '../billing.service';

/** The same ids in App Store Connect, the Play Console and Platenote.storekit. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'app.platenote.pro.monthly',
  annual: 'app.platenote.pro.annual',
  lifetime: 'app.platenote.pro.lifetime',
};

const UNREACHABLE: BillingFailure = { code: 'unreachable' };
const PENDING: BillingFailure = { code: 'refused', reason: 'pending' };
const FAILED: BillingFailure = { code: 'refused', reason: 'failed' };

const FAILURES_BY_NATIVE_CODE: Record<string, BillingFailure> = {
  ERR_STORE_UNREACHABLE: UNREACHABLE,
  ERR_STORE_CANCELLED: { code: 'refused', reason: 'cancelled' },
  ERR_STORE_PENDING: PENDING,
  ERR_STORE_REFUSED: FAILED,
};

type NativeError = Error & { code: string };

/** A failed query says nothing about the account, whatever its code. */
function throwQueryError(error: NativeError): never {
  throw new BillingError(UNREACHABLE, error.message);
}

function throwDialogError(error: NativeError): never {
  throw new BillingError(
    FAILURES_BY_NATIVE_CODE[error.code] ?? FAILED,
    error.message,
  );
}

/** Adds `plan` to each record, and drops the records of unknown products. */
function attachPlans<StoreRecord extends { productId: string }>(
  records: StoreRecord[],
) {
  return records.flatMap(record => {
    const plan = findKey(PRODUCT_IDS, id => id === record.productId);
    return plan === undefined ? [] : [{ ...record, plan }];
  });
}

function toOffers(products: StoreProduct[]): PlanOffer[] {
  return attachPlans(products).map(product => ({
    plan: product.plan,
    displayPrice: product.displayPrice,
    price: product.price,
    currencyCode: product.currencyCode,
    freeTrial: product.freeTrialPeriod
      ? parseTrialPeriod(product.freeTrialPeriod)
      : null,
  }));
}

function toEntitlement(purchases: StorePurchase[]): Entitlement {
  return deriveEntitlement(attachPlans(purchases), new Date());
}

function getEntitlement(): Promise<Entitlement> {
  return StoreBilling.getPurchases().then(toEntitlement, throwQueryError);
}

export const billingService: BillingService = {
  getEntitlement,

  async getPlans() {
    const offers = await StoreBilling.getProducts(
      Object.values(PRODUCT_IDS),
    ).then(toOffers, throwQueryError);
    if (offers.length === 0) {
      throw new BillingError(UNREACHABLE, 'getProducts returned no products');
    }
    return offers;
  },

  async purchase(plan) {
    await StoreBilling.purchase(PRODUCT_IDS[plan]).catch(throwDialogError);
    const entitlement = await getEntitlement().catch(() => null);
    if (!entitlement?.isPro) {
      // The user has paid, so this must not read as a failure. A later check grants Pro.
      throw new BillingError(
        PENDING,
        `plan ${plan} is paid but not listed yet`,
      );
    }
    return entitlement;
  },

  restore() {
    return StoreBilling.restorePurchases().then(
      toEntitlement,
      throwDialogError,
    );
  },

  async openManage() {
    await StoreBilling.openSubscriptions().catch(throwDialogError);
    return getEntitlement();
  },

  addEntitlementListener(listener) {
    const subscription = StoreBilling.addListener(
      'onEntitlementChanged',
      listener,
    );
    return () => subscription.remove();
  },
};

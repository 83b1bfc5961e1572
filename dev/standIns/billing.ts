import { addMonths } from 'date-fns/addMonths';
import { delay } from 'es-toolkit/promise';
import {
  FREE_ENTITLEMENT,
  type Entitlement,
  type Plan,
  type PlanOffer,
} from '../../src/domain/plans';
import {
  BillingError,
  type BillingService,
  type RefusalReason,
} from '../../src/services/billing.service';

/**
 * - `slow`: every call settles after `SLOW_RESPONSE_MS`.
 * - `unresponsive`: no call settles until the mode changes.
 * - `unreachable`: every call rejects.
 * - `emptyCache`: as `unreachable`, but `getEntitlement` resolves to free.
 * - `refused`, `cancelled`: `purchase` and `restore` reject.
 * - `pending`: `purchase` rejects, and completes on `approvePendingPurchase`.
 */
export type FakeBillingMode =
  | 'normal'
  | 'slow'
  | 'unresponsive'
  | 'unreachable'
  | 'emptyCache'
  | 'refused'
  | 'cancelled'
  | 'pending';

export interface FakeBillingState {
  mode: FakeBillingMode;
  /** What the store account owns. */
  plan: Plan | null;
  /** The end of a subscription's period. Null means one period from the time of each call. */
  expiresAt: string | null;
  isIntroOfferEligible: boolean;
  /** As on a real store, `getEntitlement` still resolves; the other calls reject. */
  isOffline: boolean;
  /** Simulates a reinstall: `getEntitlement` resolves to free until `restore` succeeds. */
  isRestoreRequired: boolean;
  /** Simulates a subscription that still renews beside Lifetime. */
  hasExtraSubscription: boolean;
}

export interface FakeBillingOptions extends Partial<FakeBillingState> {
  /** Called when the account's plan changes, so that the caller can persist it. */
  onPlanChange?: (plan: Plan | null) => void;
  /** Stands in for the system's subscription page; `openManage` awaits it. */
  onOpenManage?: () => Promise<void> | void;
}

export interface FakeBilling extends BillingService {
  getState(): FakeBillingState;
  /** Applies `changes` to later calls, and emits no store event. */
  setState(changes: Partial<FakeBillingState>): void;
  /** Changes the account's plan from outside the app, and emits a store event. */
  setPlan(plan: Plan | null): void;
  /** Completes the last pending purchase, if any, and emits a store event. */
  approvePendingPurchase(): void;
}

export const SLOW_RESPONSE_MS = 5000;

const DEFAULT_STATE: FakeBillingState = {
  mode: 'normal',
  plan: null,
  expiresAt: null,
  isIntroOfferEligible: true,
  isOffline: false,
  isRestoreRequired: false,
  hasExtraSubscription: false,
};

/** Returns what the fake store reports for an account that owns `plan`. */
export function createEntitlement(plan: Plan | null): Entitlement {
  if (plan === null) {
    return FREE_ENTITLEMENT;
  }
  if (plan === 'lifetime') {
    return { isPro: true, plan, expiresAt: null, isRenewing: false };
  }
  const periodEnd = addMonths(new Date(), plan === 'annual' ? 12 : 1);
  return {
    isPro: true,
    plan,
    expiresAt: periodEnd.toISOString(),
    isRenewing: true,
  };
}

export function createOffer(plan: Plan, price: number): PlanOffer {
  return {
    plan,
    price,
    displayPrice: `£${price}`,
    currencyCode: 'GBP',
    freeTrial: null,
  };
}

function listOffers(isIntroOfferEligible: boolean): PlanOffer[] {
  return [
    {
      ...createOffer('monthly', 1.99),
      freeTrial: isIntroOfferEligible ? { unit: 'week', unitCount: 1 } : null,
    },
    createOffer('annual', 14.99),
    createOffer('lifetime', 34.99),
  ];
}

function createRefusal(reason: RefusalReason): BillingError {
  return new BillingError({ code: 'refused', reason });
}

export function createFakeBilling({
  onPlanChange,
  onOpenManage,
  ...initialState
}: FakeBillingOptions = {}): FakeBilling {
  let state = { ...DEFAULT_STATE, ...initialState };
  let pendingPlan: Plan | null = null;
  const listeners = new Set<() => void>();
  const blockedCalls: (() => void)[] = [];

  function setState(changes: Partial<FakeBillingState>) {
    const previousPlan = state.plan;
    state = { ...state, ...changes };
    if (state.plan !== previousPlan) {
      onPlanChange?.(state.plan);
    }
    if (state.mode !== 'unresponsive') {
      blockedCalls.splice(0).forEach(resumeCall => resumeCall());
    }
  }

  function setPlan(plan: Plan | null) {
    setState({ plan, expiresAt: null });
    listeners.forEach(listener => listener());
  }

  function readAccount(): Entitlement {
    const entitlement = createEntitlement(state.plan);
    return {
      ...entitlement,
      expiresAt:
        entitlement.expiresAt && (state.expiresAt ?? entitlement.expiresAt),
      isRenewing: entitlement.isRenewing || state.hasExtraSubscription,
    };
  }

  async function simulateLocalCall() {
    if (state.mode === 'slow') {
      await delay(SLOW_RESPONSE_MS);
    } else if (state.mode === 'unresponsive') {
      await new Promise<void>(resolve => blockedCalls.push(resolve));
    }
    if (state.mode === 'unreachable') {
      throw new BillingError({ code: 'unreachable' });
    }
  }

  async function simulateNetworkCall() {
    await simulateLocalCall();
    if (state.isOffline || state.mode === 'emptyCache') {
      throw new BillingError({ code: 'unreachable' });
    }
  }

  async function simulateDialog() {
    await simulateNetworkCall();
    if (state.mode === 'refused') {
      throw createRefusal('failed');
    }
    if (state.mode === 'cancelled') {
      throw createRefusal('cancelled');
    }
  }

  return {
    async getPlans() {
      await simulateNetworkCall();
      return listOffers(state.isIntroOfferEligible);
    },
    async purchase(plan) {
      await simulateDialog();
      if (state.mode === 'pending') {
        pendingPlan = plan;
        throw createRefusal('pending');
      }
      setState({ plan, expiresAt: null, isRestoreRequired: false });
      return readAccount();
    },
    async restore() {
      await simulateDialog();
      setState({ isRestoreRequired: false });
      return readAccount();
    },
    async getEntitlement() {
      await simulateLocalCall();
      return state.isRestoreRequired || state.mode === 'emptyCache'
        ? FREE_ENTITLEMENT
        : readAccount();
    },
    async openManage() {
      await simulateNetworkCall();
      await onOpenManage?.();
      return readAccount();
    },
    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getState: () => state,
    setState,
    setPlan,
    approvePendingPurchase() {
      if (pendingPlan !== null) {
        setPlan(pendingPlan);
        pendingPlan = null;
      }
    },
  };
}

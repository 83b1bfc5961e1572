import { withTimeout } from 'es-toolkit/promise';
import {
  applyFailedCheck,
  applySuccessfulCheck,
  resolveEntitlement,
  type EntitlementState,
} from '../domain/entitlement';
import type {
  CachedEntitlement,
  Entitlement,
  Plan,
  PlanOffer,
} from '../domain/plans';
import { BillingError, type BillingService } from './billing.service';
import type { NetworkService } from './network.service';

/** Applies to queries only. A dialog waits for the user, so it has no timeout. */
export const STORE_QUERY_TIMEOUT_MS = 10_000;

interface EntitlementStoreOptions {
  billing: BillingService;
  network: NetworkService;
  cached: CachedEntitlement | null;
  saveCached(cached: CachedEntitlement): Promise<void>;
}

export interface EntitlementStore {
  getState(): EntitlementState;
  /** Returns a function that removes `listener`. */
  subscribe(listener: () => void): () => void;
  /** Never rejects: a failure or a timeout sets `isStoreUnreachable`. */
  checkEntitlement(): Promise<void>;
  getPlans(): Promise<PlanOffer[]>;
  purchasePlan(plan: Plan): Promise<void>;
  restorePurchases(): Promise<Entitlement>;
  manageSubscription(): Promise<void>;
}

/** Calls `billing`, applies the entitlement policy to its responses, and persists the result. */
export function createEntitlementStore({
  billing,
  network,
  cached,
  saveCached,
}: EntitlementStoreOptions): EntitlementStore {
  let state: EntitlementState = { cached, isStoreUnreachable: false };
  /** Increases with each check and each dialog result, so that an older check is discarded. */
  let revision = 0;
  const listeners = new Set<() => void>();

  async function setState(nextState: EntitlementState) {
    const hasCacheChanged = nextState.cached !== state.cached;
    state = nextState;
    listeners.forEach(listener => listener());
    if (hasCacheChanged && state.cached !== null) {
      // A failed write must not fail a purchase. The next check writes again.
      await saveCached(state.cached).catch(() => undefined);
    }
  }

  function getPlans() {
    return withTimeout(() => billing.getPlans(), STORE_QUERY_TIMEOUT_MS);
  }

  /** Both stores respond from a local cache when they cannot reach their servers. */
  async function confirmResponse(response: Entitlement): Promise<boolean> {
    if (await network.checkIsOffline()) {
      return false;
    }
    if (state.cached?.isPro && !response.isPro) {
      await getPlans();
    }
    return true;
  }

  /** Resolves to whether `response` was confirmed. Null stands for a failed query. */
  async function applyResponse(
    response: Entitlement | null,
    responseRevision: number,
  ) {
    const isConfirmed =
      response !== null && (await confirmResponse(response).catch(() => false));
    if (responseRevision === revision) {
      await setState(
        isConfirmed
          ? applySuccessfulCheck(response, new Date())
          : applyFailedCheck(state, response),
      );
    }
    return isConfirmed;
  }

  return {
    getState: () => state,
    getPlans,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async checkEntitlement() {
      const checkRevision = ++revision;
      const response = await withTimeout(
        () => billing.getEntitlement(),
        STORE_QUERY_TIMEOUT_MS,
      ).catch(() => null);
      await applyResponse(response, checkRevision);
    },

    async purchasePlan(plan) {
      const response = await billing.purchase(plan);
      revision += 1;
      await setState(applySuccessfulCheck(response, new Date()));
    },

    async restorePurchases() {
      const response = await billing.restore();
      const isConfirmed = await applyResponse(response, ++revision);
      if (
        !isConfirmed &&
        !(response.isPro && resolveEntitlement(state, new Date()).isPro)
      ) {
        throw new BillingError(
          { code: 'unreachable' },
          'the restore response is unconfirmed',
        );
      }
      return response;
    },

    async manageSubscription() {
      const response = await billing.openManage();
      await applyResponse(response, ++revision);
    },
  };
}

import type { Entitlement, Plan, PlanOffer } from '../domain/plans';

export type { Entitlement, Plan, PlanOffer };

export type RefusalReason = 'cancelled' | 'pending' | 'failed';

export type BillingFailure =
  { code: 'unreachable' } | { code: 'refused'; reason: RefusalReason };

export class BillingError extends Error {
  readonly failure: BillingFailure;

  constructor(failure: BillingFailure, detail = JSON.stringify(failure)) {
    super(`Billing call failed: ${detail}`);
    this.name = 'BillingError';
    this.failure = failure;
  }
}

/** Every call rejects with a `BillingError`, and none has a timeout of its own. */
export interface BillingService {
  /** Resolves to at least one offer, with the store's localised prices. */
  getPlans(): Promise<PlanOffer[]>;
  /** Shows the store's purchase dialog. */
  purchase(plan: Plan): Promise<Entitlement>;
  /** May show the store's sign-in dialog. `isPro` is false if the account owns no plan. */
  restore(): Promise<Entitlement>;
  /** While offline, the result can come from the store's cache, which can be empty. */
  getEntitlement(): Promise<Entitlement>;
  /** Opens the system's subscription page. */
  openManage(): Promise<Entitlement>;
  /**
   * Calls `listener` after a renewal, a refund, an approved pending purchase or
   * a purchase made outside the app. Returns a function that removes `listener`.
   */
  addEntitlementListener(listener: () => void): () => void;
}

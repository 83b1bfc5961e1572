export type Plan = 'monthly' | 'annual' | 'lifetime';

export const PLAN_NAMES: Record<Plan, string> = {
  monthly: 'Monthly',
  annual: 'Annual',
  lifetime: 'Lifetime',
};

export interface Entitlement {
  isPro: boolean;
  plan: Plan | null;
  /** An ISO instant, or null unless `plan` is a subscription. Never displayed: on Android it is an estimate. */
  expiresAt: string | null;
  /** True if a subscription is set to renew. Buying Lifetime does not cancel one. */
  isRenewing: boolean;
}

export interface CachedEntitlement extends Entitlement {
  /** The ISO instant of the last successful check, or null if there was none. */
  lastCheckedAt: string | null;
}

export interface TrialPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  unitCount: number;
}

export interface PlanOffer {
  plan: Plan;
  /** Formatted by the store, such as "£14.99". */
  displayPrice: string;
  /** In the major unit of the store's currency, such as 14.99. */
  price: number;
  /** ISO 4217, such as "GBP". */
  currencyCode: string;
  /** Null if the plan has no free introductory period, or the account is not eligible. */
  freeTrial: TrialPeriod | null;
}

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  plan: null,
  expiresAt: null,
  isRenewing: false,
};

/** Returns the whole percentage that `annual` saves over 12 months of `monthly`, rounded down. */
export function calculateAnnualSaving(
  annual: PlanOffer,
  monthly: PlanOffer,
): number {
  // The epsilon keeps an exact percentage from rounding down through float error.
  const percentage = (1 - annual.price / (monthly.price * 12)) * 100 + 1e-9;
  return Math.max(0, Math.floor(percentage));
}

import { addMonths } from 'date-fns/addMonths';
import { maxBy } from 'es-toolkit/array';
import {
  FREE_ENTITLEMENT,
  type Entitlement,
  type Plan,
  type TrialPeriod,
} from './plans';

/** A purchase that the store counts as current. Times are Unix milliseconds. */
export interface ActivePurchase {
  plan: Plan;
  purchasedAtMs: number;
  expiresAtMs?: number;
  isRenewing: boolean;
}

const PLAN_PRIORITY: Record<Plan, number> = {
  monthly: 1,
  annual: 2,
  lifetime: 3,
};

const PERIOD_UNITS: Record<string, TrialPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** Play Billing reports no expiry, and keeps the first purchase time across renewals. */
function estimateNextRenewal(
  purchasedAtMs: number,
  periodMonths: number,
  now: Date,
): Date {
  let monthCount = periodMonths;
  while (addMonths(purchasedAtMs, monthCount) <= now) {
    monthCount += periodMonths;
  }
  return addMonths(purchasedAtMs, monthCount);
}

function getExpiry(
  { plan, purchasedAtMs, expiresAtMs }: ActivePurchase,
  now: Date,
): Date | null {
  if (plan === 'lifetime') {
    return null;
  }
  return expiresAtMs === undefined
    ? estimateNextRenewal(purchasedAtMs, plan === 'annual' ? 12 : 1, now)
    : new Date(expiresAtMs);
}

export function deriveEntitlement(
  purchases: ActivePurchase[],
  now: Date,
): Entitlement {
  const purchase = maxBy(purchases, ({ plan }) => PLAN_PRIORITY[plan]);
  if (purchase === undefined) {
    return FREE_ENTITLEMENT;
  }
  return {
    isPro: true,
    plan: purchase.plan,
    expiresAt: getExpiry(purchase, now)?.toISOString() ?? null,
    isRenewing: purchases.some(({ isRenewing }) => isRenewing),
  };
}

/** Parses an ISO 8601 period. Play can report weeks with days, as in "P4W2D". */
export function parseTrialPeriod(isoPeriod: string): TrialPeriod | null {
  const [, weekCount, dayCount] = /^P(\d+)W(\d+)D$/.exec(isoPeriod) ?? [];
  if (weekCount !== undefined) {
    return { unit: 'day', unitCount: Number(weekCount) * 7 + Number(dayCount) };
  }
  const [, unitCount, designator = ''] =
    /^P(\d+)([DWMY])$/.exec(isoPeriod) ?? [];
  const unit = PERIOD_UNITS[designator];
  return unit === undefined ? null : { unit, unitCount: Number(unitCount) };
}

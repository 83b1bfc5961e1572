import { millisecondsInDay } from 'date-fns/constants';
import { FREE_VISIT_LIMIT } from '../constants/limits.constants';
import {
  FREE_ENTITLEMENT,
  type CachedEntitlement,
  type Entitlement,
} from './plans';

export const OFFLINE_GRACE_DAYS = 7;

export interface EntitlementState {
  cached: CachedEntitlement | null;
  /** True if the latest check failed. False before the first check of a launch settles. */
  isStoreUnreachable: boolean;
}

/** Returns true if a subscription has expired and the store has not confirmed it within the grace period. */
export function hasLapsedOffline(
  { cached, isStoreUnreachable }: EntitlementState,
  now: Date,
): boolean {
  if (!isStoreUnreachable || !cached?.expiresAt) {
    return false;
  }
  const hasExpired = Date.parse(cached.expiresAt) < now.getTime();
  const isCheckOverdue =
    cached.lastCheckedAt === null ||
    now.getTime() - Date.parse(cached.lastCheckedAt) >
      OFFLINE_GRACE_DAYS * millisecondsInDay;
  return hasExpired && isCheckOverdue;
}

/** Returns the entitlement that the app honours at `now`. */
export function resolveEntitlement(
  state: EntitlementState,
  now: Date,
): Entitlement {
  return state.cached === null || hasLapsedOffline(state, now)
    ? FREE_ENTITLEMENT
    : state.cached;
}

/** A confirmed `response` replaces the cache, even if its `expiresAt` is in the past. */
export function applySuccessfulCheck(
  response: Entitlement,
  now: Date,
): EntitlementState {
  return {
    cached: { ...response, lastCheckedAt: now.toISOString() },
    isStoreUnreachable: false,
  };
}

/**
 * `unconfirmedResponse` came from the store's own cache, which can be empty or
 * stale. It can turn free into Pro, and never changes `lastCheckedAt`.
 */
export function applyFailedCheck(
  { cached }: EntitlementState,
  unconfirmedResponse: Entitlement | null,
): EntitlementState {
  return {
    cached:
      unconfirmedResponse?.isPro && !cached?.isPro
        ? {
            ...unconfirmedResponse,
            lastCheckedAt: cached?.lastCheckedAt ?? null,
          }
        : cached,
    isStoreUnreachable: true,
  };
}

export function countFreeVisitsLeft(visitsEverCreated: number): number {
  return Math.max(0, FREE_VISIT_LIMIT - visitsEverCreated);
}

export function isNewVisitAllowed(
  isPro: boolean,
  visitsEverCreated: number,
): boolean {
  return isPro || countFreeVisitsLeft(visitsEverCreated) > 0;
}

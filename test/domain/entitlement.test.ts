import {
  applyFailedCheck,
  applySuccessfulCheck,
  countFreeVisitsLeft,
  isNewVisitAllowed,
  resolveEntitlement,
  type EntitlementState,
} from '../../src/domain/entitlement';
import {
  FREE_ENTITLEMENT,
  type CachedEntitlement,
  type Entitlement,
} from '../../src/domain/plans';

const MONTHLY: Entitlement = {
  isPro: true,
  plan: 'monthly',
  expiresAt: '2026-03-02T12:00:00.000Z',
  isRenewing: true,
};
const LIFETIME: Entitlement = {
  isPro: true,
  plan: 'lifetime',
  expiresAt: null,
  isRenewing: false,
};
const LAST_CHECKED_AT = '2026-03-01T12:00:00.000Z';

function createUnreachableState(
  entitlement: Entitlement,
  overrides: Partial<CachedEntitlement> = {},
): EntitlementState {
  return {
    cached: { ...entitlement, lastCheckedAt: LAST_CHECKED_AT, ...overrides },
    isStoreUnreachable: true,
  };
}

function checkIsPro(state: EntitlementState, isoInstant: string): boolean {
  return resolveEntitlement(state, new Date(isoInstant)).isPro;
}

describe('while the store is unreachable', () => {
  test('an expired subscription is Pro exactly 7 days after the last check', () => {
    expect(
      checkIsPro(createUnreachableState(MONTHLY), '2026-03-08T12:00:00.000Z'),
    ).toBe(true);
  });

  test('an expired subscription is free 7 days and 1 ms after the last check', () => {
    expect(
      checkIsPro(createUnreachableState(MONTHLY), '2026-03-08T12:00:00.001Z'),
    ).toBe(false);
  });

  test('an unexpired subscription is Pro however old the last check is', () => {
    const state = createUnreachableState(MONTHLY, {
      expiresAt: '2027-01-01T00:00:00.000Z',
    });

    expect(checkIsPro(state, '2026-12-31T00:00:00.000Z')).toBe(true);
  });

  test('a subscription that was never confirmed is free once it expires', () => {
    const state = createUnreachableState(MONTHLY, { lastCheckedAt: null });

    expect(checkIsPro(state, '2026-03-02T12:00:00.001Z')).toBe(false);
  });

  test('Lifetime never lapses', () => {
    expect(
      checkIsPro(createUnreachableState(LIFETIME), '2036-01-01T00:00:00.000Z'),
    ).toBe(true);
  });
});

test('an expired subscription is Pro until the launch check settles', () => {
  const state = {
    ...createUnreachableState(MONTHLY),
    isStoreUnreachable: false,
  };

  expect(checkIsPro(state, '2026-06-01T00:00:00.000Z')).toBe(true);
});

test('a confirmed subscription is Pro even with a past expiry', () => {
  const now = '2026-06-01T00:00:00.000Z';

  expect(checkIsPro(applySuccessfulCheck(MONTHLY, new Date(now)), now)).toBe(
    true,
  );
});

describe('an unconfirmed response', () => {
  test('does not revoke Pro', () => {
    const state = createUnreachableState(LIFETIME);

    expect(applyFailedCheck(state, FREE_ENTITLEMENT)).toEqual(state);
  });

  test('does not extend a subscription', () => {
    const state = createUnreachableState(MONTHLY);
    const response = { ...MONTHLY, expiresAt: '2027-01-01T00:00:00.000Z' };

    expect(applyFailedCheck(state, response)).toEqual(state);
  });

  test('turns free into Pro without changing lastCheckedAt', () => {
    const state = createUnreachableState(FREE_ENTITLEMENT);

    expect(applyFailedCheck(state, LIFETIME).cached).toEqual({
      ...LIFETIME,
      lastCheckedAt: LAST_CHECKED_AT,
    });
  });
});

test.each([
  [false, 2, true],
  [false, 3, false],
  [false, 40, false],
  [true, 40, true],
])(
  'with isPro %s and %i visits created, a new visit is allowed: %s',
  (isPro, visitsEverCreated, expected) => {
    expect(isNewVisitAllowed(isPro, visitsEverCreated)).toBe(expected);
  },
);

test('the count of free visits left is never negative', () => {
  expect([0, 2, 3, 40].map(countFreeVisitsLeft)).toEqual([3, 1, 0, 0]);
});

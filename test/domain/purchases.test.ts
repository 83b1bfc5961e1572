import { createOffer } from '../../dev/standIns/billing';
import {
  calculateAnnualSaving,
  FREE_ENTITLEMENT,
  type Plan,
} from '../../src/domain/plans';
import {
  deriveEntitlement,
  parseTrialPeriod,
  type ActivePurchase,
} from '../../src/domain/purchases';

const NOW = new Date(2026, 3, 10, 12);

function createPurchase(
  plan: Plan,
  overrides: Partial<ActivePurchase> = {},
): ActivePurchase {
  return {
    plan,
    purchasedAtMs: NOW.getTime(),
    isRenewing: plan !== 'lifetime',
    ...overrides,
  };
}

test('an account with no purchase is free', () => {
  expect(deriveEntitlement([], NOW)).toEqual(FREE_ENTITLEMENT);
});

test('Lifetime takes priority over a subscription that still renews', () => {
  const purchases = [createPurchase('annual'), createPurchase('lifetime')];

  expect(deriveEntitlement(purchases, NOW)).toEqual({
    isPro: true,
    plan: 'lifetime',
    expiresAt: null,
    isRenewing: true,
  });
});

test('Annual takes priority over Monthly', () => {
  const purchases = [createPurchase('monthly'), createPurchase('annual')];

  expect(deriveEntitlement(purchases, NOW).plan).toBe('annual');
});

test('a listed subscription is Pro even if its reported expiry has passed', () => {
  const purchase = createPurchase('monthly', {
    expiresAtMs: Date.UTC(2026, 0, 1),
  });

  expect(deriveEntitlement([purchase], NOW)).toMatchObject({
    isPro: true,
    expiresAt: '2026-01-01T00:00:00.000Z',
  });
});

test.each<[string, Plan, Date, Date]>([
  ['a purchase made now', 'monthly', NOW, new Date(2026, 4, 10, 12)],
  [
    'a purchase on the 31st',
    'monthly',
    new Date(2026, 0, 31, 12),
    new Date(2026, 3, 30, 12),
  ],
  [
    'a purchase on a leap day',
    'annual',
    new Date(2024, 1, 29, 12),
    new Date(2027, 1, 28, 12),
  ],
])(
  'estimates the expiry of %s as its next renewal',
  (_title, plan, purchasedAt, expected) => {
    const purchase = createPurchase(plan, {
      purchasedAtMs: purchasedAt.getTime(),
    });

    expect(deriveEntitlement([purchase], NOW).expiresAt).toBe(
      expected.toISOString(),
    );
  },
);

test.each([
  ['P3D', { unit: 'day', unitCount: 3 }],
  ['P1W', { unit: 'week', unitCount: 1 }],
  ['P2M', { unit: 'month', unitCount: 2 }],
  ['P4W2D', { unit: 'day', unitCount: 30 }],
  ['PT5M', null],
])('parses the trial period %s', (isoPeriod, expected) => {
  expect(parseTrialPeriod(isoPeriod)).toEqual(expected);
});

test.each([
  [14.99, 1.99, 37],
  [9.6, 1, 20],
  [12, 1, 0],
  [20, 1, 0],
])(
  'an annual price of %d against a monthly price of %d saves %i percent',
  (annualPrice, monthlyPrice, expected) => {
    expect(
      calculateAnnualSaving(
        createOffer('annual', annualPrice),
        createOffer('monthly', monthlyPrice),
      ),
    ).toBe(expected);
  },
);

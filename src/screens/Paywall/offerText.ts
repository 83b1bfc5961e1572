import {
  calculateAnnualSaving,
  PLAN_NAMES,
  type PlanOffer,
  type TrialPeriod,
} from '../../domain/plans';
import { formatCount } from '../../domain/text';

function formatTrial({ unit, unitCount }: TrialPeriod): string {
  return `${formatCount(unitCount, unit)} free`;
}

function formatMonthlyEquivalent({ price, currencyCode }: PlanOffer): string {
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: currencyCode,
  }).format(price / 12);
}

/** Returns the line under the plan's name. */
export function formatOfferCaption(offer: PlanOffer): string {
  if (offer.plan === 'lifetime') {
    return 'Pay once';
  }
  if (offer.freeTrial) {
    return `${formatTrial(offer.freeTrial)}, then ${offer.plan === 'annual' ? 'yearly' : 'monthly'}`;
  }
  return offer.plan === 'annual'
    ? `${formatMonthlyEquivalent(offer)} a month, billed yearly`
    : 'Billed monthly';
}

/** Returns null unless `offer` is the annual plan and costs less than the monthly one in `offers`. */
export function formatSaving(
  offer: PlanOffer,
  offers: PlanOffer[],
): string | null {
  const monthly = offers.find(({ plan }) => plan === 'monthly');
  const saving =
    offer.plan === 'annual' && monthly
      ? calculateAnnualSaving(offer, monthly)
      : 0;
  return saving > 0 ? `Save ${saving}%` : null;
}

export function formatPurchaseLabel({ plan, freeTrial }: PlanOffer): string {
  return freeTrial ? 'Start free trial' : `Buy ${PLAN_NAMES[plan]}`;
}

/** Both stores require the price, the period, the renewal and any trial's end beside the button. */
export function formatDisclosure({
  plan,
  displayPrice,
  freeTrial,
}: PlanOffer): string {
  if (plan === 'lifetime') {
    return `${displayPrice}, a one-time purchase. Nothing renews.`;
  }
  const recurringPrice = `${displayPrice} a ${plan === 'annual' ? 'year' : 'month'}`;
  const renewal =
    'Renews automatically until you cancel in your store account.';
  return freeTrial
    ? `${formatTrial(freeTrial)}, then ${recurringPrice}. ${renewal} Cancel at least 24 hours before the trial ends to pay nothing.`
    : `${recurringPrice}. ${renewal}`;
}

import { FREE_VISIT_LIMIT } from '../../constants/limits.constants';
import { OFFLINE_GRACE_DAYS } from '../../domain/entitlement';
import { LegalDocument, type LegalSection } from './LegalDocument';

const SECTIONS: LegalSection[] = [
  {
    title: 'Free and Pro',
    paragraphs: [
      `The free plan lets you create ${FREE_VISIT_LIMIT} visits. Deleting a visit doesn’t give one back. Pro adds unlimited visits, the map, insights and the year export.`,
    ],
  },
  {
    title: 'Subscriptions',
    paragraphs: [
      'Monthly and Annual are charged to your store account at the price shown when you buy. They renew automatically unless you cancel at least 24 hours before the period ends. Cancel under “Manage subscription” in Settings; removing the app doesn’t cancel.',
      'A free trial becomes a paid subscription unless you cancel at least 24 hours before it ends.',
      `If your paid period has ended and the store hasn’t been reachable for more than ${OFFLINE_GRACE_DAYS} days, Pro locks until it can be confirmed.`,
    ],
  },
  {
    title: 'Lifetime',
    paragraphs: [
      'Lifetime is a one-time purchase and never renews. Buying it doesn’t cancel a subscription that you already have.',
    ],
  },
  {
    title: 'When Pro ends',
    paragraphs: [
      'You can still read, edit, delete and back up every visit you have logged.',
    ],
  },
  {
    title: 'Refunds',
    paragraphs: [
      'The App Store or Google Play handles payments and refunds under its own terms.',
    ],
  },
  {
    title: 'Your log',
    paragraphs: [
      'What you write belongs to you. We hold no copy and can’t recover a lost log, so save a backup from time to time. Nothing here affects your statutory rights.',
    ],
  },
];

export function TermsScreen() {
  return (
    <LegalDocument
      title="Terms of use"
      summary="Platenote is licensed to you for personal use, under these terms and the standard licence terms of the store you installed it from."
      sections={SECTIONS}
    />
  );
}

export interface StoreMessage {
  title: string;
  message: string;
}

export const STORE_MESSAGES = {
  unreachable: {
    title: 'Can’t reach the store',
    message: 'Check your connection, then try again.',
  },
  purchaseCancelled: {
    title: 'Purchase cancelled',
    message: 'You haven’t been charged.',
  },
  purchasePending: {
    title: 'Waiting for approval',
    message: 'Pro unlocks by itself once the store confirms your purchase.',
  },
  purchaseFailed: {
    title: 'The purchase didn’t go through',
    message: 'Check the payment details in your store account, then try again.',
  },
  restoreCancelled: {
    title: 'Restore cancelled',
    message: 'Your plan hasn’t changed.',
  },
  restoreFailed: {
    title: 'Couldn’t restore purchases',
    message:
      'Check that you’re signed in to your store account, then try again.',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'This store account has no active Platenote plan.',
  },
  manageFailed: {
    title: 'Couldn’t open your subscriptions',
    message:
      'Check your connection, or look under Subscriptions in your store account.',
  },
} satisfies Record<string, StoreMessage>;

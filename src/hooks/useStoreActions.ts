import { useState } from 'react';
import {
  STORE_MESSAGES,
  type StoreMessage,
} from '../constants/billing.constants';
import { useEntitlementStore } from '../contexts/EntitlementContext';
import { PLAN_NAMES, type Plan } from '../domain/plans';
import { BillingError, type RefusalReason } from '../services/billing.service';
import { useSingleFlight } from './useSingleFlight';

export type StoreAction = 'purchase' | 'restore' | 'manage';

type RefusalMessages = Record<RefusalReason, StoreMessage>;

const PURCHASE_REFUSALS: RefusalMessages = {
  cancelled: STORE_MESSAGES.purchaseCancelled,
  pending: STORE_MESSAGES.purchasePending,
  failed: STORE_MESSAGES.purchaseFailed,
};

const RESTORE_REFUSALS: RefusalMessages = {
  cancelled: STORE_MESSAGES.restoreCancelled,
  pending: STORE_MESSAGES.purchasePending,
  failed: STORE_MESSAGES.restoreFailed,
};

function describeError(
  error: unknown,
  refusals: RefusalMessages,
): StoreMessage {
  if (!(error instanceof BillingError)) {
    return refusals.failed;
  }
  const { failure } = error;
  return failure.code === 'unreachable'
    ? STORE_MESSAGES.unreachable
    : refusals[failure.reason];
}

function describeRestoredPlan(plan: Plan | null): StoreMessage {
  return plan === null
    ? STORE_MESSAGES.nothingToRestore
    : {
        title: 'Purchases restored',
        message: `Your ${PLAN_NAMES[plan]} plan is active.`,
      };
}

/** Runs one store dialog at a time, and passes its result to `onMessage`. */
export function useStoreActions(onMessage?: (message: StoreMessage) => void) {
  const store = useEntitlementStore();
  const [activeAction, setActiveAction] = useState<StoreAction | null>(null);
  const [latestMessage, setLatestMessage] = useState<StoreMessage | null>(null);

  const runAction = useSingleFlight(
    async (
      action: StoreAction,
      showDialog: () => Promise<StoreMessage | void>,
    ) => {
      setActiveAction(action);
      setLatestMessage(null);
      const message = await showDialog();
      setActiveAction(null);
      if (message) {
        setLatestMessage(message);
        onMessage?.(message);
      }
    },
  );

  return {
    activeAction,
    /** The result of the latest action, until another starts. */
    latestMessage,
    purchasePlan: (plan: Plan) =>
      runAction('purchase', () =>
        store
          .purchasePlan(plan)
          .catch(error => describeError(error, PURCHASE_REFUSALS)),
      ),
    restorePurchases: () =>
      runAction('restore', () =>
        store.restorePurchases().then(
          ({ plan }) => describeRestoredPlan(plan),
          error => describeError(error, RESTORE_REFUSALS),
        ),
      ),
    manageSubscription: () =>
      runAction('manage', () =>
        store.manageSubscription().catch(() => STORE_MESSAGES.manageFailed),
      ),
  };
}

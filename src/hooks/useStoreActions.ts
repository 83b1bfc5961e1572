import { useMutation } from '@tanstack/react-query';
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

interface StoreRequest {
  action: StoreAction;
  /** Resolves to the message for the user, if there is one. */
  run: () => Promise<StoreMessage | void>;
}

/** Runs one store dialog at a time. `onMessage` is not called after the caller unmounts. */
export function useStoreActions(onMessage: (message: StoreMessage) => void) {
  const store = useEntitlementStore();
  const mutation = useMutation({
    mutationFn: ({ run }: StoreRequest) => run(),
  });
  const sendRequest = useSingleFlight((request: StoreRequest) =>
    mutation.mutateAsync(request, {
      onSuccess: message => message && onMessage(message),
    }),
  );

  return {
    activeAction: mutation.isPending ? mutation.variables.action : null,
    /** The result of the latest action, until another starts. */
    latestMessage: mutation.data ?? null,
    purchasePlan: (plan: Plan) =>
      sendRequest({
        action: 'purchase',
        run: () =>
          store
            .purchasePlan(plan)
            .catch(error => describeError(error, PURCHASE_REFUSALS)),
      }),
    restorePurchases: () =>
      sendRequest({
        action: 'restore',
        run: () =>
          store.restorePurchases().then(
            ({ plan }) => describeRestoredPlan(plan),
            error => describeError(error, RESTORE_REFUSALS),
          ),
      }),
    manageSubscription: () =>
      sendRequest({
        action: 'manage',
        run: () =>
          store.manageSubscription().catch(() => STORE_MESSAGES.manageFailed),
      }),
  };
}

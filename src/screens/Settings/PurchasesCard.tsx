import { faCreditCard } from '@fortawesome/free-solid-svg-icons/faCreditCard';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStoreActions } from '../../hooks/useStoreActions';

export function PurchasesCard() {
  const { alerts } = useServices();
  const { plan, isRenewing } = useEntitlement();
  const { activeAction, restorePurchases, manageSubscription } =
    useStoreActions(message =>
      alerts.showAlert({ ...message, dismissLabel: 'OK' }),
    );
  return (
    <>
      {plan === 'lifetime' && isRenewing && (
        <Notice
          icon={faTriangleExclamation}
          title="A subscription is still renewing."
          message="Lifetime covers everything, so you can cancel it under Manage subscription."
        />
      )}
      <Card hasRows>
        <MenuRow
          icon={faRotateRight}
          label="Restore purchases"
          detail="Restores your plan, not your log"
          isBusy={activeAction === 'restore'}
          isDisabled={activeAction === 'manage'}
          onPress={restorePurchases}
        />
        <Divider />
        <MenuRow
          icon={faCreditCard}
          label="Manage subscription"
          isBusy={activeAction === 'manage'}
          isDisabled={activeAction === 'restore'}
          onPress={manageSubscription}
        />
      </Card>
    </>
  );
}

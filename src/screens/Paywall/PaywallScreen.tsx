import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeaderActions, HeaderButton } from '../../components/HeaderActions';
import { IconButton } from '../../components/IconButton';
import { OfflineLapseNotice } from '../../components/OfflineLapseNotice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { FREE_VISIT_LIMIT } from '../../constants/limits.constants';
import { SPACING } from '../../constants/theme.constants';
import type { Plan } from '../../domain/plans';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStoreActions } from '../../hooks/useStoreActions';
import type { ScreenProps } from '../../navigation/types';
import { useCloseWhenPro } from './hooks/useCloseWhenPro';
import { usePlanOffers } from './hooks/usePlanOffers';
import { formatSaving } from './offerText';
import { PaywallFooter } from './PaywallFooter';
import { PlanOption } from './PlanOption';
import { PlansLoading, PlansUnreachable } from './PlansPlaceholder';
import { ProSummary } from './ProSummary';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { data: offers, status, refetch } = usePlanOffers();
  const [selectedPlan, setSelectedPlan] = useState<Plan | null>(null);
  const { activeAction, latestMessage, purchasePlan, restorePurchases } =
    useStoreActions();
  useAnnouncement(
    latestMessage && `${latestMessage.title}. ${latestMessage.message}`,
  );
  useCloseWhenPro();

  const selectedOffer =
    offers?.find(({ plan }) => plan === selectedPlan) ?? offers?.[0];

  return (
    <ScrollScreen
      footer={
        <PaywallFooter
          offer={selectedOffer}
          activeAction={activeAction}
          message={latestMessage}
          onPurchase={purchasePlan}
        />
      }
    >
      <HeaderActions side="left">
        <IconButton
          icon={faXmark}
          label="Close"
          size={20}
          onPress={navigation.goBack}
        />
      </HeaderActions>
      <HeaderActions>
        <HeaderButton
          label={activeAction === 'restore' ? 'Restoring…' : 'Restore'}
          isDisabled={activeAction !== null}
          onPress={restorePurchases}
        />
      </HeaderActions>

      <OfflineLapseNotice />
      <ProSummary reason={route.params.reason} />
      {status === 'pending' && <PlansLoading />}
      {status === 'error' && <PlansUnreachable onRetry={refetch} />}
      {status === 'success' && (
        <View role="radiogroup" aria-label="Plan" style={styles.plans}>
          {offers.map(offer => (
            <PlanOption
              key={offer.plan}
              offer={offer}
              saving={formatSaving(offer, offers)}
              isSelected={offer === selectedOffer}
              isDisabled={activeAction !== null}
              onSelect={() => setSelectedPlan(offer.plan)}
            />
          ))}
        </View>
      )}
      <AppText variant="caption" color="textMuted" isCentered>
        Pro is optional. The free plan includes {FREE_VISIT_LIMIT} visits, and
        you keep everything you log.
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
});

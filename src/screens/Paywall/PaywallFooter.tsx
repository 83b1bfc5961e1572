import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import type { StoreMessage } from '../../constants/billing.constants';
import {
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '../../constants/theme.constants';
import type { Plan, PlanOffer } from '../../domain/plans';
import type { StoreAction } from '../../hooks/useStoreActions';
import { formatDisclosure, formatPurchaseLabel } from './offerText';

/** The footer does not scroll, so it must leave room for the plans. */
const MAX_FOOTER_FONT_SCALE = 1.3;

const LEGAL_ROUTES = ['Terms', 'Privacy'] as const;

interface PaywallFooterProps {
  /** Undefined until the plans have loaded. */
  offer: PlanOffer | undefined;
  activeAction: StoreAction | null;
  message: StoreMessage | null;
  onPurchase: (plan: Plan) => void;
}

function FooterText(props: ComponentProps<typeof AppText>) {
  return (
    <AppText
      variant="caption"
      color="textMuted"
      isCentered
      maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}
      {...props}
    />
  );
}

export function PaywallFooter({
  offer,
  activeAction,
  message,
  onPurchase,
}: PaywallFooterProps) {
  const navigation = useNavigation();
  return (
    <>
      {message && (
        <Card role="status" color="accentSoft" style={styles.message}>
          <FooterText variant="captionStrong" color="text">
            {message.title}
          </FooterText>
          <FooterText>{message.message}</FooterText>
        </Card>
      )}
      {offer && (
        <>
          <Button
            label={formatPurchaseLabel(offer)}
            isBusy={activeAction === 'purchase'}
            isDisabled={activeAction === 'restore'}
            onPress={() => onPurchase(offer.plan)}
          />
          <FooterText>{formatDisclosure(offer)}</FooterText>
        </>
      )}
      <View style={styles.links}>
        {LEGAL_ROUTES.map(routeName => (
          <Touchable
            key={routeName}
            role="link"
            onPress={() => navigation.navigate(routeName)}
            style={styles.link}
          >
            <FooterText style={styles.linkText}>{routeName}</FooterText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: SPACING.sm, borderRadius: RADII.button },
  // The touch targets extend into the surrounding space.
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginVertical: -SPACING.md,
  },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  linkText: { textDecorationLine: 'underline' },
});

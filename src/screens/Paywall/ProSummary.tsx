import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faInfinity } from '@fortawesome/free-solid-svg-icons/faInfinity';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faPrint } from '@fortawesome/free-solid-svg-icons/faPrint';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { IconTile } from '../../components/IconTile';
import { ScreenTitle } from '../../components/Titles';
import { FREE_VISIT_LIMIT } from '../../constants/limits.constants';
import { SPACING } from '../../constants/theme.constants';
import type { PaywallReason } from '../../navigation/types';

/** In a shorter window, the brand mark would push the plans out of view. */
const MIN_HEIGHT_FOR_BRAND_MARK = 720;

const HEADLINES: Record<PaywallReason, string> = {
  visitLimit: `You’ve used your ${FREE_VISIT_LIMIT} free visits.`,
  map: 'See everywhere you ate on one map.',
  insights: 'Find out what made your year.',
  export: 'Keep your year on paper.',
  settings: 'Remember every meal.',
};

const FEATURES = [
  { icon: faInfinity, label: 'Unlimited visits' },
  { icon: faMapLocationDot, label: 'Your year on a map' },
  { icon: faChartSimple, label: 'Insights and top dishes' },
  { icon: faPrint, label: 'A year-end keepsake to print' },
];

export function ProSummary({ reason }: { reason: PaywallReason }) {
  const { height } = useWindowDimensions();
  return (
    <>
      <View style={styles.header}>
        {height >= MIN_HEIGHT_FOR_BRAND_MARK && <BrandMark diameter={72} />}
        <ScreenTitle>Platenote Pro</ScreenTitle>
        <AppText color="textMuted" isCentered>
          {HEADLINES[reason]}
        </AppText>
      </View>
      <View style={styles.features}>
        {FEATURES.map(({ icon, label }) => (
          <View key={label} style={styles.feature}>
            <IconTile icon={icon} size={28} />
            <AppText style={styles.label}>{label}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs },
  features: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});

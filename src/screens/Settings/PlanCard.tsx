import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FREE_VISIT_LIMIT } from '../../constants/limits.constants';
import { RADII, SPACING } from '../../constants/theme.constants';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { useTheme } from '../../contexts/ThemeContext';
import { PLAN_NAMES, type Plan } from '../../domain/plans';
import { useLogCounts } from '../../hooks/useLog';

export function PlanCard() {
  const { plan, isRenewing } = useEntitlement();
  return plan === null ? (
    <FreePlanCard />
  ) : (
    <ProPlanCard plan={plan} isRenewing={isRenewing} />
  );
}

function FreePlanCard() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { data: counts } = useLogCounts();
  const usedCount = Math.min(counts?.visitsEverCreated ?? 0, FREE_VISIT_LIMIT);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="title">Free plan</AppText>
          <AppText variant="caption" color="textMuted">
            {counts
              ? `${usedCount} of ${FREE_VISIT_LIMIT} free visits used`
              : `${FREE_VISIT_LIMIT} free visits`}
          </AppText>
        </View>
        <Button
          label="Upgrade"
          isCompact
          onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}
        />
      </View>
      <View aria-hidden style={styles.meter}>
        {range(FREE_VISIT_LIMIT).map(index => (
          <View
            key={index}
            style={[
              styles.segment,
              {
                backgroundColor:
                  colors[index < usedCount ? 'accent' : 'border'],
              },
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

interface ProPlanCardProps {
  plan: Plan;
  isRenewing: boolean;
}

function describeRenewal({ plan, isRenewing }: ProPlanCardProps): string {
  if (plan === 'lifetime') {
    return 'Paid once, yours to keep';
  }
  return isRenewing
    ? 'Renews automatically'
    : 'Active until the end of this period';
}

function ProPlanCard(props: ProPlanCardProps) {
  return (
    <Card style={styles.row}>
      <BrandMark diameter={56} />
      <View style={styles.text}>
        <AppText variant="overline" color="accent">
          Platenote Pro
        </AppText>
        <AppText variant="section">{PLAN_NAMES[props.plan]}</AppText>
        <AppText variant="caption" color="textMuted">
          {describeRenewal(props)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
  meter: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADII.full },
});

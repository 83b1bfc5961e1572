import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RADII, SPACING } from '../../constants/theme.constants';
import { useTheme } from '../../contexts/ThemeContext';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText color="textMuted">{percentage}%</AppText>
      </View>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View
          style={{ width: `${percentage}%`, backgroundColor: colors.accent }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', gap: SPACING.sm, minHeight: 52 },
  labels: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: RADII.full,
    overflow: 'hidden',
  },
});

import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SCORE_COLORS, SPACING } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';
import { SCORE_NAMES } from '../domain/scores';
import { Card } from './Card';
import { layoutStyles } from './layoutStyles';
import { LockedCard } from './LockedCard';
import { RingArcs } from './RingArcs';

const RING_FILLS = { food: 9, vibe: 6.5, value: 8 };
const BAR_PERCENTAGES = [38, 30, 54, 46, 70, 62, 100, 84, 46, 54, 62, 78];

/** Unlabelled shapes that suggest the charts. They show nothing from the log. */
function Illustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Card style={styles.scoreCard}>
        <RingArcs scores={RING_FILLS} diameter={84} />
        <View style={styles.scoreBars}>
          {SCORE_NAMES.map(name => (
            <View
              key={name}
              style={[
                styles.scoreBar,
                {
                  width: `${RING_FILLS[name] * 10}%`,
                  backgroundColor: colors[SCORE_COLORS[name]],
                },
              ]}
            />
          ))}
        </View>
      </Card>
      <Card style={layoutStyles.fill} />
      <Card style={styles.monthCard}>
        {BAR_PERCENTAGES.map((percentage, monthIndex) => (
          <View
            key={monthIndex}
            style={[
              styles.monthBar,
              { height: `${percentage}%`, backgroundColor: colors.accent },
            ]}
          />
        ))}
      </Card>
    </View>
  );
}

export function LockedPreview(props: ComponentProps<typeof LockedCard>) {
  return (
    <View style={styles.preview}>
      <Illustration />
      <LockedCard {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, justifyContent: 'center', padding: SPACING.md },
  illustration: { ...StyleSheet.absoluteFill, gap: SPACING.md, opacity: 0.4 },
  scoreCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  scoreBars: { flex: 1, gap: SPACING.lg },
  scoreBar: { height: 8, borderRadius: RADII.full },
  monthCard: {
    height: 170,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
  },
  monthBar: { flex: 1, borderRadius: 5, opacity: 0.5 },
});

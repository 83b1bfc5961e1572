import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.constants';
import type { Scores } from '../domain/types';
import { ScoreBars } from './ScoreBars';
import { ScoreRing } from './ScoreRing';

/** A large ring beside the three averages. The caller supplies the card. */
export function ScoreSummary({ scores }: { scores: Scores | null }) {
  return (
    <View style={styles.summary}>
      <ScoreRing scores={scores} size="large" />
      <View style={styles.bars}>
        <ScoreBars scores={scores} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg + SPACING.xs,
  },
  bars: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.constants';
import type { Scores } from '../domain/types';
import { useFontScale } from '../hooks/useFontScale';
import { ScoreBars } from './ScoreBars';
import { ScoreRing } from './ScoreRing';

/** With less room than this, the bars wrap below the ring. */
const MIN_BARS_WIDTH = 130;

/** A large ring beside the three averages. The caller supplies the card. */
export function ScoreSummary({ scores }: { scores: Scores | null }) {
  const fontScale = useFontScale();
  return (
    <View style={styles.summary}>
      <ScoreRing scores={scores} size="large" />
      <View style={[styles.bars, { minWidth: MIN_BARS_WIDTH * fontScale }]}>
        <ScoreBars scores={scores} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACING.lg + SPACING.xs,
  },
  bars: { flex: 1 },
});

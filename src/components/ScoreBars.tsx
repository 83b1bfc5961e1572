import { StyleSheet, View } from 'react-native';
import { MAX_SCORE } from '../constants/limits.constants';
import { RADII, SCORE_COLORS, SPACING } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';
import { formatScore, SCORE_LABELS, SCORE_NAMES } from '../domain/scores';
import type { Scores } from '../domain/types';
import { useFontScale } from '../hooks/useFontScale';
import { AppText } from './AppText';

const LABEL_WIDTH = 38;
const SCORE_WIDTH = 32;

interface ScoreBarsProps {
  scores: Scores | null;
  /** A dish's own scores are whole numbers; averages show one decimal. */
  isWholeNumber?: boolean;
}

export function ScoreBars({ scores, isWholeNumber = false }: ScoreBarsProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  return (
    <View style={styles.bars}>
      {SCORE_NAMES.map(name => {
        const score = scores?.[name] ?? null;
        const scoreText = isWholeNumber ? String(score) : formatScore(score);
        return (
          <View key={name} accessible style={styles.row}>
            <AppText
              variant="caption"
              color="textMuted"
              style={{ minWidth: LABEL_WIDTH * fontScale }}
            >
              {SCORE_LABELS[name]}
            </AppText>
            <View style={[styles.track, { backgroundColor: colors.border }]}>
              <View
                style={[
                  styles.fill,
                  {
                    width: `${((score ?? 0) / MAX_SCORE) * 100}%`,
                    backgroundColor: colors[SCORE_COLORS[name]],
                  },
                ]}
              />
            </View>
            <AppText
              variant="bodyStrong"
              style={[styles.score, { minWidth: SCORE_WIDTH * fontScale }]}
            >
              {scoreText}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: SPACING.xs + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1, height: 6, borderRadius: RADII.full },
  fill: { height: '100%', borderRadius: RADII.full },
  score: { textAlign: 'right' },
});

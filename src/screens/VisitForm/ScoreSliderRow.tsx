import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import {
  MIN_TOUCH_SIZE,
  SCORE_COLORS,
  SPACING,
} from '../../constants/theme.constants';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { SCORE_LABELS } from '../../domain/scores';
import type { ScoreName } from '../../domain/types';
import { useFontScale } from '../../hooks/useFontScale';

const LABEL_WIDTH = 44;
const SCORE_WIDTH = 28;

interface ScoreSliderRowProps {
  scoreName: ScoreName;
  score: number;
  onChange: (score: number) => void;
}

export function ScoreSliderRow({
  scoreName,
  score,
  onChange,
}: ScoreSliderRowProps) {
  const { ScoreSlider, haptics } = useServices();
  const { colors } = useTheme();
  const fontScale = useFontScale();

  function changeScore(nextScore: number) {
    haptics.playFeedback('selection');
    onChange(nextScore);
  }

  return (
    <View style={styles.row}>
      <AppText aria-hidden style={{ minWidth: LABEL_WIDTH * fontScale }}>
        {SCORE_LABELS[scoreName]}
      </AppText>
      <View style={styles.slider}>
        <ScoreSlider
          accessibilityLabel={SCORE_LABELS[scoreName]}
          value={score}
          fillColor={colors[SCORE_COLORS[scoreName]]}
          trackColor={colors.border}
          onValueChange={changeScore}
        />
      </View>
      <AppText
        aria-hidden
        variant="section"
        style={[styles.score, { minWidth: SCORE_WIDTH * fontScale }]}
      >
        {score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  slider: { flex: 1 },
  score: { textAlign: 'right' },
});

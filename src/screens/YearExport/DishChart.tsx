import { StyleSheet, View } from 'react-native';
import { G, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChartCanvas, ChartText } from '../../components/ChartCanvas';
import { SectionTitle } from '../../components/Titles';
import { RADII, SCORE_COLORS, SPACING } from '../../constants/theme.constants';
import { useTheme } from '../../contexts/ThemeContext';
import { DISH_BAR_HEIGHT, layoutDishBar } from '../../domain/charts';
import { formatDishCaption } from '../../domain/insights';
import {
  SCORE_LABELS,
  SCORE_NAMES,
  describeScores,
  formatOverallScore,
} from '../../domain/scores';
import type { RankedDish } from '../../domain/types';

function Legend() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {SCORE_NAMES.map(name => (
        <View key={name} style={styles.legendKey}>
          <View
            style={[
              styles.dot,
              { backgroundColor: colors[SCORE_COLORS[name]] },
            ]}
          />
          <AppText variant="caption" color="textMuted">
            {SCORE_LABELS[name]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function DishBar({ dish }: { dish: RankedDish }) {
  const { colors } = useTheme();

  function renderSegments(width: number) {
    return layoutDishBar(dish.scores, width).map(
      ({ scoreName, rectangle, label }) => (
        <G key={scoreName}>
          <Rect {...rectangle} fill={colors[SCORE_COLORS[scoreName]]} />
          <ChartText label={label} anchor="start" />
        </G>
      ),
    );
  }

  return (
    <View accessible style={styles.dish}>
      <View style={styles.heading}>
        <View style={styles.names}>
          <AppText variant="bodyStrong">{dish.name}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatDishCaption(dish)}
          </AppText>
        </View>
        <AppText aria-hidden variant="section">
          {formatOverallScore(dish.scores)}
        </AppText>
      </View>
      <ChartCanvas
        label={describeScores(dish.scores)}
        height={DISH_BAR_HEIGHT}
        renderShapes={renderSegments}
      />
    </View>
  );
}

export function DishChart({ dishes }: { dishes: RankedDish[] }) {
  return (
    <>
      <SectionTitle>Best dishes</SectionTitle>
      <Card style={styles.card}>
        {dishes.length === 0 ? (
          <AppText color="textMuted">
            No dishes in this year, so the PDF has no dish chart.
          </AppText>
        ) : (
          <Legend />
        )}
        {dishes.map(dish => (
          <DishBar key={`${dish.placeId} ${dish.name}`} dish={dish} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendKey: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 9, height: 9, borderRadius: RADII.full },
  dish: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
});

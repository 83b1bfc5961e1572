import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ScoreBars } from '../../components/ScoreBars';
import { SPACING } from '../../constants/theme.constants';
import { formatOverallScore } from '../../domain/scores';
import type { DishInput } from '../../domain/types';

export function DishScoreCard({ dish }: { dish: DishInput }) {
  const overallScore = formatOverallScore(dish);
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="heading"
        aria-label={`${dish.name}, overall ${overallScore}`}
        style={styles.heading}
      >
        <AppText variant="title" style={styles.name}>
          {dish.name}
        </AppText>
        <AppText variant="section">{overallScore}</AppText>
      </View>
      <ScoreBars scores={dish} isWholeNumber />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});

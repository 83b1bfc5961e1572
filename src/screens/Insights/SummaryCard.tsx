import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ScoreSummary } from '../../components/ScoreSummary';
import { SPACING } from '../../constants/theme.constants';
import { formatYearFigures, type YearInsights } from '../../domain/insights';

export function SummaryCard({ insights }: { insights: YearInsights }) {
  const { visits, places, dishes } = formatYearFigures(insights);
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        {[visits, places, dishes].map(({ value, label }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${value} ${label}`}
            style={styles.figure}
          >
            <AppText variant="display">{value}</AppText>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <Divider />
      <ScoreSummary scores={insights.scores} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  // A figure that needs more than its third wraps whole, and never between digits.
  figure: { flexGrow: 1, minWidth: '28%' },
});

import { G, Rect } from 'react-native-svg';
import { Card } from '../../components/Card';
import { ChartCanvas, ChartText } from '../../components/ChartCanvas';
import { SectionTitle } from '../../components/Titles';
import { useTheme } from '../../contexts/ThemeContext';
import { describeMonthChart, layoutMonthChart } from '../../domain/charts';

const CHART_HEIGHT = 160;
/** Room for a count that is wider than the first or last bar. */
const CHART_INSET = 3;

export function MonthChart({ visitCounts }: { visitCounts: number[] }) {
  const { colors } = useTheme();

  function renderBars(width: number) {
    const size = { width: width - 2 * CHART_INSET, height: CHART_HEIGHT };
    return layoutMonthChart(visitCounts, size).map(
      ({ rectangle, color, opacity, labels }, monthIndex) => (
        <G key={monthIndex} transform={`translate(${CHART_INSET} 0)`}>
          <Rect {...rectangle} fill={colors[color]} fillOpacity={opacity} />
          {labels.map((label, labelIndex) => (
            <ChartText key={labelIndex} label={label} anchor="middle" />
          ))}
        </G>
      ),
    );
  }

  return (
    <>
      <SectionTitle>Visits per month</SectionTitle>
      <Card>
        <ChartCanvas
          label={describeMonthChart(visitCounts)}
          height={CHART_HEIGHT}
          renderShapes={renderBars}
        />
      </Card>
    </>
  );
}

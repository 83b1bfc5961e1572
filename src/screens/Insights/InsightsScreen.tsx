import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LockedPreview } from '../../components/LockedPreview';
import { QueryView } from '../../components/QueryView';
import { TabScreen } from '../../components/TabScreen';
import { ScreenTitle } from '../../components/Titles';
import { YearSelector } from '../../components/YearSelector';
import { SPACING } from '../../constants/theme.constants';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { useToday } from '../../contexts/TodayContext';
import { getYear } from '../../domain/dates';
import { EmptyYear } from './EmptyYear';
import { ExportCard } from './ExportCard';
import { Highlights } from './Highlights';
import { useYearInsights } from './hooks/useYearInsights';
import { MonthChart } from './MonthChart';
import { SummaryCard } from './SummaryCard';
import { TopDishes } from './TopDishes';

function UnlockedInsights() {
  const [selectedYear, setSelectedYear] = useState<number>();
  const currentYear = getYear(useToday());
  const year = selectedYear ?? currentYear;
  const insightsQuery = useYearInsights(year);
  return (
    <TabScreen>
      <View style={styles.header}>
        <ScreenTitle>Insights</ScreenTitle>
        <YearSelector year={year} onSelectYear={setSelectedYear} />
      </View>
      <QueryView query={insightsQuery}>
        {insights => (
          <>
            {insights.visitCount === 0 ? (
              <EmptyYear onSelectYear={setSelectedYear} />
            ) : (
              <>
                <SummaryCard insights={insights} />
                <TopDishes dishes={insights.topDishes} />
                <MonthChart visitCounts={insights.monthlyVisitCounts} />
                <Highlights insights={insights} />
              </>
            )}
            <ExportCard
              year={insights.year}
              hasVisits={insights.visitCount > 0}
            />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}

function LockedInsights() {
  return (
    <TabScreen>
      <ScreenTitle>Insights</ScreenTitle>
      <LockedPreview
        reason="insights"
        title="Your year in numbers"
        message="See your best dishes, busiest months and favourite company, and print the year, with Platenote Pro."
      />
    </TabScreen>
  );
}

export function InsightsScreen() {
  const { isPro } = useEntitlement();
  return isPro ? <UnlockedInsights /> : <LockedInsights />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});

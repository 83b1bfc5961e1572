import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { useRef, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { LockedPreview } from '../../components/LockedPreview';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { YearSelector } from '../../components/YearSelector';
import { SPACING } from '../../constants/theme.constants';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { getDefaultPaperSize } from '../../export/yearDocument/paper';
import type { ScreenProps } from '../../navigation/types';
import type { MapHandle } from '../../services/map.service';
import { DishChart } from './DishChart';
import { ExportActions } from './ExportActions';
import { useYearContent } from './hooks/useYearContent';
import { useYearExport, type ExportTarget } from './hooks/useYearExport';
import { MapPreview } from './MapPreview';
import { PaperSizePicker } from './PaperSizePicker';

function UnlockedYearExport({ initialYear }: { initialYear: number }) {
  const [year, setYear] = useState(initialYear);
  const [paperSize, setPaperSize] = useState(() =>
    getDefaultPaperSize(Intl.DateTimeFormat().resolvedOptions().locale),
  );
  const scrollRef = useRef<ScrollView>(null);
  const mapRef = useRef<MapHandle>(null);
  const contentQuery = useYearContent(year);
  const { exportYear, progress, yearWithoutMap } = useYearExport();
  const isBusy = progress !== null;
  // While the query fetches, its data may be stale or belong to the previous year.
  const currentContent =
    contentQuery.isSuccess && !contentQuery.isFetching
      ? contentQuery.data
      : null;

  function startExport(target: ExportTarget) {
    if (currentContent) {
      // Android captures the live view, which it draws only while on screen.
      scrollRef.current?.scrollTo({ y: 0, animated: false });
      exportYear({
        target,
        paperSize,
        content: currentContent,
        map: mapRef.current,
      });
    }
  }

  return (
    <ScrollScreen
      ref={scrollRef}
      isScrollEnabled={!isBusy}
      footer={
        <ExportActions
          progress={progress}
          isMapOmitted={yearWithoutMap === year}
          isDisabled={!currentContent?.insights.visitCount}
          onExport={startExport}
        />
      }
    >
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={layoutStyles.fill}>
          Your keepsake
        </AppText>
        <YearSelector year={year} isDisabled={isBusy} onSelectYear={setYear} />
      </View>
      <QueryView query={contentQuery}>
        {({ insights, places }) =>
          insights.visitCount === 0 ? (
            <EmptyState
              icon={faFileLines}
              title="No visits in this year"
              message="Choose a year with at least one visit to export it."
            />
          ) : (
            <>
              <MapPreview
                key={insights.year}
                mapRef={mapRef}
                year={insights.year}
                places={places}
                isInteractive={!isBusy}
              />
              <PaperSizePicker
                paperSize={paperSize}
                isDisabled={isBusy}
                onSelect={setPaperSize}
              />
              <DishChart dishes={insights.topDishes} />
            </>
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}

export function YearExportScreen({ route }: ScreenProps<'YearExport'>) {
  const { isPro } = useEntitlement();
  if (isPro) {
    return <UnlockedYearExport initialYear={route.params.year} />;
  }
  return (
    <ScrollScreen>
      <LockedPreview
        reason="export"
        title="Your year in print"
        message="Make a printable PDF with your map and your best dishes, with Platenote Pro."
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});

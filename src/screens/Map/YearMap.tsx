import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../../components/layoutStyles';
import { MapOfflineNotice } from '../../components/MapOfflineNotice';
import { NEW_VISIT_BUTTON_CLEARANCE } from '../../components/NewVisitButton';
import { QueryView } from '../../components/QueryView';
import { YearSelector } from '../../components/YearSelector';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme.constants';
import { useToday } from '../../contexts/TodayContext';
import { getYear } from '../../domain/dates';
import { getCoordinates } from '../../domain/places';
import { EmptyMap } from './EmptyMap';
import { useMapPlaces } from './hooks/useMapPlaces';
import { PlacesMap } from './PlacesMap';
import { UnpinnedPlacesButton } from './UnpinnedPlacesButton';

export function YearMap() {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  // Undefined follows the current year, which can change while the app is open.
  const [selectedYear, setSelectedYear] = useState<number | null>();
  const currentYear = getYear(useToday());
  const year = selectedYear === undefined ? currentYear : selectedYear;
  const query = useMapPlaces(year);
  const hasPins = query.data?.places.some(getCoordinates) ?? false;
  const controlsTop = insets.top + SPACING.md;
  const padding = {
    top: controlsTop + MIN_TOUCH_SIZE,
    // The New visit button covers neither a fitted pin nor the attribution.
    bottom: tabBarHeight + NEW_VISIT_BUTTON_CLEARANCE - SPACING.lg,
  };

  return (
    <View style={layoutStyles.fill}>
      <QueryView query={query}>
        {mapPlaces =>
          hasPins ? (
            <PlacesMap {...mapPlaces} padding={padding} />
          ) : (
            <EmptyMap {...mapPlaces} onSelectYear={setSelectedYear} />
          )
        }
      </QueryView>
      <View style={[styles.controls, { top: controlsTop }]}>
        <View style={styles.row}>
          <YearSelector
            year={year}
            onSelectYear={setSelectedYear}
            onSelectAllYears={() => setSelectedYear(null)}
            isFloating
          />
          {query.data && <UnpinnedPlacesButton {...query.data} />}
        </View>
        <MapOfflineNotice
          isFloating
          message="Your pins still show, but parts of the map may be missing."
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});

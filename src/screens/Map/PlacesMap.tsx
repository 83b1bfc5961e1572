import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { QueryView } from '../../components/QueryView';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import {
  createClusterIndex,
  expandCluster,
  listVisibleItems,
  type MapPlaces,
} from '../../domain/clusters';
import { useFittedMap } from '../../hooks/useFittedMap';
import type { MapPadding } from '../../services/map.service';
import { createMarkers, getMarkerId } from '../../utils/mapMarkers';
import { useYearSummaries } from './hooks/useMapPlaces';

interface PlacesMapProps extends MapPlaces {
  padding: MapPadding;
}

/** The clustered pins of `places`. */
export function PlacesMap({ year, places, padding }: PlacesMapProps) {
  const navigation = useNavigation();
  const { MapView } = useServices();
  const { colors, colorScheme } = useTheme();
  const { region, showRegion, mapProps } = useFittedMap({ year, places });
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height });
  const index = useMemo(() => createClusterIndex(places), [places]);
  const viewport = { region, ...size };
  const items = listVisibleItems(index, viewport);
  const summaries = useYearSummaries(
    year,
    items.flatMap(item => (item.kind === 'place' ? item.place.id : [])),
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden tab has no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  function handleMarkerPress(markerId: string) {
    const pressedItem = items.find(item => getMarkerId(item) === markerId);
    if (pressedItem?.kind !== 'cluster') {
      return;
    }
    const expansion = expandCluster(index, pressedItem.clusterId, viewport);
    if (expansion.kind === 'region') {
      showRegion(expansion.region);
    } else {
      navigation.navigate('ClusterPlaces', {
        year,
        placeIds: expansion.placeIds,
      });
    }
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <MapView
        {...mapProps}
        accessibilityLabel="Map of your places"
        colorScheme={colorScheme}
        isInteractive
        padding={padding}
        markers={createMarkers(items, summaries.data ?? [], year)}
        onMarkerPress={handleMarkerPress}
        onCalloutPress={placeId =>
          navigation.navigate('PlaceDetail', { placeId })
        }
      />
      {summaries.isError && (
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.background },
          ]}
        >
          <QueryView query={summaries}>{() => null}</QueryView>
        </View>
      )}
    </View>
  );
}

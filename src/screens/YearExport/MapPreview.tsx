import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useImperativeHandle, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { MAP_PALETTES } from '../../constants/map.constants';
import { RADII } from '../../constants/theme.constants';
import { useServices } from '../../contexts/ServicesContext';
import { getCoordinates } from '../../domain/places';
import { formatCount } from '../../domain/text';
import type { PlaceSummary } from '../../domain/types';
import { MAP_IMAGE_SIZE } from '../../export/yearDocument';
import { useFittedMap } from '../../hooks/useFittedMap';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { MapHandle } from '../../services/map.service';
import { useSnapshotMarkers } from './hooks/useSnapshotMarkers';

interface MapPreviewProps {
  /** Stays null when no place has a pin. */
  mapRef: Ref<MapHandle>;
  year: number;
  places: PlaceSummary[];
  isInteractive: boolean;
}

function MapFrame({ mapRef, year, places, isInteractive }: MapPreviewProps) {
  const { MapView } = useServices();
  const { region, mapProps } = useFittedMap({ year, places });
  const markers = useSnapshotMarkers(places, region);
  useImperativeHandle(mapRef, () => mapProps.ref.current!);
  return (
    <View style={styles.frame}>
      <MapView
        {...mapProps}
        accessibilityLabel={`Map of where you ate in ${year}`}
        // The snapshot is printed on white paper.
        colorScheme="light"
        markers={markers}
        isInteractive={isInteractive}
      />
    </View>
  );
}

export function MapPreview(props: MapPreviewProps) {
  const isOffline = useIsOffline();
  const { places } = props;
  const unpinnedCount = places.filter(place => !getCoordinates(place)).length;

  if (unpinnedCount === places.length) {
    return (
      <Notice
        icon={faLocationDot}
        title="No pins in this year."
        message="The PDF will list your places without a map."
      />
    );
  }
  return (
    <>
      {isOffline && (
        <Notice
          icon={faWifi}
          title="You’re offline."
          message="The PDF will be made without the map."
        />
      )}
      <MapFrame {...props} />
      <AppText variant="caption" color="textMuted">
        Drag and pinch to frame the printed map.
        {unpinnedCount > 0 &&
          ` The PDF also lists ${formatCount(unpinnedCount, 'place')} not on the map.`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: MAP_IMAGE_SIZE.width / MAP_IMAGE_SIZE.height,
    borderRadius: RADII.card,
    backgroundColor: MAP_PALETTES.light.land,
    overflow: 'hidden',
  },
});

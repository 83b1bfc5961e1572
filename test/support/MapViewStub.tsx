import { fireEventAsync, screen } from '@testing-library/react-native';
import { useImperativeHandle, useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { Coordinates, MapRegion } from '../../src/domain/types';
import type { MapMarker, MapViewProps } from '../../src/services/map.service';

/** A PNG of one pixel. */
export const SNAPSHOT_DATA_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const SNAPSHOTS = {
  succeeding: () => Promise.resolve(SNAPSHOT_DATA_URI),
  failing: () => Promise.reject(new Error('The map snapshot failed')),
  hanging: () => new Promise<string>(() => undefined),
};

interface MapStubProps extends MapViewProps {
  snapshot: keyof typeof SNAPSHOTS;
}

/** Renders each marker as a labelled button, and the open callout as a link. */
function MapStub({ ref, snapshot, ...props }: MapStubProps) {
  const [region, setRegion] = useState(props.initialRegion);
  const [selectedMarkerId, setSelectedMarkerId] = useState<string>();
  const selectedMarker = props.markers.find(
    ({ id }) => id === selectedMarkerId,
  );

  function changeRegion(nextRegion: MapRegion) {
    setRegion(nextRegion);
    props.onRegionChange?.(nextRegion);
  }

  useImperativeHandle(ref, () => ({
    animateToRegion: changeRegion,
    takeSnapshot: SNAPSHOTS[snapshot],
  }));

  const hostProps = {
    region,
    markers: props.markers,
    showsUserLocation: props.showsUserLocation ?? false,
    onMapPress: props.onPress,
    onPinDragEnd: props.onPinDragEnd,
    onMapConstrain: changeRegion,
    onMapMove(nextRegion: MapRegion) {
      props.onGestureStart?.();
      changeRegion(nextRegion);
    },
  };

  return (
    <View testID="map" aria-label={props.accessibilityLabel} {...hostProps}>
      {props.markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => {
            setSelectedMarkerId(marker.id);
            props.onMarkerPress?.(marker.id);
          }}
        >
          <Text>{marker.text}</Text>
        </Pressable>
      ))}
      {selectedMarker?.callout && (
        <Pressable
          role="link"
          onPress={() => props.onCalloutPress?.(selectedMarker.id)}
        >
          <Text>{selectedMarker.callout.title}</Text>
          <Text>{selectedMarker.callout.description}</Text>
        </Pressable>
      )}
    </View>
  );
}

export function createMapViewStub(snapshot: MapStubProps['snapshot']) {
  return function ConfiguredMapStub(props: MapViewProps) {
    return <MapStub {...props} snapshot={snapshot} />;
  };
}

export const MapViewStub = createMapViewStub('succeeding');

/** Returns the state of the map on the focused screen. */
export function getMapState(): {
  region: MapRegion;
  markers: MapMarker[];
  showsUserLocation: boolean;
} {
  const { region, markers, showsUserLocation } =
    screen.getByTestId('map').props;
  return { region, markers, showsUserLocation };
}

async function fireMapEvent(eventName: string, ...parameters: unknown[]) {
  await fireEventAsync(
    await screen.findByTestId('map'),
    eventName,
    ...parameters,
  );
}

export function pressMap(coordinates: Coordinates, name?: string) {
  return fireMapEvent('mapPress', coordinates, name);
}

export function dragPin(coordinates: Coordinates) {
  return fireMapEvent('pinDragEnd', coordinates);
}

/** Reports `region` as the map does when it cannot show the requested one. */
export function constrainMap(region: MapRegion) {
  return fireMapEvent('mapConstrain', region);
}

export function moveMap(region: MapRegion) {
  return fireMapEvent('mapMove', region);
}

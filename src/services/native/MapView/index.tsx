import { delay } from 'es-toolkit/promise';
import { useImperativeHandle, useRef, useState, type RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PlatformMap, { type Region } from 'react-native-maps';
import type { MapRegion } from '../../../domain/types';
import type { MapMarker, MapViewProps } from '../../map.service';
import { NativeMarker } from './NativeMarker';

const ANIMATION_DURATION_MS = 400;
/** Markers mount after the map is ready, and no event reports that their images loaded. */
const MARKER_LOAD_DELAY_MS = 600;
const SNAPSHOT_QUALITY = 0.9;

function createLoadSignal() {
  let resolve!: () => void;
  const promise = new Promise<void>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Android redraws neither a marker's text nor its open callout, so a change remounts it. */
function getMarkerKey({ id, text, callout }: MapMarker): string {
  return JSON.stringify([id, text, callout]);
}

interface ThemedMapProps extends MapViewProps {
  /** The region last shown or requested, which outlives a change of theme. */
  regionRef: RefObject<MapRegion>;
}

function ThemedMap({ ref, regionRef, ...props }: ThemedMapProps) {
  const { isInteractive, padding } = props;
  const mapRef = useRef<PlatformMap>(null);
  const isReadyRef = useRef(false);
  const [initialRegion] = useState(regionRef.current);
  const [loadSignal] = useState(createLoadSignal);

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      regionRef.current = region;
      if (isReadyRef.current) {
        mapRef.current?.animateToRegion(region, ANIMATION_DURATION_MS);
      }
    },
    async takeSnapshot(size) {
      await loadSignal.promise;
      await delay(MARKER_LOAD_DELAY_MS);
      if (!mapRef.current) {
        throw new Error('takeSnapshot needs a mounted map');
      }
      const base64 = await mapRef.current.takeSnapshot({
        ...size,
        region: regionRef.current,
        format: 'jpg',
        quality: SNAPSHOT_QUALITY,
        result: 'base64',
      });
      return `data:image/jpeg;base64,${base64}`;
    },
  }));

  function handleReady() {
    isReadyRef.current = true;
    // Android drops earlier moves, and fits `initialRegion` before the padding.
    mapRef.current?.animateToRegion(regionRef.current, 0);
    // Apple Maps never calls `onMapLoaded`.
    if (Platform.OS === 'ios') {
      loadSignal.resolve();
    }
  }

  function handleRegionChange(region: Region) {
    if (!isReadyRef.current) {
      return;
    }
    // Android reports a negative span across the antimeridian.
    const { longitudeDelta } = region;
    regionRef.current = {
      ...region,
      longitudeDelta:
        longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
    };
    props.onRegionChange?.(regionRef.current);
  }

  return (
    <PlatformMap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.accessibilityLabel}
      userInterfaceStyle={props.colorScheme}
      initialRegion={initialRegion}
      mapPadding={{ top: 0, bottom: 0, left: 0, right: 0, ...padding }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      showsUserLocation={props.showsUserLocation ?? false}
      poiClickEnabled={props.onPress !== undefined}
      onMapReady={handleReady}
      onMapLoaded={() => loadSignal.resolve()}
      onRegionChangeComplete={handleRegionChange}
      onPress={event => props.onPress?.(event.nativeEvent.coordinate)}
      onPoiClick={({ nativeEvent }) =>
        props.onPress?.(nativeEvent.coordinate, nativeEvent.name)
      }
    >
      {props.markers.map(marker => (
        <NativeMarker
          key={getMarkerKey(marker)}
          marker={marker}
          colorScheme={props.colorScheme}
          onMarkerPress={props.onMarkerPress}
          onCalloutPress={props.onCalloutPress}
          onPinDragEnd={props.onPinDragEnd}
        />
      ))}
    </PlatformMap>
  );
}

/** Apple Maps on iOS and Google Maps on Android. */
export function MapView(props: MapViewProps) {
  const regionRef = useRef(props.initialRegion);
  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={props.isInteractive ? 'auto' : 'none'}
      onTouchStart={props.onGestureStart}
    >
      {/* Android reads `userInterfaceStyle` only when it creates the map. */}
      <ThemedMap key={props.colorScheme} {...props} regionRef={regionRef} />
    </View>
  );
}

import { unByKey } from 'ol/Observable';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type KeyboardEvent,
} from 'react';
import type { MapViewProps } from '../../../src/services/map.service';
import { createBaseLayers, createBaseMap } from './baseMap';
import { MapOverlay } from './MapOverlay';
import { MarkerCallout } from './MarkerCallout';
import { PreviewMarker } from './PreviewMarker';
import './previewMap.css';
import { getVisibleRegion, showRegion, toCoordinates } from './projection';
import { takeMapSnapshot } from './takeMapSnapshot';

const ANIMATION_DURATION_MS = 400;

/** The browser's map: OpenLayers over bundled outlines, with no tile requests. */
export function PreviewMapView({ ref, ...props }: MapViewProps) {
  const { colorScheme, isInteractive, markers, padding } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map] = useState(() => createBaseMap(isInteractive));
  // The view has no size until the container is laid out.
  const pendingRegionRef = useRef<typeof props.initialRegion | null>(
    props.initialRegion,
  );
  const [selectedMarkerId, setSelectedMarkerId] = useState<string>();
  const selectedMarker = markers.find(({ id }) => id === selectedMarkerId);

  function pressPosition(position: number[]) {
    setSelectedMarkerId(undefined);
    props.onPress?.(toCoordinates(position));
  }

  function pressCenterOnEnter({ key, target, currentTarget }: KeyboardEvent) {
    const center = map.getView().getCenter();
    if (key === 'Enter' && target === currentTarget && center) {
      pressPosition(center);
    }
  }

  const handleClick = useEffectEvent(pressPosition);
  const handleMoveEnd = useEffectEvent(() =>
    props.onRegionChange?.(getVisibleRegion(map)),
  );

  useLayoutEffect(() => {
    map.getView().padding = [padding?.top ?? 0, 0, padding?.bottom ?? 0, 0];
  }, [map, padding?.top, padding?.bottom]);

  useLayoutEffect(() => {
    const listenerKeys = [
      map.on('singleclick', event => handleClick(event.coordinate)),
      map.on('moveend', () => handleMoveEnd()),
      map.on('change:size', () => {
        if (pendingRegionRef.current && map.getSize()?.every(Boolean)) {
          map.getView().setViewportSize(map.getSize());
          showRegion(map, pendingRegionRef.current);
          pendingRegionRef.current = null;
        }
      }),
    ];
    map.setTarget(containerRef.current ?? undefined);
    return () => {
      unByKey(listenerKeys);
      map.setTarget(undefined);
    };
  }, [map]);

  useEffect(() => {
    map.setLayers(createBaseLayers(colorScheme));
  }, [map, colorScheme]);

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      if (pendingRegionRef.current) {
        pendingRegionRef.current = region;
      } else {
        showRegion(map, region, ANIMATION_DURATION_MS);
      }
    },
    takeSnapshot: size => takeMapSnapshot(map, props, size),
  }));

  return (
    <div
      ref={containerRef}
      className="preview-map"
      role="group"
      aria-label={props.accessibilityLabel}
      data-interactive={isInteractive}
      tabIndex={isInteractive ? 0 : undefined}
      onKeyDown={pressCenterOnEnter}
      onPointerDown={props.onGestureStart}
      onWheel={props.onGestureStart}
    >
      {markers.map(marker => (
        <PreviewMarker
          key={marker.id}
          map={map}
          marker={marker}
          colorScheme={colorScheme}
          onPress={() => {
            setSelectedMarkerId(marker.id);
            props.onMarkerPress?.(marker.id);
          }}
          onDragEnd={props.onPinDragEnd}
        />
      ))}
      {selectedMarker?.callout && (
        <MapOverlay
          key={`callout-${selectedMarker.id}`}
          map={map}
          coordinates={selectedMarker.coordinates}
          positioning="bottom-center"
          isPannedIntoView
        >
          <button
            type="button"
            role="link"
            className="preview-map-callout"
            onClick={() => props.onCalloutPress?.(selectedMarker.id)}
          >
            <MarkerCallout
              callout={selectedMarker.callout}
              colorScheme={colorScheme}
            />
          </button>
        </MapOverlay>
      )}
    </div>
  );
}

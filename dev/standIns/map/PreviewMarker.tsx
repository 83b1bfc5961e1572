import type OpenLayersMap from 'ol/Map';
import { useState, type PointerEvent } from 'react';
import { MarkerBadge } from '../../../src/components/MarkerBadge';
import { MARKER_IMAGE_SIZES } from '../../../src/constants/map.constants';
import type { ColorScheme } from '../../../src/constants/theme.constants';
import type { Coordinates } from '../../../src/domain/types';
import type { MapMarker } from '../../../src/services/map.service';
import { MapOverlay } from './MapOverlay';
import { MARKER_IMAGE_URLS } from './markerImages';
import { toCoordinates, toPosition } from './projection';

interface PreviewMarkerProps {
  map: OpenLayersMap;
  marker: MapMarker;
  colorScheme: ColorScheme;
  onPress: () => void;
  onDragEnd?: (coordinates: Coordinates) => void;
}

function MarkerImage({
  kind,
  marker,
  colorScheme,
}: Pick<PreviewMarkerProps, 'marker' | 'colorScheme'> & {
  kind: 'place' | 'pin';
}) {
  return (
    <img
      alt={marker.accessibilityLabel}
      src={MARKER_IMAGE_URLS[kind][colorScheme]}
      draggable={false}
      {...MARKER_IMAGE_SIZES[kind]}
    />
  );
}

function DraggablePin(props: PreviewMarkerProps) {
  const { map, marker, onDragEnd } = props;
  const [drag, setDrag] = useState<{
    startX: number;
    startY: number;
    coordinates: Coordinates | null;
  } | null>(null);

  function startDrag(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({
      startX: event.clientX,
      startY: event.clientY,
      coordinates: null,
    });
  }

  function continueDrag({ clientX, clientY }: PointerEvent) {
    if (drag) {
      const [x = 0, y = 0] = map.getPixelFromCoordinate(
        toPosition(map, marker.coordinates),
      );
      const position = map.getCoordinateFromPixel([
        x + clientX - drag.startX,
        y + clientY - drag.startY,
      ]);
      setDrag({ ...drag, coordinates: toCoordinates(position) });
    }
  }

  function endDrag() {
    if (drag?.coordinates) {
      onDragEnd?.(drag.coordinates);
    }
    setDrag(null);
  }

  return (
    <MapOverlay
      map={map}
      coordinates={drag?.coordinates ?? marker.coordinates}
      positioning="bottom-center"
    >
      <div
        className="preview-map-pin"
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onLostPointerCapture={endDrag}
      >
        <MarkerImage kind="pin" {...props} />
      </div>
    </MapOverlay>
  );
}

export function PreviewMarker(props: PreviewMarkerProps) {
  const { map, marker, colorScheme, onPress } = props;
  if (marker.kind === 'pin') {
    return <DraggablePin {...props} />;
  }
  return (
    <MapOverlay
      map={map}
      coordinates={marker.coordinates}
      positioning="center-center"
    >
      {marker.kind === 'place' ? (
        <MarkerImage kind="place" {...props} />
      ) : (
        <button
          type="button"
          aria-label={marker.accessibilityLabel}
          onClick={onPress}
        >
          <MarkerBadge marker={marker} colorScheme={colorScheme} />
        </button>
      )}
    </MapOverlay>
  );
}

import type OpenLayersMap from 'ol/Map';
import { unByKey } from 'ol/Observable';
import Overlay, { type Positioning } from 'ol/Overlay';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { Coordinates } from '../../../src/domain/types';
import { toPosition } from './projection';

interface MapOverlayProps {
  map: OpenLayersMap;
  coordinates: Coordinates;
  positioning: Positioning;
  /** Pans the map to show the whole overlay when it is added. */
  isPannedIntoView?: boolean;
  children: ReactNode;
}

/** Keeps `children` at `coordinates` while the map moves. */
export function MapOverlay({
  map,
  coordinates: { latitude, longitude },
  positioning,
  isPannedIntoView = false,
  children,
}: MapOverlayProps) {
  const [element] = useState(() => document.createElement('div'));
  const [overlay] = useState(
    () => new Overlay({ element, positioning, insertFirst: false }),
  );

  useLayoutEffect(() => {
    map.addOverlay(overlay);
    return () => {
      map.removeOverlay(overlay);
    };
  }, [map, overlay]);

  useLayoutEffect(() => {
    function updatePosition() {
      overlay.setPosition(toPosition(map, { latitude, longitude }));
    }
    updatePosition();
    if (isPannedIntoView) {
      overlay.panIntoView({ animation: { duration: 200 }, margin: 12 });
    }
    const listenerKey = map.on('moveend', updatePosition);
    return () => unByKey(listenerKey);
  }, [map, overlay, latitude, longitude, isPannedIntoView]);

  return createPortal(children, element);
}

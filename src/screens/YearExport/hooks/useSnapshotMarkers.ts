import { useMemo } from 'react';
import {
  createClusterIndex,
  listVisibleItems,
  MAX_MARKER_COUNT,
  type MapItem,
} from '../../../domain/clusters';
import { getCoordinates } from '../../../domain/places';
import type { MapRegion, PlaceSummary } from '../../../domain/types';
import { MAP_IMAGE_SIZE } from '../../../export/yearDocument';
import type { MapMarker } from '../../../services/map.service';
import { toMarker } from '../../../utils/mapMarkers';

/** Larger than the image, so that clusters are tight and each marker is near its places. */
const CLUSTER_VIEWPORT_SIZE = {
  width: MAP_IMAGE_SIZE.width * 8,
  height: MAP_IMAGE_SIZE.height * 8,
};

/** A snapshot draws only image markers, so a cluster looks like one place. */
function toImageMarker(item: MapItem): MapMarker {
  const { id, coordinates, accessibilityLabel } = toMarker(item, null);
  return { id, coordinates, accessibilityLabel, kind: 'place' };
}

/** Marks each pin at its own position, and clusters only past `MAX_MARKER_COUNT`. */
export function useSnapshotMarkers(
  places: PlaceSummary[],
  region: MapRegion,
): MapMarker[] {
  const pins = useMemo(
    () =>
      places.flatMap((place): MapItem[] => {
        const coordinates = getCoordinates(place);
        return coordinates ? [{ kind: 'place', coordinates, place }] : [];
      }),
    [places],
  );
  const needsClusters = pins.length > MAX_MARKER_COUNT;
  const index = useMemo(
    () => (needsClusters ? createClusterIndex(places) : null),
    [needsClusters, places],
  );
  const items = index
    ? listVisibleItems(index, { region, ...CLUSTER_VIEWPORT_SIZE })
    : pins;
  return items.map(toImageMarker);
}

import { clamp } from 'es-toolkit/math';
import Supercluster from 'supercluster';
import { getCoordinates } from './places';
import { fitRegion, getRegionBounds } from './regions';
import type { Coordinates, MapRegion, Place, PlaceSummary } from './types';

/** Each marker is a native view, and more than this make panning stutter. */
export const MAX_MARKER_COUNT = 150;
/** The width of the world at zoom level 0, in points. */
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 46;
/** Places that still overlap at this zoom level are listed instead. */
const MAX_CLUSTER_ZOOM = 18;
/** Includes the markers under the map's padding and just outside the view. */
const OVERSCAN_SCALE = 1.4;
/** Keeps a rounding error in the map's reported region from undoing an expansion. */
const EXPANSION_ZOOM_MARGIN = 0.25;

export type PlaceLocation = Pick<Place, 'id' | 'latitude' | 'longitude'>;

export interface MapViewport {
  region: MapRegion;
  width: number;
  height: number;
}

export interface MapPlaces {
  /** The year that `places` were read for, which lags the selection while it loads. */
  year: number | null;
  places: PlaceLocation[];
}

export type MapItem<Entry = PlaceSummary> = { coordinates: Coordinates } & (
  | { kind: 'place'; place: Entry }
  | { kind: 'cluster'; clusterId: number; placeCount: number }
);

/** Zooming separates a cluster, unless its places have the same coordinates. */
export type ClusterExpansion =
  { kind: 'region'; region: MapRegion } | { kind: 'list'; placeIds: string[] };

export type ClusterIndex<Entry = PlaceLocation> = Supercluster<
  { place: Entry },
  object
>;

/** Ignores the `places` that have no pin. */
export function createClusterIndex<Entry extends PlaceLocation>(
  places: Entry[],
): ClusterIndex<Entry> {
  const index: ClusterIndex<Entry> = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    places.flatMap(place => {
      const pin = getCoordinates(place);
      return pin
        ? {
            type: 'Feature',
            properties: { place },
            geometry: {
              type: 'Point',
              coordinates: [pin.longitude, pin.latitude],
            },
          }
        : [];
    }),
  );
}

/** Returns the degrees of latitude that are as long on the map as one of longitude. */
function getLatitudeScale({ latitude }: Coordinates): number {
  return Math.cos((latitude * Math.PI) / 180);
}

function getZoomLevel({ region, width, height }: MapViewport): number {
  const degreesPerPoint = Math.max(
    region.longitudeDelta / width,
    region.latitudeDelta / getLatitudeScale(region) / height,
  );
  const zoom = Math.log2(360 / TILE_SIZE / degreesPerPoint);
  return clamp(Math.floor(zoom), 0, MAX_CLUSTER_ZOOM);
}

function toCoordinates([longitude = 0, latitude = 0]: number[]): Coordinates {
  return { latitude, longitude };
}

/** Returns at most `MAX_MARKER_COUNT` places and clusters. */
export function listVisibleItems<Entry>(
  index: ClusterIndex<Entry>,
  viewport: MapViewport,
): MapItem<Entry>[] {
  const { region } = viewport;
  const bounds = getRegionBounds({
    ...region,
    latitudeDelta: region.latitudeDelta * OVERSCAN_SCALE,
    longitudeDelta: region.longitudeDelta * OVERSCAN_SCALE,
  });
  let zoom = getZoomLevel(viewport);
  let features = index.getClusters(bounds, zoom);
  while (features.length > MAX_MARKER_COUNT && zoom > 0) {
    zoom -= 1;
    features = index.getClusters(bounds, zoom);
  }
  return features.map(({ geometry, properties }) => {
    const coordinates = toCoordinates(geometry.coordinates);
    return 'cluster' in properties
      ? {
          kind: 'cluster',
          coordinates,
          clusterId: properties.cluster_id,
          placeCount: properties.point_count,
        }
      : { kind: 'place', coordinates, place: properties.place };
  });
}

export function expandCluster(
  index: ClusterIndex,
  clusterId: number,
  viewport: MapViewport,
): ClusterExpansion {
  const leaves = index.getLeaves(clusterId, Infinity);
  const zoom = index.getClusterExpansionZoom(clusterId);
  if (zoom > MAX_CLUSTER_ZOOM) {
    return {
      kind: 'list',
      placeIds: leaves.map(leaf => leaf.properties.place.id),
    };
  }
  const region = fitRegion(
    leaves.map(leaf => toCoordinates(leaf.geometry.coordinates)),
  );
  const maxDelta = Math.min(
    (360 * viewport.width) / TILE_SIZE / 2 ** (zoom + EXPANSION_ZOOM_MARGIN),
    // The marker limit can hold a cluster together past its own zoom level.
    viewport.region.longitudeDelta / 2,
  );
  return {
    kind: 'region',
    region: {
      ...region,
      latitudeDelta: Math.min(
        region.latitudeDelta,
        maxDelta * getLatitudeScale(region),
      ),
      longitudeDelta: Math.min(region.longitudeDelta, maxDelta),
    },
  };
}

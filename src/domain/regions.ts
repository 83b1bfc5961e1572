import { maxBy, minBy } from 'es-toolkit/array';
import { clamp, range } from 'es-toolkit/math';
import { getStreetRegion } from './places';
import type { Coordinates, MapRegion } from './types';

/** The limit of the Web Mercator projection. */
const MAX_LATITUDE = 85;
/** Google Maps reads a span of 360 degrees as an empty one. */
const MAX_LONGITUDE_DELTA = 359;
/** The ratio of a fitted region to the span of its pins. */
const FIT_SCALE = 1.3;
const GROUP_SEARCH_STEP_DEGREES = 10;

export const WORLD_REGION: MapRegion = {
  latitude: 20,
  longitude: 0,
  latitudeDelta: 120,
  longitudeDelta: 340,
};

/** Returns the equivalent of `longitude` from -180 to 180. */
export function wrapLongitude(longitude: number): number {
  return longitude - 360 * Math.round(longitude / 360);
}

/** Returns the shortest arc that contains `longitudes`, which is not empty. */
function findShortestArc(longitudes: number[]) {
  const sorted = [...longitudes].sort((first, second) => first - second);
  // Each candidate starts at one longitude and runs east to its predecessor.
  const arcs = sorted.map((west, index) => ({
    west,
    span: sorted.at(index - 1)! - west + (index === 0 ? 0 : 360),
  }));
  return minBy(arcs, arc => arc.span)!;
}

/**
 * Returns the region that shows all `coordinates` with a margin, crossing the
 * antimeridian if that is shorter. It is never closer than street level.
 */
export function fitRegion(coordinates: Coordinates[]): MapRegion {
  if (coordinates.length === 0) {
    return WORLD_REGION;
  }
  const latitudes = coordinates.map(({ latitude }) =>
    clamp(latitude, -MAX_LATITUDE, MAX_LATITUDE),
  );
  const south = latitudes.reduce((first, second) => Math.min(first, second));
  const north = latitudes.reduce((first, second) => Math.max(first, second));
  const arc = findShortestArc(coordinates.map(({ longitude }) => longitude));
  const streetRegion = getStreetRegion({
    latitude: (south + north) / 2,
    longitude: wrapLongitude(arc.west + arc.span / 2),
  });
  const maxLatitudeDelta = 2 * (MAX_LATITUDE - Math.abs(streetRegion.latitude));
  return {
    ...streetRegion,
    latitudeDelta: Math.max(
      Math.min((north - south) * FIT_SCALE, maxLatitudeDelta),
      streetRegion.latitudeDelta,
    ),
    longitudeDelta: clamp(
      arc.span * FIT_SCALE,
      streetRegion.longitudeDelta,
      MAX_LONGITUDE_DELTA,
    ),
  };
}

/**
 * Returns the largest group of `coordinates` that a map can show at once if
 * its view spans `longitudeDelta` at most.
 */
export function findLargestGroup(
  coordinates: Coordinates[],
  longitudeDelta: number,
): Coordinates[] {
  const maxOffset = longitudeDelta / FIT_SCALE / 2;
  const groups = range(-180, 180, GROUP_SEARCH_STEP_DEGREES).map(center =>
    coordinates.filter(
      ({ longitude }) =>
        Math.abs(wrapLongitude(longitude - center)) <= maxOffset,
    ),
  );
  return maxBy(groups, group => group.length) ?? [];
}

/** Returns [west, south, east, north]. The longitudes are not wrapped. */
export function getRegionBounds(
  region: MapRegion,
): [number, number, number, number] {
  return [
    region.longitude - region.longitudeDelta / 2,
    Math.max(region.latitude - region.latitudeDelta / 2, -MAX_LATITUDE),
    region.longitude + region.longitudeDelta / 2,
    Math.min(region.latitude + region.latitudeDelta / 2, MAX_LATITUDE),
  ];
}

import { getDistance } from 'geolib';
import { DUPLICATE_RADIUS_METERS } from '../constants/limits.constants';
import { formatCount, joinCaption, joinLines, normalizeText } from './text';
import type { Coordinates, MapRegion, PlaceInput, PlaceSummary } from './types';

const STREET_LEVEL_DELTA = 0.006;
const DISTANCE_ACCURACY_METERS = 0.01;

export function getCoordinates({
  latitude,
  longitude,
}: Pick<PlaceInput, 'latitude' | 'longitude'>): Coordinates | null {
  return latitude === null || longitude === null
    ? null
    : { latitude, longitude };
}

export function getStreetRegion({
  latitude,
  longitude,
}: Coordinates): MapRegion {
  return {
    latitude,
    longitude,
    latitudeDelta: STREET_LEVEL_DELTA,
    longitudeDelta: STREET_LEVEL_DELTA,
  };
}

/** Returns the locality, else the address on one line, else null. */
export function formatPlaceArea({
  locality,
  address,
}: Pick<PlaceInput, 'locality' | 'address'>): string | null {
  return locality ?? (address && joinLines(address));
}

export function formatVisitCount(visitCount: number): string {
  return visitCount === 0 ? 'No visits' : formatCount(visitCount, 'visit');
}

export function formatPlaceCaption(place: PlaceSummary): string {
  return joinCaption([
    formatPlaceArea(place),
    formatVisitCount(place.visitCount),
  ]);
}

/**
 * Returns the nearest of `namesakes` within the duplicate radius of `place`,
 * else the first one that matches by name alone because a pin is missing.
 * `namesakes` share the name of `place` and are ordered by last visit.
 */
export function findDuplicate<Namesake extends PlaceInput>(
  place: PlaceInput,
  namesakes: Namesake[],
): Namesake | null {
  const pin = getCoordinates(place);
  if (!pin) {
    return namesakes[0] ?? null;
  }
  const [nearest] = namesakes
    .flatMap(namesake => {
      const namesakePin = getCoordinates(namesake);
      return namesakePin
        ? {
            namesake,
            distance: getDistance(pin, namesakePin, DISTANCE_ACCURACY_METERS),
          }
        : [];
    })
    .filter(({ distance }) => distance <= DUPLICATE_RADIUS_METERS)
    .sort((first, second) => first.distance - second.distance);
  return (
    nearest?.namesake ??
    namesakes.find(namesake => !getCoordinates(namesake)) ??
    null
  );
}

/** Returns the address, followed by the locality unless the address includes it. */
export function formatFullAddress({
  address,
  locality,
}: Pick<PlaceInput, 'locality' | 'address'>): string | null {
  if (address === null || locality === null) {
    return address ?? locality;
  }
  return normalizeText(address).includes(normalizeText(locality))
    ? address
    : `${address}, ${locality}`;
}

export function formatCoordinates({
  latitude,
  longitude,
}: Coordinates): string {
  const latitudeText = `${Math.abs(latitude).toFixed(4)}° ${latitude < 0 ? 'S' : 'N'}`;
  const longitudeText = `${Math.abs(longitude).toFixed(4)}° ${longitude < 0 ? 'W' : 'E'}`;
  return `${latitudeText}, ${longitudeText}`;
}

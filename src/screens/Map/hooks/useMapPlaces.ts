import {
  listPlaceLocations,
  listYearSummaries,
} from '../../../db/repositories/map.repository';
import type { MapPlaces } from '../../../domain/clusters';
import { getCoordinates } from '../../../domain/places';
import { useLogQuery } from '../../../hooks/useLogQuery';

export function useMapPlaces(year: number | null) {
  return useLogQuery<MapPlaces>(
    ['mapPlaces', year],
    async database => ({
      year,
      places: await listPlaceLocations(database, year),
    }),
    { keepsPreviousData: true },
  );
}

/** Scoring every place of a large log is slow, so callers pass only those on screen. */
export function useYearSummaries(year: number | null, placeIds: string[]) {
  return useLogQuery(
    ['yearSummaries', year, placeIds],
    database => listYearSummaries(database, year, placeIds),
    { keepsPreviousData: true },
  );
}

export function useUnpinnedPlaces(year: number | null) {
  return useLogQuery(['unpinnedPlaces', year], async database => {
    const places = await listPlaceLocations(database, year);
    const placeIds = places
      .filter(place => !getCoordinates(place))
      .map(place => place.id);
    return listYearSummaries(database, year, placeIds);
  });
}

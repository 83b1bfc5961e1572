import { orderBy } from 'es-toolkit/array';
import type { PlaceLocation } from '../../domain/clusters';
import type { MapRegion, PlaceSummary } from '../../domain/types';
import { readAppState, writeAppState } from '../appState';
import type { Database } from '../database';
import { ALL_VISITS, createYearFilter } from '../scoreQueries';
import { readPlaceSummaries } from './place.repository';

/** Returns the places visited in `year`, or every place if `year` is null. */
export function listPlaceLocations(
  database: Database,
  year: number | null,
): Promise<PlaceLocation[]> {
  const filter = year === null ? null : createYearFilter(year);
  return database.runExclusive(session =>
    session.query<PlaceLocation>(
      `SELECT id, latitude, longitude FROM place
       ${filter ? `WHERE id IN (SELECT place_id FROM visit WHERE ${filter.condition})` : ''}`,
      filter?.parameters,
    ),
  );
}

/**
 * Returns the existing `placeIds` with their figures for `year`, or for all
 * years if it is null. The most visited come first.
 */
export function listYearSummaries(
  database: Database,
  year: number | null,
  placeIds: string[],
): Promise<PlaceSummary[]> {
  const filter = year === null ? ALL_VISITS : createYearFilter(year);
  return database.runExclusive(async session =>
    orderBy(
      await readPlaceSummaries(session, placeIds, filter),
      ['visitCount', 'name'],
      ['desc', 'asc'],
    ),
  );
}

export function getLastMapRegion(
  database: Database,
): Promise<MapRegion | null> {
  return database.runExclusive(session =>
    readAppState<MapRegion>(session, 'last_map_region'),
  );
}

export function saveLastMapRegion(
  database: Database,
  region: MapRegion,
): Promise<void> {
  return database.runExclusive(session =>
    writeAppState(session, 'last_map_region', region),
  );
}

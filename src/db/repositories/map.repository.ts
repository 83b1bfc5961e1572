import type { MapRegion, PlaceSummary } from '../../domain/types';
import { readAppState, writeAppState } from '../appState';
import type { Database } from '../database';
import {
  PLACE_SUMMARY_COLUMNS,
  selectPlaceStatistics,
  toPlaceSummary,
  type PlaceSummaryRow,
} from '../scoreQueries';
import { listYearPlaces } from './insights.repository';

/**
 * Returns the places visited in `year` with that year's figures, or every place
 * if `year` is null. The most visited come first.
 */
export function listMapPlaces(
  database: Database,
  year: number | null,
): Promise<PlaceSummary[]> {
  if (year !== null) {
    return listYearPlaces(database, year);
  }
  return database.runExclusive(async session => {
    const rows = await session.query<PlaceSummaryRow>(
      `SELECT ${PLACE_SUMMARY_COLUMNS} FROM place
       LEFT JOIN (${selectPlaceStatistics('1')}) ON placeId = place.id
       ORDER BY visitCount DESC, name_key, place.id`,
    );
    return rows.map(toPlaceSummary);
  });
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

import { chunk, keyBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { v4 as createId } from 'uuid';
import { getCoordinates, getStreetRegion } from '../../domain/places';
import { normalizeText } from '../../domain/text';
import { createEditTimestamp } from '../../domain/timestamps';
import type {
  Coordinates,
  Place,
  PlaceInput,
  PlaceSummary,
  Timestamp,
  VisitPlace,
} from '../../domain/types';
import { writeAppState } from '../appState';
import { queryRow, type Database, type Session } from '../database';
import { PLACE_COLUMNS, toPlaceRow } from '../rows';
import {
  ALL_VISITS,
  PLACE_SUMMARY_COLUMNS,
  selectPlaceStatistics,
  toPlaceSummary,
  type PlaceSummaryRow,
} from '../scoreQueries';
import { createPlaceholders, insertRows, updateRow } from '../statements';
import { moveDraft } from './draft.repository';

/** Sorts `place` rows by last visit when descending. It is NULL, and so last, without visits. */
export const LAST_VISIT_KEY = `(
  SELECT date || visit.created_at FROM visit WHERE place_id = place.id
  ORDER BY date DESC, visit.created_at DESC LIMIT 1)`;

/** Each id is bound twice, within SQLite's limit of 999 parameters. */
const IDS_PER_STATEMENT = 480;

/** Returns the existing `placeIds` in the same order, with the figures of the visits in `filter`. */
export async function readPlaceSummaries(
  session: Session,
  placeIds: string[],
  filter = ALL_VISITS,
): Promise<PlaceSummary[]> {
  const rows: PlaceSummaryRow[] = [];
  for (const ids of chunk(placeIds, IDS_PER_STATEMENT)) {
    const idList = `(${createPlaceholders(ids.length)})`;
    const condition = `visit.place_id IN ${idList} AND ${filter.condition}`;
    const batchRows = await session.query<PlaceSummaryRow>(
      `SELECT ${PLACE_SUMMARY_COLUMNS} FROM place
       LEFT JOIN (${selectPlaceStatistics(condition)}) ON placeId = place.id
       WHERE place.id IN ${idList}`,
      [...ids, ...filter.parameters, ...ids],
    );
    rows.push(...batchRows);
  }
  const rowsById = keyBy(rows, row => row.id);
  return placeIds.flatMap(id => rowsById[id] ?? []).map(toPlaceSummary);
}

export function getPlace(
  database: Database,
  placeId: string,
): Promise<PlaceSummary | null> {
  return database.runExclusive(async session => {
    const [place] = await readPlaceSummaries(session, [placeId]);
    return place ?? null;
  });
}

/** Returns the places whose normalised name equals that of `name`, last visited first. */
export function listPlacesNamed(
  database: Database,
  name: string,
): Promise<PlaceSummary[]> {
  return database.runExclusive(async session => {
    const rows = await session.query<{ id: string }>(
      `SELECT id FROM place WHERE name_key = ? ORDER BY ${LAST_VISIT_KEY} DESC`,
      [normalizeText(name)],
    );
    return readPlaceSummaries(
      session,
      rows.map(row => row.id),
    );
  });
}

function readPlace(session: Session, placeId: string): Promise<Place> {
  return queryRow<Place>(
    session,
    `SELECT ${PLACE_COLUMNS} FROM place WHERE id = ?`,
    [placeId],
  );
}

/** Without a change, `updatedAt` stays, so that a restore can still bring a real edit. */
async function writePlace(
  session: Session,
  place: Place,
  changes: Partial<PlaceInput>,
): Promise<void> {
  const changedPlace = { ...place, ...changes };
  if (!isEqual(changedPlace, place)) {
    const updatedAt = createEditTimestamp(place.updatedAt);
    await updateRow(
      session,
      'place',
      place.id,
      toPlaceRow({ ...changedPlace, updatedAt }),
    );
  }
}

/** The next Pick on map opens on the last saved pin if location is denied. */
async function storePinRegion(
  session: Session,
  pin: Coordinates | null,
): Promise<void> {
  if (pin) {
    await writeAppState(session, 'last_map_region', getStreetRegion(pin));
  }
}

/** Creates the place, or gives an existing place its first pin. Resolves to its id. */
export async function saveVisitPlace(
  session: Session,
  visitPlace: VisitPlace,
): Promise<string> {
  if (visitPlace.kind === 'new') {
    const now = new Date().toISOString();
    const place = {
      ...visitPlace.place,
      id: createId(),
      createdAt: now,
      updatedAt: now,
    };
    await insertRows(session, 'place', [toPlaceRow(place)]);
    await storePinRegion(session, getCoordinates(place));
    return place.id;
  }
  const place = await readPlace(session, visitPlace.placeId);
  if (visitPlace.pin && !getCoordinates(place)) {
    await writePlace(session, place, visitPlace.pin);
    await storePinRegion(session, visitPlace.pin);
  }
  return place.id;
}

export function updatePlace(
  database: Database,
  placeId: string,
  input: PlaceInput,
): Promise<void> {
  return database.runTransaction(async session => {
    const place = await readPlace(session, placeId);
    await writePlace(session, place, input);
    if (!isEqual(getCoordinates(input), getCoordinates(place))) {
      await storePinRegion(session, getCoordinates(input));
    }
  });
}

export function deletePlace(
  database: Database,
  placeId: string,
): Promise<void> {
  return database.runTransaction(session =>
    session.execute('DELETE FROM place WHERE id = ?', [placeId]),
  );
}

async function moveVisits(
  session: Session,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const { lastUpdatedAt } = await queryRow<{ lastUpdatedAt: Timestamp | null }>(
    session,
    'SELECT MAX(updated_at) AS lastUpdatedAt FROM visit WHERE place_id = ?',
    [sourceId],
  );
  if (lastUpdatedAt !== null) {
    await session.execute(
      'UPDATE visit SET place_id = ?, updated_at = ? WHERE place_id = ?',
      [targetId, createEditTimestamp(lastUpdatedAt), sourceId],
    );
  }
}

/** Moves the source's visits to the target, fills the target's empty fields, and deletes the source. */
export function mergePlace(
  database: Database,
  sourceId: string,
  targetId: string,
): Promise<void> {
  return database.runTransaction(async session => {
    if (sourceId === targetId) {
      throw new Error(`sourceId and targetId are both ${sourceId}`);
    }
    const source = await readPlace(session, sourceId);
    const target = await readPlace(session, targetId);
    await writePlace(session, target, {
      ...(getCoordinates(target) ?? getCoordinates(source)),
      address: target.address ?? source.address,
      locality: target.locality ?? source.locality,
    });
    await moveVisits(session, sourceId, targetId);
    await moveDraft(session, sourceId, targetId);
    await session.execute('DELETE FROM place WHERE id = ?', [sourceId]);
  });
}

import { groupBy } from 'es-toolkit/array';
import type { Dish, Log, Place, Visit } from '../../domain/types';
import { queryRow, type Database, type Session } from '../database';
import {
  DISH_COLUMNS,
  PLACE_COLUMNS,
  VISIT_COLUMNS,
  toDishRow,
  toPlaceRow,
  toVisitRow,
} from '../rows';
import { insertRows } from '../statements';

export interface LogCounts {
  placeCount: number;
  visitCount: number;
  visitsEverCreated: number;
}

export function getLogCounts(database: Database): Promise<LogCounts> {
  return database.runExclusive(session =>
    queryRow<LogCounts>(
      session,
      `SELECT (SELECT COUNT(*) FROM place) AS placeCount,
         (SELECT COUNT(*) FROM visit) AS visitCount,
         visits_ever_created AS visitsEverCreated
       FROM app_state`,
    ),
  );
}

/** Returns the years that have a visit, newest first. */
export function listVisitYears(database: Database): Promise<number[]> {
  return database.runExclusive(async session => {
    // Each step seeks the previous year in `visit_by_date`, instead of scanning it.
    const rows = await session.query<{ year: string }>(
      `WITH RECURSIVE years (year) AS (
         SELECT substr(MAX(date), 1, 4) FROM visit
         UNION ALL
         SELECT (SELECT substr(MAX(date), 1, 4) FROM visit WHERE date < year || '-')
         FROM years WHERE year IS NOT NULL
       )
       SELECT year FROM years WHERE year IS NOT NULL`,
    );
    return rows.map(row => Number(row.year));
  });
}

/** Reads every record, in no specified order. */
export function readLog(database: Database): Promise<Log> {
  return database.runExclusive(async session => ({
    places: await session.query<Place>(`SELECT ${PLACE_COLUMNS} FROM place`),
    visits: await session.query<Visit>(`SELECT ${VISIT_COLUMNS} FROM visit`),
    dishes: await session.query<Dish>(`SELECT ${DISH_COLUMNS} FROM dish`),
  }));
}

/** Inserts new records. `log.dishes` must hold every dish of `log.visits`. */
export async function insertLog(session: Session, log: Log): Promise<void> {
  const dishesByVisitId = groupBy(log.dishes, dish => dish.visitId);
  await insertRows(session, 'place', log.places.map(toPlaceRow));
  await insertRows(
    session,
    'visit',
    log.visits.map(visit => toVisitRow(visit, dishesByVisitId[visit.id] ?? [])),
  );
  await insertRows(session, 'dish', log.dishes.map(toDishRow));
}

/** Erases the user's content. The visit counter and the entitlement remain. */
export async function deleteLog(database: Database): Promise<void> {
  await database.runTransaction(async session => {
    await session.execute('DELETE FROM dish');
    await session.execute('DELETE FROM visit');
    await session.execute('DELETE FROM place');
    await session.execute(
      'UPDATE app_state SET last_map_region = NULL, last_backup = NULL, visit_draft = NULL',
    );
  });
  // Neither statement can run in a transaction. iOS keeps old pages in the WAL file.
  await database.runExclusive(async session => {
    await session.execute('VACUUM');
    await session.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  });
}

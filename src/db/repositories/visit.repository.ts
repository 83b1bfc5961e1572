import { groupBy, uniqBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { v4 as createId } from 'uuid';
import { splitCompanions } from '../../domain/companions';
import { normalizeText } from '../../domain/text';
import { createEditTimestamp } from '../../domain/timestamps';
import type {
  Dish,
  DishInput,
  Visit,
  VisitInput,
  VisitPlace,
  VisitWithDishes,
} from '../../domain/types';
import type { SqlValue } from '../../services/database.service';
import { type Database, type Session } from '../database';
import type { Page } from '../page';
import { DISH_COLUMNS, toDishRow, toVisitRow, VISIT_COLUMNS } from '../rows';
import { createPlaceholders, insertRows, updateRow } from '../statements';
import { saveVisitPlace } from './place.repository';

const NEWEST_FIRST = 'ORDER BY date DESC, visit.created_at DESC, visit.id DESC';
const RECENT_VISIT_COUNT = 50;
const RECENT_COMPANION_COUNT = 8;

/** Reads the visits that `clauses` select, with their dishes in order. */
export async function readVisits(
  session: Session,
  clauses: string,
  parameters: SqlValue[],
): Promise<VisitWithDishes[]> {
  const visits = await session.query<Visit & { placeName: string }>(
    `SELECT ${VISIT_COLUMNS}, (SELECT name FROM place WHERE id = place_id) AS placeName
     FROM visit ${clauses}`,
    parameters,
  );
  const dishes = await session.query<Dish>(
    `SELECT ${DISH_COLUMNS} FROM dish
     WHERE visit_id IN (${createPlaceholders(visits.length)}) ORDER BY position, id`,
    visits.map(visit => visit.id),
  );
  const dishesByVisitId = groupBy(dishes, dish => dish.visitId);
  return visits.map(visit => ({
    ...visit,
    dishes: (dishesByVisitId[visit.id] ?? []).map(dish =>
      omit(dish, ['visitId', 'position']),
    ),
  }));
}

export function getVisit(
  database: Database,
  visitId: string,
): Promise<VisitWithDishes | null> {
  return database.runExclusive(async session => {
    const [visit] = await readVisits(session, 'WHERE visit.id = ?', [visitId]);
    return visit ?? null;
  });
}

/** Returns those of `visitIds` that are at the place, newest first. */
export function listVisitsById(
  database: Database,
  placeId: string,
  visitIds: string[],
): Promise<VisitWithDishes[]> {
  return database.runExclusive(session =>
    readVisits(
      session,
      `WHERE visit.id IN (${createPlaceholders(visitIds.length)}) AND place_id = ? ${NEWEST_FIRST}`,
      [...visitIds, placeId],
    ),
  );
}

export function listPlaceVisits(
  database: Database,
  placeId: string,
  { limit, offset }: Page,
): Promise<VisitWithDishes[]> {
  return database.runExclusive(session =>
    readVisits(session, `WHERE place_id = ? ${NEWEST_FIRST} LIMIT ? OFFSET ?`, [
      placeId,
      limit,
      offset,
    ]),
  );
}

/** Returns distinct people, most recent first. */
export function listRecentCompanions(database: Database): Promise<string[]> {
  return database.runExclusive(async session => {
    const rows = await session.query<{ companion: string }>(
      `SELECT companion FROM visit WHERE companion IS NOT NULL ${NEWEST_FIRST} LIMIT ?`,
      [RECENT_VISIT_COUNT],
    );
    const names = rows.flatMap(row => splitCompanions(row.companion));
    return uniqBy(names, normalizeText).slice(0, RECENT_COMPANION_COUNT);
  });
}

function insertDishes(
  session: Session,
  visitId: string,
  dishes: DishInput[],
): Promise<void> {
  return insertRows(
    session,
    'dish',
    dishes.map((dish, position) => toDishRow({ ...dish, visitId, position })),
  );
}

/** Writes the place, visit, dishes and counter, and deletes the draft. Resolves to the visit's id. */
export function createVisit(
  database: Database,
  place: VisitPlace,
  input: VisitInput,
): Promise<string> {
  return database.runTransaction(async session => {
    const placeId = await saveVisitPlace(session, place);
    const now = new Date().toISOString();
    const visit = {
      ...input,
      id: createId(),
      placeId,
      createdAt: now,
      updatedAt: now,
    };
    await insertRows(session, 'visit', [toVisitRow(visit, input.dishes)]);
    await insertDishes(session, visit.id, input.dishes);
    await session.execute(
      'UPDATE app_state SET visits_ever_created = visits_ever_created + 1, visit_draft = NULL',
    );
    return visit.id;
  });
}

export function updateVisit(
  database: Database,
  visitId: string,
  placeId: string,
  input: VisitInput,
): Promise<void> {
  return database.runTransaction(async session => {
    const [storedVisit] = await readVisits(session, 'WHERE visit.id = ?', [
      visitId,
    ]);
    if (!storedVisit) {
      throw new Error(`No visit has visitId ${visitId}`);
    }
    const visit = { ...storedVisit, ...input, placeId };
    // Without a change, `updatedAt` stays, so that a restore can still bring a real edit.
    if (isEqual(visit, storedVisit)) {
      return;
    }
    const updatedAt = createEditTimestamp(storedVisit.updatedAt);
    await updateRow(
      session,
      'visit',
      visitId,
      toVisitRow({ ...visit, updatedAt }, input.dishes),
    );
    await session.execute('DELETE FROM dish WHERE visit_id = ?', [visitId]);
    await insertDishes(session, visitId, input.dishes);
  });
}

export function deleteVisit(
  database: Database,
  visitId: string,
): Promise<void> {
  return database.runTransaction(session =>
    session.execute('DELETE FROM visit WHERE id = ?', [visitId]),
  );
}

import { normalizeText } from '../../domain/text';
import type { RankedDish, Scores } from '../../domain/types';
import type { Database } from '../database';
import type { VisitFilter } from '../scoreQueries';

interface RankedDishRow
  extends Scores, Omit<RankedDish, 'scores' | 'latestScores'> {
  latestFood: number;
  latestVibe: number;
  latestValue: number;
}

const NO_LIMIT = -1;
const LAST_CODE_POINT = '\u{10FFFF}';

function toRankedDish(row: RankedDishRow): RankedDish {
  return {
    name: row.name,
    placeId: row.placeId,
    placeName: row.placeName,
    servingCount: row.servingCount,
    scores: { food: row.food, vibe: row.vibe, value: row.value },
    latestScores: {
      food: row.latestFood,
      vibe: row.latestVibe,
      value: row.latestValue,
    },
    latestVisitId: row.latestVisitId,
  };
}

/**
 * Ranks the dishes of the visits in `filter` by mean overall score, then by
 * serving count, then by most recent serving.
 */
export function listRankedDishes(
  database: Database,
  filter: VisitFilter,
  limit = NO_LIMIT,
): Promise<RankedDish[]> {
  return database.runExclusive(async session => {
    // With a single MAX(), SQLite takes bare columns from the row that holds the maximum.
    const rows = await session.query<RankedDishRow>(
      `SELECT latest.name AS name, placeId, place.name AS placeName, servingCount,
         ranked.food AS food, ranked.vibe AS vibe, ranked.value AS value,
         latest.food AS latestFood, latest.vibe AS latestVibe,
         latest.value AS latestValue, latest.visit_id AS latestVisitId
       FROM (
         SELECT visit.place_id AS placeId, COUNT(*) AS servingCount,
           AVG(food) AS food, AVG(vibe) AS vibe, AVG(value) AS value,
           AVG(food + vibe + value) AS total,
           MAX(visit.date || visit.created_at) AS recency, dish.rowid AS latestRowId
         FROM visit CROSS JOIN dish ON dish.visit_id = visit.id
         WHERE ${filter.condition}
         GROUP BY visit.place_id, dish.name_key
         ORDER BY total DESC, servingCount DESC, recency DESC, latestRowId
         LIMIT ?
       ) AS ranked
       JOIN dish AS latest ON latest.rowid = latestRowId
       JOIN place ON place.id = placeId
       ORDER BY total DESC, servingCount DESC, recency DESC, latestRowId`,
      [...filter.parameters, limit],
    );
    return rows.map(toRankedDish);
  });
}

/** Returns logged dish names that start with `typedText`, most frequent first. */
export function listDishNames(
  database: Database,
  typedText: string,
  limit: number,
): Promise<string[]> {
  const prefix = normalizeText(typedText);
  return database.runExclusive(async session => {
    const rows = await session.query<{ name: string }>(
      `SELECT name FROM (
         SELECT MAX(rowid) AS latestRowId, COUNT(*) AS servingCount FROM dish
         WHERE name_key > ? AND name_key < ?
         GROUP BY name_key ORDER BY servingCount DESC, latestRowId DESC LIMIT ?
       ) JOIN dish ON dish.rowid = latestRowId
       ORDER BY servingCount DESC, latestRowId DESC`,
      [prefix, prefix + LAST_CODE_POINT, limit],
    );
    return rows.map(row => row.name);
  });
}

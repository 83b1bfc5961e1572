import { getYearBounds } from '../domain/dates';
import type { PlaceSummary, ScoreName, Scores } from '../domain/types';
import type { SqlValue } from '../services/database.service';

/** A condition on the `visit` table, with its bound parameters. */
export interface VisitFilter {
  condition: string;
  parameters: SqlValue[];
}

export const ALL_VISITS: VisitFilter = { condition: '1', parameters: [] };

export function createYearFilter(year: number): VisitFilter {
  return {
    condition: 'visit.date BETWEEN ? AND ?',
    parameters: getYearBounds(year),
  };
}

export function createPlaceFilter(placeId: string): VisitFilter {
  return { condition: 'visit.place_id = ?', parameters: [placeId] };
}

/**
 * Selects one row for each visit that meets `condition`: placeId, date, dishCount
 * and the mean scores. The means are NULL without dishes, so an outer AVG skips
 * the visit while COUNT(*) includes it. The grouping follows `visit_by_place`.
 */
export function selectVisitScores(condition: string): string {
  return `
    SELECT visit.place_id AS placeId, visit.date AS date, COUNT(food) AS dishCount,
      AVG(food) AS food, AVG(vibe) AS vibe, AVG(value) AS value
    FROM visit LEFT JOIN dish ON dish.visit_id = visit.id
    WHERE ${condition}
    GROUP BY visit.place_id, visit.date, visit.created_at, visit.id`;
}

/**
 * Selects one row for each place with a visit that meets `condition`: placeId,
 * visitCount, lastVisitDate and the mean scores, in which each visit counts once.
 */
export function selectPlaceStatistics(condition: string): string {
  return `
    SELECT placeId, COUNT(*) AS visitCount, MAX(date) AS lastVisitDate,
      AVG(food) AS food, AVG(vibe) AS vibe, AVG(value) AS value
    FROM (${selectVisitScores(condition)})
    GROUP BY placeId`;
}

/** The columns of `PlaceSummaryRow`, for `place` joined with `selectPlaceStatistics`. */
export const PLACE_SUMMARY_COLUMNS = `
  place.id AS id, name, address, locality, latitude, longitude,
  IFNULL(visitCount, 0) AS visitCount, lastVisitDate, food, vibe, value`;

export type ScoreColumns = Record<ScoreName, number | null>;

export type PlaceSummaryRow = Omit<PlaceSummary, 'scores'> & ScoreColumns;

export function toScores({ food, vibe, value }: ScoreColumns): Scores | null {
  return food === null || vibe === null || value === null
    ? null
    : { food, vibe, value };
}

export function toPlaceSummary(row: PlaceSummaryRow): PlaceSummary {
  return {
    id: row.id,
    name: row.name,
    address: row.address,
    locality: row.locality,
    latitude: row.latitude,
    longitude: row.longitude,
    visitCount: row.visitCount,
    lastVisitDate: row.lastVisitDate,
    scores: toScores(row),
  };
}

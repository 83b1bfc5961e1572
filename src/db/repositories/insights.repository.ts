import { range } from 'es-toolkit/math';
import { getYearBounds } from '../../domain/dates';
import {
  findTopCompanion,
  type CompanionGroup,
  type YearContent,
  type YearInsights,
} from '../../domain/insights';
import type { PlaceSummary } from '../../domain/types';
import { queryRow, type Database, type Session } from '../database';
import {
  createYearFilter,
  PLACE_SUMMARY_COLUMNS,
  selectPlaceStatistics,
  selectVisitScores,
  toPlaceSummary,
  toScores,
  type PlaceSummaryRow,
  type ScoreColumns,
  type VisitFilter,
} from '../scoreQueries';
import { listRankedDishes } from './dish.repository';

const TOP_DISH_COUNT = 10;
const MONTH_NUMBERS = range(1, 13);

interface TotalsRow extends ScoreColumns {
  visitCount: number;
  dishCount: number;
}

async function readTotals(session: Session, filter: VisitFilter) {
  const row = await queryRow<TotalsRow>(
    session,
    `SELECT COUNT(*) AS visitCount, IFNULL(SUM(dishCount), 0) AS dishCount,
       AVG(food) AS food, AVG(vibe) AS vibe, AVG(value) AS value
     FROM (${selectVisitScores(filter.condition)})`,
    filter.parameters,
  );
  const { visitCount, dishCount } = row;
  return { visitCount, dishCount, scores: toScores(row) };
}

function countPlaces(session: Session, year: number) {
  const filter = createYearFilter(year);
  const [firstDate] = getYearBounds(year);
  return queryRow<{ placeCount: number; newPlaceCount: number }>(
    session,
    `SELECT COUNT(*) AS placeCount, IFNULL(SUM(NOT EXISTS (
       SELECT 1 FROM visit WHERE place_id = placeId AND date < ?
     )), 0) AS newPlaceCount
     FROM (SELECT DISTINCT place_id AS placeId FROM visit WHERE ${filter.condition})`,
    [firstDate, ...filter.parameters],
  );
}

async function countVisitsByMonth(session: Session, filter: VisitFilter) {
  const rows = await session.query<{ month: string; visitCount: number }>(
    `SELECT substr(date, 6, 2) AS month, COUNT(*) AS visitCount
     FROM visit WHERE ${filter.condition} GROUP BY month`,
    filter.parameters,
  );
  return MONTH_NUMBERS.map(
    month => rows.find(row => Number(row.month) === month)?.visitCount ?? 0,
  );
}

function listCompanionGroups(session: Session, filter: VisitFilter) {
  return session.query<CompanionGroup>(
    `SELECT companion, COUNT(*) AS visitCount
     FROM visit WHERE ${filter.condition} AND companion IS NOT NULL
     GROUP BY companion ORDER BY MAX(date || created_at) DESC, companion`,
    filter.parameters,
  );
}

async function readPlaceStatistics(session: Session, filter: VisitFilter) {
  const rows = await session.query<PlaceSummaryRow>(
    `SELECT ${PLACE_SUMMARY_COLUMNS}
     FROM (${selectPlaceStatistics(filter.condition)}) JOIN place ON place.id = placeId
     ORDER BY visitCount DESC, name_key, place.id`,
    filter.parameters,
  );
  return rows.map(toPlaceSummary);
}

/** Ties go to the place visited last. Only that place's visits are scored. */
async function findMostVisitedPlace(session: Session, filter: VisitFilter) {
  const [place] = await readPlaceStatistics(session, {
    condition: `${filter.condition} AND visit.place_id = (
      SELECT place_id FROM visit WHERE ${filter.condition} GROUP BY place_id
      ORDER BY COUNT(*) DESC, MAX(date || created_at) DESC, place_id LIMIT 1
    )`,
    parameters: [...filter.parameters, ...filter.parameters],
  });
  return place ?? null;
}

export async function getYearInsights(
  database: Database,
  year: number,
): Promise<YearInsights> {
  const filter = createYearFilter(year);
  const topDishes = await listRankedDishes(database, filter, TOP_DISH_COUNT);
  return database.runExclusive(async session => ({
    year,
    topDishes,
    ...(await readTotals(session, filter)),
    ...(await countPlaces(session, year)),
    monthlyVisitCounts: await countVisitsByMonth(session, filter),
    topCompanion: findTopCompanion(await listCompanionGroups(session, filter)),
    mostVisitedPlace: await findMostVisitedPlace(session, filter),
  }));
}

/** Returns the places visited in `year` with that year's figures, most visited first. */
function listYearPlaces(
  database: Database,
  year: number,
): Promise<PlaceSummary[]> {
  return database.runExclusive(session =>
    readPlaceStatistics(session, createYearFilter(year)),
  );
}

export async function getYearContent(
  database: Database,
  year: number,
): Promise<YearContent> {
  return {
    insights: await getYearInsights(database, year),
    places: await listYearPlaces(database, year),
  };
}

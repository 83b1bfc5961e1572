import { keyBy } from 'es-toolkit/array';
import {
  deduplicateMatches,
  findAddressMatch,
  findVisitMatch,
  isWordVisible,
  splitSearchWords,
  type PlaceListItem,
  type PlaceListOptions,
  type PlaceSort,
  type SearchMatch,
} from '../../domain/search';
import type { PlaceSummary } from '../../domain/types';
import type { Database, Session } from '../database';
import type { Page } from '../page';
import { createPlaceholders } from '../statements';
import { LAST_VISIT_KEY, readPlaceSummaries } from './place.repository';
import { readVisits } from './visit.repository';

const VISIT_COUNT_KEY =
  '(SELECT COUNT(*) FROM visit WHERE place_id = place.id)';

/** Three times the place's overall score, rounded so that float error breaks no tie. */
const SCORE_KEY = `(
  SELECT round(AVG((SELECT AVG(food + vibe + value) FROM dish WHERE visit_id = visit.id)), 9)
  FROM visit WHERE place_id = place.id)`;

const ORDER_CLAUSES: Record<PlaceSort, string> = {
  recent: `${LAST_VISIT_KEY} DESC, name_key, id`,
  topRated: `${SCORE_KEY} DESC, name_key, id`,
  mostVisited: `${VISIT_COUNT_KEY} DESC, name_key, id`,
  name: 'name_key, id',
};

/** Conditions on the `place` table, with their bound parameters. */
interface PlaceFilter {
  conditions: string[];
  parameters: string[];
}

function createSearchFilter(
  searchWords: string[],
  searchScope: PlaceListOptions['searchScope'],
): PlaceFilter {
  // A longer word usually excludes more places, so it is tested first.
  const words = [...searchWords].sort(
    (first, second) => second.length - first.length,
  );
  if (searchScope === 'place') {
    return {
      conditions: words.map(() => 'instr(search_key, ?)'),
      parameters: words,
    };
  }
  // EXISTS stops at a place's first matching visit, and AND at its first missing word.
  return {
    conditions: words.map(
      () => `(instr(search_key, ?) OR EXISTS (
        SELECT 1 FROM visit WHERE place_id = place.id AND instr(visit.search_key, ?)))`,
    ),
    parameters: words.flatMap(word => [word, word]),
  };
}

/** Narrows the places to a superset of the `placeCount` last visited, so that only those are sorted. */
async function createRecentFilter(
  session: Session,
  placeCount: number,
): Promise<PlaceFilter> {
  const [oldestLastVisit] = await session.query<{ date: string }>(
    `SELECT date FROM visit AS last_visit WHERE rowid = (
       SELECT rowid FROM visit WHERE place_id = last_visit.place_id
       ORDER BY date DESC LIMIT 1
     ) ORDER BY date DESC LIMIT 1 OFFSET ?`,
    [placeCount - 1],
  );
  return oldestLastVisit
    ? {
        conditions: ['id IN (SELECT place_id FROM visit WHERE date >= ?)'],
        parameters: [oldestLastVisit.date],
      }
    : { conditions: [], parameters: [] };
}

/** Returns, by place id, the match for `word` in each place's address or latest matching visit. */
async function readMatches(
  session: Session,
  places: PlaceSummary[],
  word: string,
): Promise<Map<string, SearchMatch | null>> {
  const visits = await readVisits(
    session,
    `WHERE visit.rowid IN (
       SELECT (
         SELECT rowid FROM visit WHERE place_id = place.id AND instr(visit.search_key, ?)
         ORDER BY date DESC, created_at DESC LIMIT 1
       ) FROM place WHERE id IN (${createPlaceholders(places.length)}))`,
    [word, ...places.map(place => place.id)],
  );
  const visitsByPlaceId = keyBy(visits, visit => visit.placeId);
  return new Map(
    places.map(place => {
      const visit = visitsByPlaceId[place.id];
      const visitMatch = visit ? findVisitMatch(visit, word) : null;
      return [place.id, findAddressMatch(place, word) ?? visitMatch];
    }),
  );
}

async function addMatches(
  session: Session,
  places: PlaceSummary[],
  words: string[],
): Promise<PlaceListItem[]> {
  const items = places.map((place): PlaceListItem => ({
    ...place,
    matches: [],
  }));
  for (const word of words) {
    const unexplainedItems = items.filter(item => !isWordVisible(item, word));
    if (unexplainedItems.length === 0) {
      continue;
    }
    const matches = await readMatches(session, unexplainedItems, word);
    for (const item of unexplainedItems) {
      const match = matches.get(item.id);
      if (match) {
        item.matches = deduplicateMatches([...item.matches, match]);
      }
    }
  }
  return items;
}

/** Selects the page's ids first, so that only those places are scored. */
export function listPlaces(
  database: Database,
  { sort, searchText, searchScope }: PlaceListOptions,
  { limit, offset }: Page,
): Promise<PlaceListItem[]> {
  const words = splitSearchWords(searchText);
  const isFirstRecentPage = sort === 'recent' && offset === 0;
  return database.runExclusive(async session => {
    const { conditions, parameters } =
      isFirstRecentPage && words.length === 0
        ? await createRecentFilter(session, limit)
        : createSearchFilter(words, searchScope);
    const rows = await session.query<{ id: string }>(
      `SELECT id FROM place WHERE ${conditions.join(' AND ') || '1'}
       ORDER BY ${ORDER_CLAUSES[sort]} LIMIT ? OFFSET ?`,
      [...parameters, limit, offset],
    );
    const places = await readPlaceSummaries(
      session,
      rows.map(row => row.id),
    );
    return addMatches(session, places, words);
  });
}

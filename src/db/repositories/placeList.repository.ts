import { keyBy } from 'es-toolkit/array';
import {
  findAddressMatch,
  findVisitMatch,
  isWordVisible,
  keepFirstMatchPerField,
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

function createSearchFilter(
  words: string[],
  searchScope: PlaceListOptions['searchScope'],
) {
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
  const matchesByWord: Map<string, SearchMatch | null>[] = [];
  for (const word of words) {
    const unexplainedPlaces = places.filter(
      place => !isWordVisible(place, word),
    );
    matchesByWord.push(await readMatches(session, unexplainedPlaces, word));
  }
  return places.map(place => ({
    ...place,
    matches: keepFirstMatchPerField(
      matchesByWord.flatMap(matches => matches.get(place.id) ?? []),
    ),
  }));
}

/** Selects the page's ids first, so that only those places are scored. */
export function listPlaces(
  database: Database,
  { sort, searchText, searchScope }: PlaceListOptions,
  { limit, offset }: Page,
): Promise<PlaceListItem[]> {
  const words = splitSearchWords(searchText);
  const { conditions, parameters } = createSearchFilter(words, searchScope);
  return database.runExclusive(async session => {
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

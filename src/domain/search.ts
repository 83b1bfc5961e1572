import { uniq, uniqBy } from 'es-toolkit/array';
import { formatPlaceArea } from './places';
import { normalizeText } from './text';
import type { PlaceInput, PlaceSummary, VisitWithDishes } from './types';

export type PlaceSort = 'recent' | 'topRated' | 'mostVisited' | 'name';

export interface PlaceListOptions {
  sort: PlaceSort;
  searchText: string;
  /** `place` searches name, locality and address; `log` adds dishes, companions and notes. */
  searchScope: 'place' | 'log';
}

export interface SearchMatch {
  field: 'address' | 'dish' | 'companion' | 'notes';
  text: string;
  /** The latest visit that matched. An address has none. */
  visitId?: string;
}

export interface PlaceListItem extends PlaceSummary {
  /** Why the place matched, for the words that its name and area do not show. */
  matches: SearchMatch[];
}

/** Spaces, and punctuation that users type inconsistently: "St. John", "Bar–Tabac". */
const WORD_SEPARATOR = /[ ,.、。"“”«»\p{Pd}]/u;
const PHRASE_BOUNDARY = /(?<=[\s、。，])/;
const EXCERPT_LEADING_WORD_COUNT = 2;

export function splitSearchWords(searchText: string): string[] {
  return uniq(normalizeText(searchText).split(WORD_SEPARATOR).filter(Boolean));
}

function containsWord(text: string | null, word: string): text is string {
  return text !== null && normalizeText(text).includes(word);
}

/** Returns true if a list row already shows `word`, in its name, area or matches. */
export function isWordVisible(item: PlaceListItem, word: string): boolean {
  return [
    item.name,
    formatPlaceArea(item),
    ...item.matches.map(match => match.text),
  ].some(text => containsWord(text, word));
}

/** Returns `notes` on one line, starting shortly before `word`. */
function createExcerpt(notes: string, word: string): string {
  const phrases = notes.split(PHRASE_BOUNDARY);
  const matchIndex = phrases.findIndex(phrase => containsWord(phrase, word));
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  const excerpt = phrases.slice(startIndex).join('').replace(/\s+/g, ' ');
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}

export function findAddressMatch(
  place: PlaceInput,
  word: string,
): SearchMatch | null {
  return containsWord(place.address, word)
    ? { field: 'address', text: place.address }
    : null;
}

export function findVisitMatch(
  visit: VisitWithDishes,
  word: string,
): SearchMatch | null {
  const dish = visit.dishes.find(({ name }) => containsWord(name, word));
  if (dish) {
    return { field: 'dish', text: dish.name, visitId: visit.id };
  }
  if (containsWord(visit.companion, word)) {
    return { field: 'companion', text: visit.companion, visitId: visit.id };
  }
  if (containsWord(visit.notes, word)) {
    return {
      field: 'notes',
      text: createExcerpt(visit.notes, word),
      visitId: visit.id,
    };
  }
  return null;
}

/** Several words often match the same text or the same notes, which a row shows once. */
export function deduplicateMatches(matches: SearchMatch[]): SearchMatch[] {
  return uniqBy(matches, match =>
    match.field === 'notes' ? match.field : match.text,
  );
}

import { splitCompanions } from './companions';
import { formatCount, formatInteger, normalizeText } from './text';
import type { PlaceSummary, RankedDish, Scores } from './types';

export interface Companion {
  name: string;
  visitCount: number;
}

/** The visits that share one `companion` text, which may name several people. */
export interface CompanionGroup {
  companion: string;
  visitCount: number;
}

export interface YearInsights {
  year: number;
  visitCount: number;
  placeCount: number;
  /** Places whose first visit in the log falls in `year`. */
  newPlaceCount: number;
  dishCount: number;
  scores: Scores | null;
  /** Twelve counts, January first. */
  monthlyVisitCounts: number[];
  /** Best first. */
  topDishes: RankedDish[];
  topCompanion: Companion | null;
  /** Its count and scores cover `year` only. */
  mostVisitedPlace: PlaceSummary | null;
}

/** What the year document prints. */
export interface YearContent {
  insights: YearInsights;
  /** Every place visited in the year, with that year's figures, most visited first. */
  places: PlaceSummary[];
}

/**
 * Returns the person named in the most visits. `groups` are ordered most recent
 * first, so the latest companion wins a tie and the latest spelling is shown.
 */
export function findTopCompanion(groups: CompanionGroup[]): Companion | null {
  const companionsByKey = new Map<string, Companion>();
  for (const group of groups) {
    for (const name of splitCompanions(group.companion)) {
      const key = normalizeText(name);
      const companion = companionsByKey.get(key) ?? { name, visitCount: 0 };
      companion.visitCount += group.visitCount;
      companionsByKey.set(key, companion);
    }
  }
  const [topCompanion] = [...companionsByKey.values()].sort(
    (first, second) => second.visitCount - first.visitCount,
  );
  return topCompanion ?? null;
}

/** A count and its noun, which are set in different type sizes. */
export interface Figure {
  value: string;
  label: string;
}

function createFigure(count: number, singular: string, plural: string): Figure {
  return {
    value: formatInteger(count),
    label: count === 1 ? singular : plural,
  };
}

export function formatYearFigures(insights: YearInsights) {
  return {
    visits: createFigure(insights.visitCount, 'visit', 'visits'),
    places: createFigure(insights.placeCount, 'place', 'places'),
    newPlaces: createFigure(insights.newPlaceCount, 'new place', 'new places'),
    dishes: createFigure(insights.dishCount, 'dish', 'dishes'),
  };
}

/** Returns the dish's place, with its serving count if it was eaten more than once. */
export function formatDishCaption({
  placeName,
  servingCount,
}: RankedDish): string {
  // Unicode isolates keep a right-to-left name from reordering the count.
  return servingCount === 1
    ? placeName
    : `\u2068${placeName}\u2069 · ${formatCount(servingCount, 'time')}`;
}

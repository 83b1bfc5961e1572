import { splitCompanions } from './companions';
import { normalizeText } from './text';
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

/** Maximum lengths, in Unicode code points. */
export const TEXT_LIMITS = {
  placeName: 80,
  address: 200,
  locality: 80,
  companion: 80,
  notes: 4000,
  dishName: 80,
  searchText: 100,
} as const;

export const MAX_DISHES_PER_VISIT = 100;
export const MIN_SCORE = 0;
export const MAX_SCORE = 10;
export const DEFAULT_SCORE = 5;
export const FREE_VISIT_LIMIT = 3;
export const DUPLICATE_RADIUS_METERS = 50;

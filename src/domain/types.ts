/** A `YYYY-MM-DD` date with no time of day and no time zone. */
export type CalendarDate = string;

/** A UTC instant in the format of `Date.prototype.toISOString`. */
export type Timestamp = string;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface MapRegion extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

export type ScoreName = 'food' | 'vibe' | 'value';

export type Scores = Record<ScoreName, number>;

interface StoredRecord {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** `latitude` and `longitude` are both null or both set. */
export interface PlaceInput {
  name: string;
  address: string | null;
  locality: string | null;
  latitude: number | null;
  longitude: number | null;
}

export interface Place extends PlaceInput, StoredRecord {}

export interface Visit extends StoredRecord {
  placeId: string;
  date: CalendarDate;
  companion: string | null;
  notes: string | null;
}

export interface DishInput extends Scores {
  id: string;
  name: string;
}

export interface Dish extends DishInput {
  visitId: string;
  position: number;
}

export interface VisitInput extends Pick<
  Visit,
  'date' | 'companion' | 'notes'
> {
  dishes: DishInput[];
}

export interface Log {
  places: Place[];
  visits: Visit[];
  dishes: Dish[];
}

/**
 * The place of a visit that is not saved yet. `pin` is applied to an existing
 * place only if that place has no coordinates.
 */
export type VisitPlace =
  | { kind: 'existing'; placeId: string; pin?: Coordinates }
  | { kind: 'new'; place: PlaceInput };

/** `scores` is null when none of the counted visits has a dish. */
export interface PlaceSummary extends PlaceInput {
  id: string;
  visitCount: number;
  lastVisitDate: CalendarDate | null;
  scores: Scores | null;
}

/** All servings of one normalised dish name at one place. */
export interface RankedDish {
  name: string;
  placeId: string;
  placeName: string;
  servingCount: number;
  scores: Scores;
  latestScores: Scores;
  latestVisitId: string;
}

export interface VisitWithDishes extends Visit {
  placeName: string;
  dishes: DishInput[];
}

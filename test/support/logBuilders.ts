import { sortBy } from 'es-toolkit/array';
import { v5 as createNameUuid } from 'uuid';
import type { Dish, Log, Place, Visit } from '../../src/domain/types';

export interface VisitOutline extends Partial<Omit<Visit, 'placeId'>> {
  dishes?: Partial<Omit<Dish, 'visitId'>>[];
}

export interface PlaceOutline extends Partial<Place> {
  visits?: VisitOutline[];
}

let idCount = 0;
let previousTime = Date.UTC(2024, 0, 1);

/** The sequence of ids is the same in every run, so that a failure reproduces. */
function createUuid(): string {
  idCount += 1;
  return createNameUuid(String(idCount), createNameUuid.URL);
}

/** Each record is one second newer than the previous one, so that ties have a known order. */
function createRecordFields() {
  previousTime += 1000;
  const timestamp = new Date(previousTime).toISOString();
  return { id: createUuid(), createdAt: timestamp, updatedAt: timestamp };
}

export function createPlace(overrides: Partial<Place> = {}): Place {
  return {
    ...createRecordFields(),
    name: 'Corner Bistro',
    address: null,
    locality: null,
    latitude: null,
    longitude: null,
    ...overrides,
  };
}

export function createVisit(overrides: Partial<Visit> = {}): Visit {
  return {
    ...createRecordFields(),
    placeId: createUuid(),
    date: '2024-06-15',
    companion: null,
    notes: null,
    ...overrides,
  };
}

export function createDish(overrides: Partial<Dish> = {}): Dish {
  return {
    id: createUuid(),
    visitId: createUuid(),
    name: 'Soup',
    food: 5,
    vibe: 5,
    value: 5,
    position: 0,
    ...overrides,
  };
}

/**
 * Flattens places with nested visits and dishes, keeping their order:
 * `createLog([{ name: 'Lina', visits: [{ dishes: [{ food: 9 }] }] }])`.
 */
export function createLog(outlines: PlaceOutline[]): Log {
  const log: Log = { places: [], visits: [], dishes: [] };
  for (const { visits = [], ...placeFields } of outlines) {
    const place = createPlace(placeFields);
    log.places.push(place);
    for (const { dishes = [], ...visitFields } of visits) {
      const visit = createVisit({ ...visitFields, placeId: place.id });
      log.visits.push(visit);
      log.dishes.push(
        ...dishes.map((dish, position) =>
          createDish({ position, ...dish, visitId: visit.id }),
        ),
      );
    }
  }
  return log;
}

/** Orders each list by id, so that two logs can be compared. */
export function sortLog({ places, visits, dishes }: Log): Log {
  return {
    places: sortBy(places, ['id']),
    visits: sortBy(visits, ['id']),
    dishes: sortBy(dishes, ['id']),
  };
}

import { normalizeText } from '../domain/text';
import type { Dish, DishInput, Place, Visit } from '../domain/types';
import type { SqlRow } from '../services/database.service';

export const PLACE_COLUMNS = `
  place.id AS id, place.name AS name, address, locality, latitude, longitude,
  place.created_at AS createdAt, place.updated_at AS updatedAt`;

export const VISIT_COLUMNS = `
  visit.id AS id, place_id AS placeId, date, companion, notes,
  visit.created_at AS createdAt, visit.updated_at AS updatedAt`;

export const DISH_COLUMNS = `
  dish.id AS id, visit_id AS visitId, dish.name AS name, food, vibe, value, position`;

function createSearchKey(texts: (string | null)[]): string {
  return normalizeText(texts.filter(Boolean).join(' '));
}

export function toPlaceRow(place: Place): SqlRow {
  return {
    id: place.id,
    name: place.name,
    address: place.address,
    locality: place.locality,
    latitude: place.latitude,
    longitude: place.longitude,
    created_at: place.createdAt,
    updated_at: place.updatedAt,
    name_key: normalizeText(place.name),
    search_key: createSearchKey([place.name, place.locality, place.address]),
  };
}

/** The search key includes the names of `dishes`, so that search reads one table. */
export function toVisitRow(visit: Visit, dishes: DishInput[]): SqlRow {
  return {
    id: visit.id,
    place_id: visit.placeId,
    date: visit.date,
    companion: visit.companion,
    notes: visit.notes,
    created_at: visit.createdAt,
    updated_at: visit.updatedAt,
    search_key: createSearchKey([
      ...dishes.map(dish => dish.name),
      visit.companion,
      visit.notes,
    ]),
  };
}

export function toDishRow(dish: Dish): SqlRow {
  return {
    id: dish.id,
    visit_id: dish.visitId,
    name: dish.name,
    food: dish.food,
    vibe: dish.vibe,
    value: dish.value,
    position: dish.position,
    name_key: normalizeText(dish.name),
  };
}

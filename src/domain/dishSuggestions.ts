import { uniqBy } from 'es-toolkit/array';
import { normalizeText } from './text';
import type { DishInput, RankedDish } from './types';

export const MAX_DISH_SUGGESTION_COUNT = 6;
const MAX_ORDER_AGAIN_COUNT = 12;

/** Returns the first distinct `candidateNames` that contain, but do not equal, `typedName`. */
export function suggestDishNames(
  typedName: string,
  candidateNames: string[],
): string[] {
  const typedKey = normalizeText(typedName);
  const matchingNames = candidateNames.filter(name => {
    const key = normalizeText(name);
    return key !== typedKey && key.includes(typedKey);
  });
  return uniqBy(matchingNames, normalizeText).slice(
    0,
    MAX_DISH_SUGGESTION_COUNT,
  );
}

/** Returns the most often eaten `placeDishes` that `formDishes` does not hold yet. */
export function listOrderAgainDishes(
  placeDishes: RankedDish[],
  formDishes: DishInput[],
): RankedDish[] {
  const formKeys = new Set(formDishes.map(dish => normalizeText(dish.name)));
  return placeDishes
    .filter(dish => !formKeys.has(normalizeText(dish.name)))
    .sort((first, second) => second.servingCount - first.servingCount)
    .slice(0, MAX_ORDER_AGAIN_COUNT);
}

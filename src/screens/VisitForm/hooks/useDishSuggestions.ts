import { listDishNames } from '../../../db/repositories/dish.repository';
import {
  MAX_DISH_SUGGESTION_COUNT,
  suggestDishNames,
} from '../../../domain/dishSuggestions';
import type { RankedDish } from '../../../domain/types';
import { useLogQuery } from '../../../hooks/useLogQuery';

export function useDishSuggestions(
  typedName: string,
  placeDishes: RankedDish[],
): string[] {
  const { data: loggedNames = [] } = useLogQuery(
    ['dishNames', typedName],
    database => listDishNames(database, typedName, MAX_DISH_SUGGESTION_COUNT),
    { keepsPreviousData: true },
  );
  return suggestDishNames(typedName, [
    ...placeDishes.map(dish => dish.name),
    ...loggedNames,
  ]);
}

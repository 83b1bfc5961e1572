import { sumBy } from 'es-toolkit/math';
import type { Dish, Log, Visit } from '../../src/domain/types';

// The score formulas in exact integer arithmetic, independent of the code under test.

type ScoreSelector = (dish: Dish) => number;

/** Returns the dishes of each of `visits`. */
export function listVisitDishes(log: Log, visits: Visit[]): Dish[][] {
  return visits.map(visit =>
    log.dishes.filter(dish => dish.visitId === visit.id),
  );
}

/** Formats the mean of the visits' means, divided by `divisor` and rounded half up. */
function formatMean(
  visitDishes: Dish[][],
  selectScore: ScoreSelector,
  divisor = 1,
): string {
  const scoredVisits = visitDishes.filter(dishes => dishes.length > 0);
  if (scoredVisits.length === 0) {
    return '—';
  }
  const dishCounts = new Set(scoredVisits.map(dishes => dishes.length));
  const commonMultiple = [...dishCounts].reduce(
    (first, second) => first * second,
  );
  const numerator = sumBy(
    scoredVisits,
    dishes => sumBy(dishes, selectScore) * (commonMultiple / dishes.length),
  );
  const denominator = commonMultiple * scoredVisits.length * divisor;
  const tenths = Math.floor((20 * numerator + denominator) / (2 * denominator));
  return `${Math.floor(tenths / 10)}.${tenths % 10}`;
}

export function formatExpectedOverall(visitDishes: Dish[][]): string {
  return formatMean(visitDishes, dish => dish.food + dish.vibe + dish.value, 3);
}

/** Returns the label of the score ring for visits with `visitDishes`. */
export function describeExpectedScores(visitDishes: Dish[][]): string {
  if (visitDishes.flat().length === 0) {
    return 'No scores';
  }
  const food = formatMean(visitDishes, dish => dish.food);
  const vibe = formatMean(visitDishes, dish => dish.vibe);
  const value = formatMean(visitDishes, dish => dish.value);
  return `Overall ${formatExpectedOverall(visitDishes)}: food ${food}, vibe ${vibe}, value ${value}`;
}

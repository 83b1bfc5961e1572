import { v4 as createId } from 'uuid';
import * as v from 'valibot';
import {
  DEFAULT_SCORE,
  MAX_DISHES_PER_VISIT,
} from '../constants/limits.constants';
import { getToday } from './dates';
import { dishEntries, visitEntries } from './schemas';
import { SCORE_NAMES } from './scores';
import { cleanText } from './text';
import type {
  CalendarDate,
  DishInput,
  Scores,
  VisitInput,
  VisitPlace,
} from './types';

export interface VisitFormValues extends VisitInput {
  companion: string;
  notes: string;
}

/** Stored as JSON, so a change to its shape needs a migration. */
export interface VisitDraft {
  place: VisitPlace;
  values: VisitFormValues;
}

const DEFAULT_SCORES: Scores = {
  food: DEFAULT_SCORE,
  vibe: DEFAULT_SCORE,
  value: DEFAULT_SCORE,
};

export function createDishInput(name = '', scores = DEFAULT_SCORES): DishInput {
  return { id: createId(), name, ...scores };
}

export function createVisitFormValues(): VisitFormValues {
  return { date: getToday(), companion: '', notes: '', dishes: [] };
}

export function toVisitFormValues(visit: VisitInput): VisitFormValues {
  return {
    date: visit.date,
    companion: visit.companion ?? '',
    notes: visit.notes ?? '',
    dishes: visit.dishes,
  };
}

/** An untouched row is dropped on save instead of being reported as invalid. */
export function isUntouchedDish(dish: DishInput): boolean {
  return (
    cleanText(dish.name) === '' &&
    SCORE_NAMES.every(scoreName => dish[scoreName] === DEFAULT_SCORE)
  );
}

export function omitUntouchedDishes(values: VisitFormValues): VisitFormValues {
  return {
    ...values,
    dishes: values.dishes.filter(dish => !isUntouchedDish(dish)),
  };
}

/** Parses an untouched row to null, which keeps the other rows' error paths at their index. */
const dishRowSchema = v.pipe(
  v.custom<DishInput>(() => true),
  v.transform(dish => (isUntouchedDish(dish) ? null : dish)),
  v.nullable(v.object({ id: v.string(), ...dishEntries })),
);

/**
 * `savedDate` is the stored date of the visit being edited. It passes even if it
 * is after today, which happens when the user has since crossed time zones.
 */
export function createVisitSchema(savedDate: CalendarDate | null) {
  return v.object({
    ...visitEntries,
    date: v.pipe(
      visitEntries.date,
      v.check(
        date => date === savedDate || date <= getToday(),
        "Date can't be in the future",
      ),
    ),
    dishes: v.pipe(
      v.array(dishRowSchema),
      v.transform(dishes => dishes.filter(dish => dish !== null)),
      v.maxLength(MAX_DISHES_PER_VISIT),
    ),
  });
}

import { startOfToday } from 'date-fns/startOfToday';
import { subDays } from 'date-fns/subDays';
import { uniq } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { MAX_SCORE, MIN_SCORE } from '../../src/constants/limits.constants';
import { toCalendarDate } from '../../src/domain/dates';
import type { Dish, Log, PlaceInput, Scores } from '../../src/domain/types';
import type { Random } from './random';
import { COMPANIONS, NOTES } from './visitTexts';

export interface PlaceProfile {
  place: PlaceInput;
  /** Empty for a place whose visits have no dishes. */
  menu: string[];
  typicalScores: Scores;
  /** One entry for each visit. */
  visitDaysAgo: number[];
}

const DISH_COUNTS = [0, 1, 1, 2, 2, 2, 2, 2, 3, 3, 3, 3, 3, 3, 4, 4, 4, 5];
const SCORE_OFFSETS = [-2, -1, -1, 0, 0, 0, 0, 1, 1];
const COMPANION_PROBABILITY = 0.75;
const NOTES_PROBABILITY = 0.55;

function drawScore(random: Random, typicalScore: number): number {
  const offset = random.drawItem(SCORE_OFFSETS);
  return clamp(typicalScore + offset, MIN_SCORE, MAX_SCORE);
}

function drawOptionalText(
  random: Random,
  texts: string[],
  probability: number,
): string | null {
  return random.drawFraction() < probability ? random.drawItem(texts) : null;
}

function drawDishes(
  random: Random,
  { menu, typicalScores }: PlaceProfile,
  visitId: string,
): Dish[] {
  const length = Math.min(random.drawItem(DISH_COUNTS), menu.length);
  const names = uniq(Array.from({ length }, () => random.drawItem(menu)));
  return names.map((name, position) => ({
    id: random.drawUuid(),
    visitId,
    name,
    food: drawScore(random, typicalScores.food),
    vibe: drawScore(random, typicalScores.vibe),
    value: drawScore(random, typicalScores.value),
    position,
  }));
}

/** Expands `profiles` into records, drawing each visit's dishes, companion and notes. */
export function assembleLog(random: Random, profiles: PlaceProfile[]): Log {
  const log: Log = { places: [], visits: [], dishes: [] };
  const today = startOfToday();

  // Timestamps are at midnight, so that a visit entered today is the newest.
  function createRecordFields(daysAgo: number) {
    const timestamp = subDays(today, daysAgo).toISOString();
    return {
      id: random.drawUuid(),
      createdAt: timestamp,
      updatedAt: timestamp,
    };
  }

  for (const profile of profiles) {
    const place = {
      ...createRecordFields(Math.max(0, ...profile.visitDaysAgo)),
      ...profile.place,
    };
    log.places.push(place);
    for (const daysAgo of profile.visitDaysAgo) {
      const visit = {
        ...createRecordFields(daysAgo),
        placeId: place.id,
        date: toCalendarDate(subDays(today, daysAgo)),
        companion: drawOptionalText(random, COMPANIONS, COMPANION_PROBABILITY),
        notes: drawOptionalText(random, NOTES, NOTES_PROBABILITY),
      };
      log.visits.push(visit);
      log.dishes.push(...drawDishes(random, profile, visit.id));
    }
  }
  return log;
}

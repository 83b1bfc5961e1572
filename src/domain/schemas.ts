import * as v from 'valibot';
import {
  MAX_SCORE,
  MIN_SCORE,
  TEXT_LIMITS,
} from '../constants/limits.constants';
import { isCalendarDate } from './dates';
import { cleanText, formatInteger } from './text';

const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string('Must be text'),
    v.transform(cleanText),
    v.maxCodePoints(
      maxLength,
      `Use ${formatInteger(maxLength)} characters or fewer`,
    ),
  );
}

function createRequiredTextSchema(maxLength: number, missingMessage: string) {
  return v.pipe(
    createTextSchema(maxLength),
    v.regex(VISIBLE_CHARACTER, missingMessage),
  );
}

/** Parses absent, null and blank text to null. */
function createOptionalTextSchema(maxLength: number) {
  return v.pipe(
    v.nullish(createTextSchema(maxLength), ''),
    v.transform(text => text || null),
  );
}

function createDegreesSchema(maxDegrees: number) {
  const message = `Must be a number from -${maxDegrees} to ${maxDegrees}`;
  return v.nullish(
    v.pipe(
      v.number(message),
      v.minValue(-maxDegrees, message),
      v.maxValue(maxDegrees, message),
    ),
    null,
  );
}

const SCORE_MESSAGE = `Must be a whole number from ${MIN_SCORE} to ${MAX_SCORE}`;
const DATE_MESSAGE = 'Must be a date written as YYYY-MM-DD';

const scoreSchema = v.pipe(
  v.number(SCORE_MESSAGE),
  v.integer(SCORE_MESSAGE),
  v.minValue(MIN_SCORE, SCORE_MESSAGE),
  v.maxValue(MAX_SCORE, SCORE_MESSAGE),
);

// Forms and backup files build their object schemas from these entries.

export const placeEntries = {
  name: createRequiredTextSchema(TEXT_LIMITS.placeName, 'Enter a name'),
  address: createOptionalTextSchema(TEXT_LIMITS.address),
  locality: createOptionalTextSchema(TEXT_LIMITS.locality),
  latitude: createDegreesSchema(90),
  longitude: createDegreesSchema(180),
};

export const visitEntries = {
  date: v.pipe(v.string(DATE_MESSAGE), v.check(isCalendarDate, DATE_MESSAGE)),
  companion: createOptionalTextSchema(TEXT_LIMITS.companion),
  notes: createOptionalTextSchema(TEXT_LIMITS.notes),
};

export const dishEntries = {
  name: createRequiredTextSchema(TEXT_LIMITS.dishName, 'Enter a dish name'),
  food: scoreSchema,
  vibe: scoreSchema,
  value: scoreSchema,
};

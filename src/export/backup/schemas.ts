import { mapValues } from 'es-toolkit/object';
import * as v from 'valibot';
import { isCalendarDate } from '../../domain/dates';
import { dishEntries, placeEntries, visitEntries } from '../../domain/schemas';
import { BACKUP_FORMAT } from './format';

const ID_MESSAGE = 'Must be a UUID';
const TIMESTAMP_MESSAGE = 'Must be a time written as 2027-01-10T09:00:00Z';
const POSITION_MESSAGE = 'Must be a whole number, 0 or more';
const VERSION_MESSAGE = 'Must be a whole number, 1 or more';

/** The ECMAScript date-time format, with a mandatory offset. */
const TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Rewrites the other common ISO 8601 spellings: a space for the T, and +0100. */
function normalizeTimestampSeparators(text: string): string {
  return text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

function isTimestamp(text: string): boolean {
  if (!TIMESTAMP_PATTERN.test(text) || !isCalendarDate(text.slice(0, 10))) {
    return false;
  }
  // An invalid Date has a NaN year. Outside this range `toISOString` adds a sign.
  const year = new Date(text).getUTCFullYear();
  return year >= 0 && year <= 9999;
}

/** JSON can hold half a surrogate pair, which the database's UTF-8 cannot. */
function replaceLoneSurrogates<Fields extends object>(record: Fields): Fields {
  return mapValues(record, (value: unknown) =>
    typeof value === 'string'
      ? value.replace(SURROGATES, units =>
          units.length === 2 ? units : '\uFFFD',
        )
      : value,
  ) as Fields;
}

/** Valibot reports both a missing key and a non-object with the object's message. */
function describeObjectIssue(issue: v.ObjectIssue): string {
  return issue.expected === 'Object' ? 'Must be a JSON object' : 'Is missing';
}

const idSchema = v.pipe(
  v.string(ID_MESSAGE),
  v.uuid(ID_MESSAGE),
  v.toLowerCase(),
);

/** Parses to `toISOString` format, because timestamps are compared as text. */
const timestampSchema = v.pipe(
  v.string(TIMESTAMP_MESSAGE),
  v.transform(normalizeTimestampSeparators),
  v.check(isTimestamp, TIMESTAMP_MESSAGE),
  v.transform(text => new Date(text).toISOString()),
);

const recordListSchema = v.array(v.unknown(), 'Must be a list');

export const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });

export const versionSchema = v.object(
  {
    version: v.pipe(
      v.number(VERSION_MESSAGE),
      v.integer(VERSION_MESSAGE),
      v.minValue(1, VERSION_MESSAGE),
    ),
  },
  describeObjectIssue,
);

/** Leaves the records unchecked, so that they can be validated in batches. */
export const contentSchema = v.object(
  {
    exportedAt: timestampSchema,
    places: recordListSchema,
    visits: recordListSchema,
    dishes: recordListSchema,
  },
  describeObjectIssue,
);

export const placeSchema = v.pipe(
  v.object(
    {
      id: idSchema,
      ...placeEntries,
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    },
    describeObjectIssue,
  ),
  v.check(
    place => (place.latitude === null) === (place.longitude === null),
    'Needs both a latitude and a longitude, or neither',
  ),
  v.transform(replaceLoneSurrogates),
);

export const visitSchema = v.pipe(
  v.object(
    {
      id: idSchema,
      placeId: idSchema,
      ...visitEntries,
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    },
    describeObjectIssue,
  ),
  v.transform(replaceLoneSurrogates),
);

export const dishSchema = v.pipe(
  v.object(
    {
      id: idSchema,
      visitId: idSchema,
      ...dishEntries,
      position: v.pipe(
        v.number(POSITION_MESSAGE),
        v.safeInteger(POSITION_MESSAGE),
        v.minValue(0, POSITION_MESSAGE),
      ),
    },
    describeObjectIssue,
  ),
  v.transform(replaceLoneSurrogates),
);

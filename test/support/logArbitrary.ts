import fc from 'fast-check';
import {
  MAX_SCORE,
  MIN_SCORE,
  TEXT_LIMITS,
} from '../../src/constants/limits.constants';
import { cleanText } from '../../src/domain/text';
import type { Log } from '../../src/domain/types';
import { createLog } from './logBuilders';

/** Few enough that generated names repeat, in spellings that share a key. */
const COMMON_TEXTS = ['Café Noël', 'cafe noel', 'Ramen', 'RAMEN', 'Sam, Priya'];

/** Text that is significant to SQL, HTML, CSV, JSON or Unicode processing. */
const SPECIAL_TEXTS = [
  "O'Brien’s; DROP TABLE place --",
  '100% _off_ \\ ?',
  '<b>Fish & "Chips"</b>',
  '=SUM(A1)',
  'one,\r\ntwo\nthree',
  'null',
  '007',
  '鮨 さいとう',
  'مطعم الشام',
  'Ταβέρνα Οδός',
  'İskender Straße',
  'Pho\u031B\u0309',
  '👩‍👩‍👧 🍜',
];

function createTextArbitrary(maxLength: number): fc.Arbitrary<string> {
  return fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...COMMON_TEXTS) },
    { weight: 3, arbitrary: fc.constantFrom(...SPECIAL_TEXTS) },
    {
      weight: 2,
      arbitrary: fc
        .string({ unit: 'binary', minLength: 1, maxLength: 20 })
        .map(cleanText)
        .filter(text => text !== ''),
    },
    { weight: 1, arbitrary: fc.constant('𩸽'.repeat(maxLength)) },
  );
}

function createOptionalTextArbitrary(maxLength: number) {
  return fc.option(createTextArbitrary(maxLength), { freq: 2 });
}

function createDegreesArbitrary(maxDegrees: number) {
  const scale = 1e7;
  return fc
    .integer({ min: -maxDegrees * scale, max: maxDegrees * scale })
    .map(scaledDegrees => scaledDegrees / scale);
}

const scoreArbitrary = fc.integer({ min: MIN_SCORE, max: MAX_SCORE });

const dateArbitrary = fc.oneof(
  fc.constantFrom('2023-12-31', '2024-01-01', '2024-02-29'),
  fc
    .date({
      min: new Date('2022-01-01'),
      max: new Date('2025-12-31'),
      noInvalidDate: true,
    })
    .map(instant => instant.toISOString().slice(0, 10)),
);

const dishArbitrary = fc.record({
  name: createTextArbitrary(TEXT_LIMITS.dishName),
  food: scoreArbitrary,
  vibe: scoreArbitrary,
  value: scoreArbitrary,
});

const visitArbitrary = fc.record({
  date: dateArbitrary,
  companion: createOptionalTextArbitrary(TEXT_LIMITS.companion),
  notes: createOptionalTextArbitrary(TEXT_LIMITS.notes),
  dishes: fc.array(dishArbitrary, { maxLength: 4 }),
});

const pinArbitrary = fc.option(
  fc.record({
    latitude: createDegreesArbitrary(90),
    longitude: createDegreesArbitrary(180),
  }),
  { freq: 3 },
);

const placeArbitrary = fc
  .record({
    name: createTextArbitrary(TEXT_LIMITS.placeName),
    address: createOptionalTextArbitrary(TEXT_LIMITS.address),
    locality: createOptionalTextArbitrary(TEXT_LIMITS.locality),
    pin: pinArbitrary,
    visits: fc.array(visitArbitrary, { maxLength: 5 }),
  })
  .map(({ pin, ...place }) => ({ ...place, ...pin }));

/**
 * Valid logs dated 2022 to 2025, including empty logs, places without visits and
 * visits without dishes.
 */
export const logArbitrary: fc.Arbitrary<Log> = fc
  .array(placeArbitrary, { maxLength: 8 })
  .map(createLog);

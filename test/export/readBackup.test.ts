import { readdirSync } from 'node:fs';
import { range } from 'es-toolkit/math';
import { set } from 'es-toolkit/compat';
import { isPlainObject } from 'es-toolkit/predicate';
import type { BackupError } from '../../src/export/backup/BackupError';
import { createBackupFile } from '../../src/export/backup/createBackupFile';
import { describeProblem } from '../../src/export/backup/describeProblem';
import {
  BACKUP_VERSION,
  MAX_BACKUP_BYTE_COUNT,
} from '../../src/export/backup/format';
import { readBackup } from '../../src/export/backup/readBackup';
import type { PickedFile } from '../../src/services/file.service';
import {
  BACKUP_FIXTURE_DIRECTORY,
  createPickedFile,
  readBackupFixture,
  readFixtureLog,
} from '../support/backupFiles';
import { createDish } from '../support/logBuilders';

const FIXTURE_TEXT = readBackupFixture();
const FIXTURE_LOG = readFixtureLog();
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Returns the fixture with the value at `path` replaced. Undefined removes the key. */
function editFixture(path: string, value: unknown): PickedFile {
  return createPickedFile(
    JSON.stringify(set(JSON.parse(FIXTURE_TEXT), path, value)),
  );
}

function getRefusal(file: PickedFile) {
  return readBackup(file).then(
    () => null,
    (error: BackupError) => describeProblem(error.problem),
  );
}

function reverseKeys(_key: string, value: unknown) {
  return isPlainObject(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

function createDishes(dishCount: number) {
  return range(dishCount).map(position =>
    createDish({ visitId: FIXTURE_LOG.visits[0]?.id, position }),
  );
}

describe('a valid backup', () => {
  test('every format version has a fixture', () => {
    expect(readdirSync(BACKUP_FIXTURE_DIRECTORY)).toEqual(
      range(1, BACKUP_VERSION + 1).map(version => `version-${version}.json`),
    );
  });

  test('the version 1 fixture opens whole', async () => {
    expect(await readBackup(createPickedFile(FIXTURE_TEXT))).toEqual({
      exportedAt: '2027-01-10T09:00:00.000Z',
      log: FIXTURE_LOG,
    });
  });

  test.each([
    ['no indentation', JSON.stringify(JSON.parse(FIXTURE_TEXT))],
    ['tab indentation', JSON.stringify(JSON.parse(FIXTURE_TEXT), null, '\t')],
    ['CRLF line endings', FIXTURE_TEXT.replace(/\n/g, '\r\n')],
    ['a byte order mark', `\uFEFF${FIXTURE_TEXT}`],
    ['reversed keys', JSON.stringify(JSON.parse(FIXTURE_TEXT), reverseKeys)],
    ['absent optional fields', FIXTURE_TEXT.replace(/"\w+": null,/g, '')],
    ['unknown keys', FIXTURE_TEXT.replace(/\{/g, '{"colour": "red",')],
    [
      'upper-case ids',
      FIXTURE_TEXT.replace(/"[0-9a-f-]{36}"/g, id => id.toUpperCase()),
    ],
  ])('reads the same when saved with %s', async (_variation, text) => {
    const { log } = await readBackup(createPickedFile(text));

    expect(log).toEqual(FIXTURE_LOG);
  });

  test.each([
    '2026-03-05T19:30:00Z',
    '2026-03-05 19:30:00.000000Z',
    '2026-03-06T01:00:00+05:30',
    '2026-03-05T14:30-0500',
  ])('converts the timestamp %s to UTC with milliseconds', async timestamp => {
    const { log } = await readBackup(
      editFixture('visits.0.updatedAt', timestamp),
    );

    expect(log.visits[0]?.updatedAt).toBe('2026-03-05T19:30:00.000Z');
  });

  test('accepts a visit date after today', async () => {
    const { log } = await readBackup(
      editFixture('visits.0.date', '2999-01-01'),
    );

    expect(log.visits[0]?.date).toBe('2999-01-01');
  });

  test('accepts a visit with 100 dishes', async () => {
    const { log } = await readBackup(editFixture('dishes', createDishes(100)));

    expect(log.dishes).toHaveLength(100);
  });

  test('replaces lone surrogates and keeps pairs', async () => {
    const { log } = await readBackup(
      editFixture('visits.0.notes', 'a\uD83Cb🍜\uDF5C'),
    );

    expect(log.visits[0]?.notes).toBe('a\uFFFDb🍜\uFFFD');
  });
});

describe('a refused file', () => {
  test('names the encoding of a backup that was saved as Windows-1252', async () => {
    const text = Buffer.from(FIXTURE_TEXT, 'latin1').toString('utf8');

    expect((await getRefusal(createPickedFile(text)))?.message).toContain(
      'UTF-8',
    );
  });

  test.each([
    ['empty', '', 'This file is empty'],
    [
      'truncated',
      FIXTURE_TEXT.slice(0, -40),
      'This file is incomplete or damaged',
    ],
    [
      'truncated before its format key',
      FIXTURE_TEXT.slice(0, 8),
      'This file is incomplete or damaged',
    ],
    [
      'inside a code fence',
      `\`\`\`json\n${FIXTURE_TEXT}\`\`\``,
      'This file is incomplete or damaged',
    ],
    ['a spreadsheet', 'Date,Place\r\n', 'This isn’t a Platenote backup'],
    ['other JSON', '{"version": 1}', 'This isn’t a Platenote backup'],
    ['JSON null', 'null', 'This isn’t a Platenote backup'],
    [
      'from a newer version',
      '{"format": "platenote-backup", "version": 2}',
      'This backup is from a newer version',
    ],
  ])('names the cause when it is %s', async (_cause, text, expectedTitle) => {
    const refusal = await getRefusal(createPickedFile(text));

    expect(refusal?.title).toBe(expectedTitle);
  });

  test('is not read when it exceeds 100 MB', async () => {
    const readText = jest.fn();

    const refusal = await getRefusal({
      name: 'film.mp4',
      byteCount: MAX_BACKUP_BYTE_COUNT + 1,
      readText,
    });

    expect(refusal?.message).toMatch('100 MB');
    expect(readText).not.toHaveBeenCalled();
  });

  test('names the cause when reading fails', async () => {
    const refusal = await getRefusal({
      ...createPickedFile(FIXTURE_TEXT),
      readText: () => Promise.reject(new Error('Invalid UTF-8')),
    });

    expect(refusal?.title).toBe('This file couldn’t be read');
  });

  test.each([
    ['version', '1', 'Backup, “version”: Must be a whole number'],
    ['dishes', undefined, 'Backup, “dishes”: Is missing'],
    ['visits', {}, 'Backup, “visits”: Must be a list'],
    ['places.1', null, 'Place 2: Must be a JSON object'],
    ['places.0.id', '__proto__', '(Café Lumière), “id”: Must be a UUID'],
    ['places.0.name', '  ', 'Place 1, “name”: Enter a name'],
    ['places.0.name', 'é'.repeat(81), `(${'é'.repeat(40)}…), “name”: Use 80`],
    ['places.0.latitude', 91, '“latitude”: Must be a number from -90 to 90'],
    ['places.2.longitude', null, 'Place 3 (Rosa’s): Needs both a latitude'],
    ['visits.1.date', '2026-02-31', 'Visit 2 (2026-02-31), “date”: Must be'],
    ['visits.0.updatedAt', '2026-02-31T09:00Z', '“updatedAt”: Must be a time'],
    ['visits.0.updatedAt', '2026-03-05T25:00Z', '“updatedAt”: Must be a time'],
    ['visits.0.createdAt', '2026-03-05T09:00', '“createdAt”: Must be a time'],
    [
      'visits.2.id',
      FIXTURE_LOG.visits[0]?.id,
      'Visit 3 (2026-10-12), “id”: Is also used by an earlier visit',
    ],
    [
      'visits.1.placeId',
      UNKNOWN_ID,
      'Visit 2 (2026-12-31), “placeId”: Refers to a place that isn’t in the backup',
    ],
    ['dishes.1.food', 11, 'Dish 2 (Tarte Tatin), “food”: Must be a whole'],
    ['dishes.1.position', -1, 'Dish 2 (Tarte Tatin), “position”: Must be'],
    [
      'dishes.1.visitId',
      UNKNOWN_ID,
      'Dish 2 (Tarte Tatin), “visitId”: Refers to a visit that isn’t in the backup',
    ],
  ])('names the record when %s is %j', async (path, value, expectedText) => {
    const refusal = await getRefusal(editFixture(path, value));

    expect(refusal?.message).toContain(expectedText);
  });

  test('names the 101st dish of a visit', async () => {
    const refusal = await getRefusal(editFixture('dishes', createDishes(101)));

    expect(refusal?.message).toBe(
      'Dish 101 (Soup): Its visit has more than 100 dishes.',
    );
  });
});

describe('createBackupFile', () => {
  test('writes the replacement character so that it restores', async () => {
    const places = [{ ...FIXTURE_LOG.places[0]!, name: 'Caf\uFFFD' }];
    const { text } = createBackupFile(
      { places, visits: [], dishes: [] },
      new Date(),
    );

    expect((await readBackup(createPickedFile(text))).log.places).toEqual(
      places,
    );
  });

  test('writes the header and the records, and nothing else', () => {
    const { text } = createBackupFile(
      FIXTURE_LOG,
      new Date('2027-01-10T09:00:00.000Z'),
    );

    expect(JSON.parse(text)).toEqual(JSON.parse(FIXTURE_TEXT));
  });

  test('refuses a log whose UTF-8 size exceeds the restore limit', () => {
    // 34 million characters of 3 bytes each.
    const visits = Array(8500).fill({
      ...FIXTURE_LOG.visits[0],
      notes: '麺'.repeat(4000),
    });

    expect(() =>
      createBackupFile({ ...FIXTURE_LOG, visits }, new Date()),
    ).toThrow('tooLarge');
  });
});

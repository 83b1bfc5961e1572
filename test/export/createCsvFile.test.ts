import Papa from 'papaparse';
import type { Log } from '../../src/domain/types';
import { createCsvFile } from '../../src/export/csv/createCsvFile';
import { readFixtureLog } from '../support/backupFiles';

const EXPORTED_AT = new Date(2027, 0, 10, 12);

function exportRows(log: Log) {
  return Papa.parse<Record<string, string>>(
    createCsvFile(log, EXPORTED_AT).text,
    { header: true },
  ).data;
}

function exportNotes(notes: string) {
  const log = readFixtureLog();
  const visits = log.visits.map(visit => ({ ...visit, notes }));
  return exportRows({ ...log, visits })[0]?.Notes;
}

test('writes a row for each dish and for a visit without dishes, newest visit first', () => {
  const log = readFixtureLog();
  log.dishes.reverse();

  expect(exportRows(log).map(row => [row.Date, row.Place, row.Dish])).toEqual([
    ['2026-12-31', 'Café Lumière', ''],
    ['2026-10-12', '麺屋こがね', '味噌ラーメン'],
    ['2026-03-05', 'Café Lumière', 'Soupe à l’oignon'],
    ['2026-03-05', 'Café Lumière', 'Tarte Tatin'],
  ]);
});

test('fills every column from the dish, its visit and its place', () => {
  expect(exportRows(readFixtureLog())[3]).toEqual({
    Date: '2026-03-05',
    Place: 'Café Lumière',
    Dish: 'Tarte Tatin',
    Food: '10',
    Vibe: '7',
    Value: '0',
    Overall: '5.7',
    Companion: 'Sam & Alex',
    Notes: 'Ask for the "window" table.\nBook ahead 🥂',
    'Town or city': 'Paris',
    Address: '12 Rue des Martyrs',
    Latitude: '48.8782',
    Longitude: '2.3396',
    'Visit ID': '1f7a4d36-92b8-4c01-b6d4-2e5c9a7f1104',
  });
});

test('starts with a byte order mark and ends rows with CRLF, as Excel expects', () => {
  const { text } = createCsvFile(readFixtureLog(), EXPORTED_AT);

  expect(text).toMatch(/^\uFEFFDate,Place,.*,Visit ID\r\n2026-12-31,/);
});

test.each([
  '=1+1',
  '+44 20 7946 0000',
  '- starter\n- main',
  '@sam',
  '＝SUM(A1:A9)',
])('keeps %j as text', notes => {
  expect(exportNotes(notes)).toBe(`'${notes}`);
});

test.each(['Fish & Chips <large>', '100%, 1+1=2', 'a\r\n"b"'])(
  'writes %j unchanged',
  notes => {
    expect(exportNotes(notes)).toBe(notes);
  },
);

test('writes negative and zero coordinates as numbers', () => {
  const log = readFixtureLog();
  const places = log.places.map(place => ({
    ...place,
    latitude: 0,
    longitude: -0.1,
  }));

  const { text } = createCsvFile({ ...log, places }, EXPORTED_AT);

  expect(text).toContain(',0,-0.1,');
});

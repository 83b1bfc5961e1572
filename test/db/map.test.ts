import { range } from 'es-toolkit/math';
import {
  listPlaceLocations,
  listYearSummaries,
} from '../../src/db/repositories/map.repository';
import { createTestDatabase } from '../support/createTestDatabase';
import { createLog } from '../support/logBuilders';

const LOG = createLog([
  {
    name: 'Noodle Corner',
    visits: [
      { date: '2025-12-31', dishes: [{ food: 4, vibe: 4, value: 4 }] },
      { date: '2026-01-01', dishes: [{ food: 10, vibe: 10, value: 10 }] },
    ],
  },
  { name: 'Salt Shed', visits: [{ date: '2025-06-01' }] },
  { name: 'Kiosk' },
]);

const PLACE_IDS = LOG.places.map(place => place.id);

test('locates only the places visited in a year', async () => {
  const database = await createTestDatabase({ log: LOG });

  expect(await listPlaceLocations(database, 2026)).toEqual([
    { id: PLACE_IDS[0], latitude: null, longitude: null },
  ]);
});

test('locates every place for all years, visited or not', async () => {
  const database = await createTestDatabase({ log: LOG });

  expect(await listPlaceLocations(database, null)).toHaveLength(3);
});

test('summarises a place by the visits of one year', async () => {
  const database = await createTestDatabase({ log: LOG });

  expect(
    await listYearSummaries(database, 2026, PLACE_IDS.slice(0, 1)),
  ).toMatchObject([
    { name: 'Noodle Corner', visitCount: 1, scores: { food: 10 } },
  ]);
});

test('summarises places over all years, most visited first', async () => {
  const database = await createTestDatabase({ log: LOG });

  expect(await listYearSummaries(database, null, PLACE_IDS)).toMatchObject([
    { name: 'Noodle Corner', visitCount: 2, scores: { food: 7 } },
    { name: 'Salt Shed', visitCount: 1, scores: null },
    { name: 'Kiosk', visitCount: 0, scores: null },
  ]);
});

test('summarises more places than one statement can bind', async () => {
  const log = createLog(range(1200).map(() => ({})));
  const database = await createTestDatabase({ log });
  const placeIds = log.places.map(place => place.id);

  expect(await listYearSummaries(database, 2026, placeIds)).toHaveLength(1200);
});

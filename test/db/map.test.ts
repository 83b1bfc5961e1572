import { listMapPlaces } from '../../src/db/repositories/map.repository';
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

test('lists the places of a year with the visits and scores of that year', async () => {
  const database = await createTestDatabase({ log: LOG });

  expect(await listMapPlaces(database, 2026)).toMatchObject([
    { name: 'Noodle Corner', visitCount: 1, scores: { food: 10 } },
  ]);
});

test('lists every place for all years, most visited first', async () => {
  const database = await createTestDatabase({ log: LOG });

  expect(await listMapPlaces(database, null)).toMatchObject([
    { name: 'Noodle Corner', visitCount: 2, scores: { food: 7 } },
    { name: 'Salt Shed', visitCount: 1, scores: null },
    { name: 'Kiosk', visitCount: 0, scores: null },
  ]);
});

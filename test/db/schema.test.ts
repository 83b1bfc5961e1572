import { TEXT_LIMITS } from '../../src/constants/limits.constants';
import { readLog } from '../../src/db/repositories/log.repository';
import { createTestDatabase } from '../support/createTestDatabase';
import { createLog, sortLog } from '../support/logBuilders';
import { queryRows } from '../support/queryRows';

const log = createLog([
  {
    id: 'place-1',
    latitude: 1,
    longitude: 2,
    visits: [{ id: 'visit-1', dishes: [{}, {}] }],
  },
  { id: 'place-2', visits: [{ id: 'visit-2', dishes: [{ id: 'dish-3' }] }] },
]);

test('deleting a place deletes only its visits and their dishes', async () => {
  const database = await createTestDatabase({ log });

  await queryRows(database, "DELETE FROM place WHERE id = 'place-1'");

  expect(await readLog(database)).toMatchObject({
    places: [{ id: 'place-2' }],
    visits: [{ id: 'visit-2' }],
    dishes: [{ id: 'dish-3' }],
  });
});

test('deleting a visit deletes its dishes and keeps its place', async () => {
  const database = await createTestDatabase({ log });

  await queryRows(database, "DELETE FROM visit WHERE id = 'visit-1'");

  expect(sortLog(await readLog(database))).toMatchObject({
    places: log.places,
    dishes: [{ id: 'dish-3' }],
  });
});

test.each([
  "UPDATE visit SET place_id = 'absent'",
  "UPDATE dish SET visit_id = 'absent'",
])('a foreign key rejects: %s', async sql => {
  const database = await createTestDatabase({ log });

  await expect(queryRows(database, sql)).rejects.toThrow('FOREIGN KEY');
});

test.each([
  "UPDATE place SET name = ''",
  'UPDATE place SET latitude = 90.1, longitude = 0',
  'UPDATE place SET latitude = 0, longitude = -180.1',
  'UPDATE place SET latitude = NULL',
  "UPDATE visit SET date = '5/3/2024'",
  "UPDATE dish SET name = ''",
  'UPDATE dish SET position = -1',
  ...['food', 'vibe', 'value'].flatMap(column =>
    [-1, 11, 5.5].map(score => `UPDATE dish SET ${column} = ${score}`),
  ),
  'UPDATE app_state SET visits_ever_created = -1',
  'INSERT INTO app_state (id, visits_ever_created) VALUES (2, 0)',
])('a CHECK constraint rejects: %s', async sql => {
  const database = await createTestDatabase({ log });

  await expect(queryRows(database, sql)).rejects.toThrow('CHECK constraint');
});

test.each([
  ['place', 'name', TEXT_LIMITS.placeName],
  ['place', 'address', TEXT_LIMITS.address],
  ['place', 'locality', TEXT_LIMITS.locality],
  ['visit', 'companion', TEXT_LIMITS.companion],
  ['visit', 'notes', TEXT_LIMITS.notes],
  ['dish', 'name', TEXT_LIMITS.dishName],
])('%s.%s holds at most %i code points', async (table, column, limit) => {
  const database = await createTestDatabase({ log });
  const writeText = (length: number) =>
    queryRows(database, `UPDATE ${table} SET ${column} = ?`, [
      '🍜'.repeat(length),
    ]);

  await expect(writeText(limit)).resolves.toEqual([]);
  await expect(writeText(limit + 1)).rejects.toThrow('CHECK constraint');
});

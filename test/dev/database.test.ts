import { Platform } from 'react-native';
import initSqlJs from 'sql.js';
import { createSqlJsService } from '../../dev/standIns/database';
import { createTestDatabase } from '../support/createTestDatabase';
import { queryRows } from '../support/queryRows';

test('query parameters are bound as on the platform under test', async () => {
  const database = await createTestDatabase();

  const rows = await queryRows(database, 'SELECT ? AS count, ? AS absent', [
    1,
    null,
  ]);

  expect(rows).toEqual([
    Platform.OS === 'android'
      ? { count: '1', absent: '' }
      : { count: 1, absent: null },
  ]);
});

test('exporting the file keeps foreign keys on', async () => {
  const database = await createTestDatabase();

  database.exportFile();

  expect(await queryRows(database, 'PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 1 },
  ]);
});

test('a new connection starts with foreign keys off', async () => {
  const database = await createTestDatabase();

  await database.openConnection();

  expect(await queryRows(database, 'PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 0 },
  ]);
});

test('onCommit receives committed writes, and no others', async () => {
  const onCommit = jest.fn().mockResolvedValue(undefined);
  const service = createSqlJsService(await initSqlJs(), { onCommit });
  const connection = await service.openConnection();

  for (const sql of [
    'BEGIN',
    'CREATE TABLE discarded (id)',
    'ROLLBACK',
    'BEGIN',
    'CREATE TABLE kept (id)',
    'SELECT * FROM kept',
    'COMMIT',
  ]) {
    await connection.execute(sql, []);
  }

  expect(onCommit.mock.calls).toEqual([
    [[{ sql: 'CREATE TABLE kept (id)', parameters: [] }]],
  ]);
});

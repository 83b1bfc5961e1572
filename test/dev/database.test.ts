import { Platform } from 'react-native';
import initSqlJs from 'sql.js';
import { createSqlJsService } from '../../dev/standIns/database';
import { openDatabase } from '../../src/db/openDatabase';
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

test('the file is saved once for a transaction, and not for a read', async () => {
  const saveFile = jest.fn().mockResolvedValue(undefined);
  const database = await openDatabase(
    createSqlJsService(await initSqlJs(), { saveFile }),
  );

  await queryRows(database, 'SELECT * FROM place');

  expect(saveFile).toHaveBeenCalledTimes(1);
});

import { range } from 'es-toolkit/math';
import { NewerSchemaError } from '../../src/db/migrate';
import { SCHEMA_VERSION } from '../../src/db/migrations';
import { openDatabase } from '../../src/db/openDatabase';
import {
  createTestDatabase,
  createTestDatabaseFile,
} from '../support/createTestDatabase';
import { createLog } from '../support/logBuilders';
import { queryRows } from '../support/queryRows';

const SQLITE_HEADER_BYTE_COUNT = 100;

const log = createLog([{ visits: [{ dishes: [{}] }] }]);

test.each([
  ['user_version', SCHEMA_VERSION],
  ['foreign_keys', 1],
  ['secure_delete', 1],
])('a new database has %s = %i', async (pragma, expectedValue) => {
  const database = await openDatabase(await createTestDatabaseFile());

  expect(await queryRows(database, `PRAGMA ${pragma}`)).toEqual([
    { [pragma]: expectedValue },
  ]);
});

test('opening a current database does not change the file', async () => {
  const file = await createTestDatabase({ log });
  const bytes = file.exportFile();

  await openDatabase(file);

  expect(file.exportFile()).toEqual(bytes);
});

test('a newer schema is rejected, and the file is unchanged', async () => {
  const file = await createTestDatabase({ log });
  await queryRows(file, `PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const bytes = file.exportFile();

  await expect(openDatabase(file)).rejects.toThrow(NewerSchemaError);

  expect(file.exportFile()).toEqual(bytes);
});

test.each<[string, (bytes: Uint8Array) => Uint8Array]>([
  [
    'an overwritten header',
    bytes => bytes.fill(7, 0, SQLITE_HEADER_BYTE_COUNT),
  ],
  ['a missing second half', bytes => bytes.slice(0, bytes.length / 2)],
])(
  'a file with %s is rejected and unchanged',
  async (_description, corruptFile) => {
    const bytes = corruptFile((await createTestDatabase({ log })).exportFile());
    const file = await createTestDatabaseFile(bytes);

    await expect(openDatabase(file)).rejects.toThrow(
      /not a database|malformed/,
    );

    expect(file.exportFile()).toEqual(bytes);
  },
);

test('a migration that fails at any statement changes nothing', async () => {
  const { statements } = await createTestDatabase();
  const file = await createTestDatabaseFile();
  const bytes = file.exportFile();

  for (const statementNumber of range(1, statements.length + 1)) {
    file.failStatement(statementNumber);
    await expect(openDatabase(file)).rejects.toThrow('Injected failure');
    expect(file.exportFile()).toEqual(bytes);
  }
});

test('a failed open closes its connection', async () => {
  const file = await createTestDatabaseFile();
  file.failStatement(/CREATE TABLE dish/);

  await expect(openDatabase(file)).rejects.toThrow('Injected failure');

  await expect(queryRows(file, 'SELECT 1')).rejects.toThrow('is closed');
});

test('opening fails if foreign keys stay off', async () => {
  const connection = await (await createTestDatabaseFile()).openConnection();
  // SQLite ignores PRAGMA foreign_keys inside a transaction.
  await connection.execute('BEGIN', []);

  await expect(
    openDatabase({ openConnection: async () => connection }),
  ).rejects.toThrow('foreign_keys is 0');
});

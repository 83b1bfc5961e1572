import type { Database } from '../../src/db/database';
import { SCHEMA_VERSION } from '../../src/db/migrations';
import { openDatabase } from '../../src/db/openDatabase';
import { STATEMENT_TIMEOUT_SECONDS } from '../../src/services/native/database';

const TIMEOUT_MS = STATEMENT_TIMEOUT_SECONDS * 1000;
const INCREMENT_COUNTER =
  'UPDATE app_state SET visits_ever_created = visits_ever_created + 1';

/** Loads the library again, since it keeps its connections and queue in module state. */
async function loadAdapter() {
  jest.resetModules();
  const { installNativeSqlite } = jest.requireActual<
    typeof import('./support/nativeSqlite')
  >('./support/nativeSqlite');
  const { databaseService } = jest.requireActual<
    typeof import('../../src/services/native/database')
  >('../../src/services/native/database');
  return { databaseService, faults: await installNativeSqlite() };
}

async function openConnection() {
  const { databaseService, faults } = await loadAdapter();
  return { connection: await databaseService.openConnection(), faults };
}

async function openMigratedDatabase() {
  const { databaseService } = await loadAdapter();
  return openDatabase(databaseService);
}

function readCounter(database: Database) {
  return database.runExclusive(session =>
    session.query('SELECT visits_ever_created AS count FROM app_state'),
  );
}

function startFakeTimers() {
  // The library schedules its queue with the setImmediate that it saw at import.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
}

async function advanceTimers(milliseconds: number) {
  await new Promise(setImmediate);
  await jest.advanceTimersByTimeAsync(milliseconds);
}

afterEach(() => {
  jest.useRealTimers();
});

describe('opening', () => {
  test('migrates a new database', async () => {
    const database = await openMigratedDatabase();

    const rows = await database.runExclusive(session =>
      session.query('PRAGMA user_version'),
    );

    expect(rows).toEqual([{ user_version: SCHEMA_VERSION }]);
  });

  test('rejects when the native open fails', async () => {
    const { databaseService, faults } = await loadAdapter();
    faults.isOpenFailing = true;

    await expect(databaseService.openConnection()).rejects.toThrow(
      'Could not open database',
    );
  });

  test('succeeds on a retry after a failed open', async () => {
    const { databaseService, faults } = await loadAdapter();
    faults.isOpenFailing = true;
    await openDatabase(databaseService).catch(() => undefined);
    faults.isOpenFailing = false;

    const database = await openDatabase(databaseService);

    expect(await readCounter(database)).toEqual([{ count: 0 }]);
  });

  test('opens again after closing', async () => {
    const { databaseService } = await loadAdapter();
    await (await databaseService.openConnection()).close();

    const database = await openDatabase(databaseService);

    expect(await readCounter(database)).toEqual([{ count: 0 }]);
  });
});

describe('statements', () => {
  test('bind parameters and return rows as objects', async () => {
    const { connection } = await openConnection();

    const rows = await connection.execute(
      'SELECT ? AS name, ? AS latitude, ? AS address',
      ['Rosa’s 🍜', 51.5004, null],
    );

    expect(rows).toEqual([
      { name: 'Rosa’s 🍜', latitude: 51.5004, address: null },
    ]);
  });

  test('return no rows for a write', async () => {
    const { connection } = await openConnection();

    expect(await connection.execute('CREATE TABLE t (id)', [])).toEqual([]);
  });

  test('reject with the message from SQLite', async () => {
    const { connection } = await openConnection();

    await expect(connection.execute('SELECT * FROM t', [])).rejects.toThrow(
      'no such table: t',
    );
  });
});

describe('transactions', () => {
  test('commit every statement', async () => {
    const database = await openMigratedDatabase();

    await database.runTransaction(async session => {
      await session.execute(INCREMENT_COUNTER);
      await session.execute(INCREMENT_COUNTER);
    });

    expect(await readCounter(database)).toEqual([{ count: 2 }]);
  });

  test('roll back when a later statement fails', async () => {
    const database = await openMigratedDatabase();

    const transaction = database.runTransaction(async session => {
      await session.execute(INCREMENT_COUNTER);
      await session.execute('UPDATE app_state SET visits_ever_created = -1');
    });

    await expect(transaction).rejects.toThrow('CHECK constraint failed');
    expect(await readCounter(database)).toEqual([{ count: 0 }]);
  });
});

describe('the statement timeout', () => {
  test('rejects after a batch-level native error', async () => {
    const { connection, faults } = await openConnection();
    faults.isBatchFailing = true;
    startFakeTimers();

    const outcome = connection.execute('SELECT 1', []).catch(error => error);
    await advanceTimers(TIMEOUT_MS);

    expect(await outcome).toEqual(
      new Error('SQL statement timed out after 60 s'),
    );
  });

  test('does not limit VACUUM', async () => {
    const { connection, faults } = await openConnection();
    faults.latencyMs = 10 * TIMEOUT_MS;
    startFakeTimers();

    const vacuum = connection.execute('VACUUM', []);
    await advanceTimers(faults.latencyMs);

    await expect(vacuum).resolves.toEqual([]);
  });

  test('does not limit the total duration of a transaction', async () => {
    const { connection, faults } = await openConnection();
    faults.latencyMs = TIMEOUT_MS * 0.9;
    startFakeTimers();

    for (const sql of ['BEGIN', 'CREATE TABLE t (id)', 'COMMIT']) {
      const statement = connection.execute(sql, []);
      await advanceTimers(faults.latencyMs);

      await expect(statement).resolves.toEqual([]);
    }
  });
});

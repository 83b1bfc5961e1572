import { delay } from 'es-toolkit/promise';
import { queryRow, type Session } from '../../src/db/database';
import { getLogCounts } from '../../src/db/repositories/log.repository';
import {
  createTestDatabase,
  type TestDatabase,
} from '../support/createTestDatabase';

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

function incrementCounter(session: Session) {
  return session.execute(
    'UPDATE app_state SET visits_ever_created = visits_ever_created + 1',
  );
}

async function readCounter() {
  return (await getLogCounts(database)).visitsEverCreated;
}

/** Writes, yields to other tasks, and then fails. */
function runFailingTransaction() {
  return database.runTransaction(async session => {
    await incrementCounter(session);
    await delay(5);
    throw new Error('Task failed');
  });
}

test('a transaction commits and resolves to the result of its task', async () => {
  const result = await database.runTransaction(async session => {
    await incrementCounter(session);
    return 'result';
  });

  expect(result).toBe('result');
  expect(await readCounter()).toBe(1);
});

test('a transaction rolls back when its task rejects', async () => {
  await expect(runFailingTransaction()).rejects.toThrow('Task failed');

  expect(await readCounter()).toBe(0);
});

test('a transaction rolls back when its commit fails', async () => {
  database.failStatement(/^COMMIT/);

  await expect(database.runTransaction(incrementCounter)).rejects.toThrow(
    'COMMIT',
  );

  expect(await readCounter()).toBe(0);
});

test('the original error is reported when SQLite has already rolled back', async () => {
  const transaction = database.runTransaction(session =>
    session.execute(
      'UPDATE OR ROLLBACK app_state SET visits_ever_created = -1',
    ),
  );

  await expect(transaction).rejects.toThrow('CHECK constraint failed');
});

test('a concurrent read does not see uncommitted changes', async () => {
  const [, read] = await Promise.allSettled([
    runFailingTransaction(),
    delay(1).then(readCounter),
  ]);

  expect(read).toEqual({ status: 'fulfilled', value: 0 });
});

test('a concurrent write is not rolled back with a failing transaction', async () => {
  await Promise.allSettled([
    runFailingTransaction(),
    database.runExclusive(incrementCounter),
  ]);

  expect(await readCounter()).toBe(1);
});

test('concurrent transactions run one at a time, in order', async () => {
  const previousCount = database.statements.length;

  await Promise.all(
    ['SELECT 1', 'SELECT 2'].map(sql =>
      database.runTransaction(session => session.execute(sql)),
    ),
  );

  expect(database.statements.slice(previousCount).join(', ')).toBe(
    'BEGIN, SELECT 1, COMMIT, BEGIN, SELECT 2, COMMIT',
  );
});

test('queryRow rejects when the statement returns no row', async () => {
  const query = database.runExclusive(session =>
    queryRow(session, 'SELECT id FROM place'),
  );

  await expect(query).rejects.toThrow('Expected one row');
});

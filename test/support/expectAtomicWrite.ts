import type { Database } from '../../src/db/database';
import { readLog } from '../../src/db/repositories/log.repository';
import type { Log } from '../../src/domain/types';
import { createTestDatabase } from './createTestDatabase';

async function readContent(database: Database) {
  return {
    log: await readLog(database),
    appState: await database.runExclusive(session =>
      session.query('SELECT * FROM app_state'),
    ),
  };
}

/** Fails each statement of `write` in turn, and expects a rejection and unchanged content. */
export async function expectAtomicWrite(
  log: Log,
  write: (database: Database) => Promise<unknown>,
): Promise<void> {
  const reference = await createTestDatabase({ log });
  const initialContent = await readContent(reference);
  const previousCount = reference.statements.length;
  await write(reference);
  const statementCount = reference.statements.length - previousCount;
  expect(await readContent(reference)).not.toEqual(initialContent);

  const database = await createTestDatabase({ log });
  for (
    let statementNumber = 1;
    statementNumber <= statementCount;
    statementNumber += 1
  ) {
    database.failStatement(statementNumber);
    await expect(write(database)).rejects.toThrow('Injected failure');
    expect(await readContent(database)).toEqual(initialContent);
  }
}

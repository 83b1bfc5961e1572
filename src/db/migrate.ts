import { queryRow, type Database } from './database';
import { MIGRATIONS, SCHEMA_VERSION } from './migrations';

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(
      `Schema version ${storedVersion} is newer than supported version ${SCHEMA_VERSION}`,
    );
    this.name = 'NewerSchemaError';
  }
}

/** Applies all pending migrations in one transaction. */
export function migrateDatabase(database: Database): Promise<void> {
  return database.runTransaction(async session => {
    const { user_version: storedVersion } = await queryRow<{
      user_version: number;
    }>(session, 'PRAGMA user_version');
    if (storedVersion > SCHEMA_VERSION) {
      throw new NewerSchemaError(storedVersion);
    }
    if (storedVersion === SCHEMA_VERSION) {
      return;
    }
    for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
      await session.execute(statement);
    }
    await session.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}

import type { DatabaseService } from '../services/database.service';
import {
  createDatabase,
  queryRow,
  type Database,
  type Session,
} from './database';
import { migrateDatabase } from './migrate';

async function configureConnection(session: Session): Promise<void> {
  // Overwrites deleted content, so that it is not readable in the file.
  await session.execute('PRAGMA secure_delete = ON');
  await session.execute('PRAGMA foreign_keys = ON');
  const { foreign_keys: foreignKeys } = await queryRow<{
    foreign_keys: number;
  }>(session, 'PRAGMA foreign_keys');
  if (foreignKeys !== 1) {
    throw new Error(`PRAGMA foreign_keys is ${foreignKeys}, expected 1`);
  }
}

/** Opens and migrates the database. On failure it closes the connection and keeps the file. */
export async function openDatabase(
  service: DatabaseService,
): Promise<Database> {
  const connection = await service.openConnection();
  try {
    const database = createDatabase(connection);
    await database.runExclusive(configureConnection);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }
}

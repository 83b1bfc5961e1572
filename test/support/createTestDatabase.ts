import { Platform } from 'react-native';
import initSqlJs from 'sql.js';
import { EMPTY_LOG, seedDatabase } from '../../dev/datasets/seedDatabase';
import { createSqlJsService } from '../../dev/standIns/database';
import { createDatabase, type Database } from '../../src/db/database';
import { openDatabase } from '../../src/db/openDatabase';
import type { Log } from '../../src/domain/types';
import type { DatabaseService } from '../../src/services/database.service';

export interface TestDatabaseOptions {
  log?: Log;
  /** Defaults to the number of visits in `log`. */
  visitsEverCreated?: number;
  /** The initial content of the database file. */
  bytes?: Uint8Array;
}

/** A database file, and a `Database` on its most recently opened connection. */
export interface TestDatabase extends Database, DatabaseService {
  /** The SQL of every statement so far, including those that failed. */
  statements: string[];
  /** Returns a copy of the file's bytes. Throws during a transaction. */
  exportFile(): Uint8Array;
  /**
   * Makes one later statement reject without running: the next that matches a
   * pattern, or the Nth from now, counting from 1.
   */
  failStatement(selector: RegExp | number): void;
}

/** Returns a database file that is not configured or migrated yet, with this platform's binding. */
export async function createTestDatabaseFile(
  bytes?: Uint8Array,
): Promise<TestDatabase> {
  const service = createSqlJsService(await initSqlJs(), {
    bytes,
    hasAndroidBinding: Platform.OS === 'android',
  });
  const statements: string[] = [];
  let shouldFail: ((sql: string) => boolean) | undefined;
  let latestConnection = await service.openConnection();

  return {
    ...createDatabase({
      execute: (sql, parameters) => latestConnection.execute(sql, parameters),
      close: () => latestConnection.close(),
    }),
    statements,
    exportFile: service.exportFile,
    failStatement(selector) {
      const previousCount = statements.length;
      shouldFail =
        typeof selector === 'number'
          ? () => statements.length === previousCount + selector
          : sql => selector.test(sql);
    },
    async openConnection() {
      const connection = await service.openConnection();
      latestConnection = {
        close: connection.close,
        async execute(sql, parameters) {
          statements.push(sql);
          if (shouldFail?.(sql)) {
            shouldFail = undefined;
            throw new Error(`Injected failure: ${sql}`);
          }
          return connection.execute(sql, parameters);
        },
      };
      return latestConnection;
    },
  };
}

/** Returns an opened and migrated database on real SQLite. */
export async function createTestDatabase({
  log,
  visitsEverCreated,
  bytes,
}: TestDatabaseOptions = {}): Promise<TestDatabase> {
  const database = await createTestDatabaseFile(bytes);
  await openDatabase(database);
  if (log || visitsEverCreated !== undefined) {
    await seedDatabase(database, log ?? EMPTY_LOG, visitsEverCreated);
  }
  return database;
}

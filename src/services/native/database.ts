import SQLite, {
  type ResultSet,
  type SQLError,
} from 'react-native-sqlite-storage';
import type {
  DatabaseService,
  SqlConnection,
  SqlValue,
} from '../database.service';

const DATABASE_NAME = 'platenote.db';

export const STATEMENT_TIMEOUT_SECONDS = 60;

/**
 * These take time in proportion to the log, and would still take effect after
 * a timeout had reported them as failed.
 */
const UNTIMED_STATEMENT = /^(COMMIT|VACUUM)\b/;

/** The published types give these callbacks a first parameter that they do not receive. */
interface NativeDatabase {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: ResultSet) => void,
    onError: (error: SQLError) => void,
  ): void;
  close(onSuccess: () => void, onError: (error: SQLError) => void): void;
}

/**
 * After a batch-level native error the library calls neither callback. This
 * counts ticks rather than elapsed time, so that time for which the system
 * suspends the app does not expire a running statement.
 */
function limitDuration<Result>(statement: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    let tickCount = 0;
    const interval = setInterval(() => {
      tickCount += 1;
      if (tickCount === STATEMENT_TIMEOUT_SECONDS) {
        clearInterval(interval);
        reject(new Error(`SQL statement timed out after ${tickCount} s`));
      }
    }, 1000);
    statement.finally(() => clearInterval(interval)).then(resolve, reject);
  });
}

function createConnection(database: NativeDatabase): SqlConnection {
  return {
    async execute(sql, parameters) {
      const statement = new Promise<ResultSet>((resolve, reject) => {
        database.executeSql(sql, parameters, resolve, ({ message }) =>
          reject(new Error(message)),
        );
      });
      const { rows } = await (UNTIMED_STATEMENT.test(sql)
        ? statement
        : limitDuration(statement));
      return rows.raw();
    },
    close() {
      return new Promise((resolve, reject) => database.close(resolve, reject));
    },
  };
}

/** Uses callbacks, because in promise mode the library resolves a failed open. */
export const databaseService: DatabaseService = {
  openConnection() {
    return new Promise((resolve, reject) => {
      SQLite.openDatabase(
        // On iOS, the default location is excluded from backups.
        { name: DATABASE_NAME, location: 'default' },
        database =>
          resolve(createConnection(database as unknown as NativeDatabase)),
        reject,
      );
    });
  },
};

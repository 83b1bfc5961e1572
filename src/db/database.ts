import { Mutex } from 'es-toolkit/promise';
import type { SqlConnection, SqlValue } from '../services/database.service';

/** Runs statements while its owner holds the database lock. */
export interface Session {
  /** `Row` is the caller's statement of the selected columns; it is not checked. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
}

type SessionTask<Result> = (session: Session) => Promise<Result>;

export interface Database {
  /** Runs `task` with no other statement interleaved. */
  runExclusive<Result>(task: SessionTask<Result>): Promise<Result>;
  /** Commits if `task` resolves, and rolls back if it rejects. */
  runTransaction<Result>(task: SessionTask<Result>): Promise<Result>;
}

/**
 * Serialises all access to `connection`, reads included: on a single
 * connection, a concurrent statement would join an open transaction.
 */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();

  const session: Session = {
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      // Android selects its code path by the first word of the statement.
      return (await connection.execute(sql.trim(), parameters)) as Row[];
    },
    async execute(sql, parameters) {
      await session.query(sql, parameters);
    },
  };

  async function runExclusive<Result>(task: SessionTask<Result>) {
    await mutex.acquire();
    try {
      return await task(session);
    } finally {
      mutex.release();
    }
  }

  function runTransaction<Result>(task: SessionTask<Result>) {
    return runExclusive(async () => {
      await session.execute('BEGIN');
      try {
        const result = await task(session);
        await session.execute('COMMIT');
        return result;
      } catch (error) {
        // After some errors SQLite has already rolled back, and ROLLBACK fails.
        await session.execute('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  return { runExclusive, runTransaction };
}

/** Returns the first row of a statement that always produces one, such as an aggregate. */
export async function queryRow<Row>(
  session: Session,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const [row] = await session.query<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`Expected one row, received none from: ${sql}`);
  }
  return row;
}

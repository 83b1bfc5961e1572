import type { Database } from '../../src/db/database';
import type { SqlRow, SqlValue } from '../../src/services/database.service';

/** Runs one statement outside any repository. */
export function queryRows(
  database: Database,
  sql: string,
  parameters?: SqlValue[],
): Promise<SqlRow[]> {
  return database.runExclusive(session =>
    session.query<SqlRow>(sql, parameters),
  );
}

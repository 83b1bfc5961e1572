export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one statement. Resolves to its rows, or to [] for a write. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseService {
  /** Creates the database file if it is absent. Never deletes or replaces it. */
  openConnection(): Promise<SqlConnection>;
}

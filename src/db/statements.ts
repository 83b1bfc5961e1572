import { chunk } from 'es-toolkit/array';
import type { SqlRow } from '../services/database.service';
import type { Session } from './database';

/** The limit of SQLite 3.9, which Android 7 ships. */
export const MAX_PARAMETER_COUNT = 999;

export function createPlaceholders(parameterCount: number): string {
  return Array(parameterCount).fill('?').join(', ');
}

/** Inserts `rows`, which all have the same keys, in as few statements as possible. */
export async function insertRows(
  session: Session,
  table: string,
  rows: SqlRow[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const columns = Object.keys(firstRow);
  const rowPlaceholders = `(${createPlaceholders(columns.length)})`;
  const rowsPerStatement = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (const batch of chunk(rows, rowsPerStatement)) {
    await session.execute(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
      batch.flatMap(row => Object.values(row)),
    );
  }
}

/** Sets `values` on one row. INSERT OR REPLACE would cascade-delete its children. */
export function updateRow(
  session: Session,
  table: string,
  id: string,
  values: SqlRow,
): Promise<void> {
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  return session.execute(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(values), id],
  );
}

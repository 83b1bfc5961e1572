import { queryRow, type Session } from './database';

/** The columns of the single `app_state` row that hold JSON or NULL. */
type JsonColumn =
  'entitlement' | 'last_map_region' | 'last_backup' | 'visit_draft';

export async function readAppState<Value>(
  session: Session,
  column: JsonColumn,
): Promise<Value | null> {
  const { json } = await queryRow<{ json: string | null }>(
    session,
    `SELECT ${column} AS json FROM app_state`,
  );
  return json === null ? null : (JSON.parse(json) as Value);
}

export function writeAppState(
  session: Session,
  column: JsonColumn,
  value: object | null,
): Promise<void> {
  return session.execute(`UPDATE app_state SET ${column} = ?`, [
    value && JSON.stringify(value),
  ]);
}

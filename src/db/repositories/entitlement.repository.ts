import type { CachedEntitlement } from '../../domain/plans';
import { readAppState, writeAppState } from '../appState';
import type { Database } from '../database';

/** Resolves to null until the first successful check. */
export function getCachedEntitlement(
  database: Database,
): Promise<CachedEntitlement | null> {
  return database.runExclusive(session =>
    readAppState<CachedEntitlement>(session, 'entitlement'),
  );
}

export function saveCachedEntitlement(
  database: Database,
  entitlement: CachedEntitlement,
): Promise<void> {
  return database.runExclusive(session =>
    writeAppState(session, 'entitlement', entitlement),
  );
}

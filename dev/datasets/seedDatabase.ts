import type { Database } from '../../src/db/database';
import { insertLog } from '../../src/db/repositories/log.repository';
import type { Log } from '../../src/domain/types';

export const EMPTY_LOG: Log = { places: [], visits: [], dishes: [] };

/** Fills an empty database as if the user had entered `log`. */
export function seedDatabase(
  database: Database,
  log: Log,
  visitsEverCreated = log.visits.length,
): Promise<void> {
  return database.runTransaction(async session => {
    await insertLog(session, log);
    await session.execute('UPDATE app_state SET visits_ever_created = ?', [
      visitsEverCreated,
    ]);
  });
}

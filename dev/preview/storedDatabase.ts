import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { openDatabase } from '../../src/db/openDatabase';
import type { Log } from '../../src/domain/types';
import type { DatabaseService } from '../../src/services/database.service';
import { seedDatabase } from '../datasets/seedDatabase';
import { createSqlJsService } from '../standIns/database';
import { readDatabaseFile, saveDatabaseFile } from './fileStorage';

function loadSqlJs() {
  return initSqlJs({ locateFile: () => wasmUrl });
}

export async function loadStoredDatabase(): Promise<DatabaseService> {
  const [sqlJs, bytes] = await Promise.all([loadSqlJs(), readDatabaseFile()]);
  return createSqlJsService(sqlJs, { bytes, saveFile: saveDatabaseFile });
}

/** Replaces the stored database with one that holds `log`. A running app needs a reload. */
export async function installLog(
  log: Log,
  visitsEverCreated?: number,
): Promise<void> {
  const service = createSqlJsService(await loadSqlJs());
  await seedDatabase(await openDatabase(service), log, visitsEverCreated);
  await saveDatabaseFile(service.exportFile());
}

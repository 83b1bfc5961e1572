import initSqlJs, { type SqlJsStatic } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { v4 as createUuid } from 'uuid';
import { openDatabase } from '../../src/db/openDatabase';
import type { Log } from '../../src/domain/types';
import type { DatabaseService } from '../../src/services/database.service';
import { seedDatabase } from '../datasets/seedDatabase';
import { createSqlJsService, type SqlStatement } from '../standIns/database';
import {
  readStoredDatabase,
  saveJournal,
  saveSnapshot,
  type StoredDatabase,
} from './fileStorage';

const MAX_JOURNAL_LENGTH = 100;
/** Holds the id of the page whose file the stored snapshot and journal describe. */
const OWNER_STORAGE_KEY = 'platenote-preview-owner';

function loadSqlJs() {
  return initSqlJs({ locateFile: () => wasmUrl });
}

async function replayJournal(
  sqlJs: SqlJsStatic,
  { snapshot, journal }: StoredDatabase,
): Promise<Uint8Array> {
  const service = createSqlJsService(sqlJs, { bytes: snapshot });
  const connection = await service.openConnection();
  await connection.execute('PRAGMA foreign_keys = ON', []);
  for (const { sql, parameters } of journal) {
    await connection.execute(sql, parameters);
  }
  return service.exportFile();
}

/**
 * Returns a database that stores each commit in IndexedDB. A commit is usually
 * stored as statements, because the file of a large log is over 20 MB.
 */
export async function loadStoredDatabase(): Promise<DatabaseService> {
  const pageId = createUuid();
  localStorage.setItem(OWNER_STORAGE_KEY, pageId);
  const [sqlJs, stored] = await Promise.all([
    loadSqlJs(),
    readStoredDatabase(),
  ]);
  let { journal } = stored;

  function storeWrites(writes: SqlStatement[]): Promise<void> {
    journal = [...journal, ...writes];
    const needsSnapshot =
      journal.length > MAX_JOURNAL_LENGTH ||
      localStorage.getItem(OWNER_STORAGE_KEY) !== pageId ||
      // VACUUM follows a deletion whose content must not stay in storage.
      writes.some(({ sql }) => sql === 'VACUUM');
    if (!needsSnapshot) {
      return saveJournal(journal);
    }
    journal = [];
    localStorage.setItem(OWNER_STORAGE_KEY, pageId);
    return saveSnapshot(service.exportFile());
  }

  const service = createSqlJsService(sqlJs, {
    bytes: await replayJournal(sqlJs, stored),
    onCommit: storeWrites,
  });
  return service;
}

/** Replaces the stored database with one that holds `log`. A running app needs a reload. */
export async function installLog(
  log: Log,
  visitsEverCreated?: number,
): Promise<void> {
  const service = createSqlJsService(await loadSqlJs());
  await seedDatabase(await openDatabase(service), log, visitsEverCreated);
  localStorage.removeItem(OWNER_STORAGE_KEY);
  await saveSnapshot(service.exportFile());
}

import { once } from 'es-toolkit/function';
import type { SqlStatement } from '../standIns/database';

/** A snapshot of the database file, and the writes committed since. */
export interface StoredDatabase {
  snapshot?: Uint8Array;
  journal: SqlStatement[];
}

const STORAGE_NAME = 'platenote-preview';
const STORE_NAME = 'files';
const SNAPSHOT_KEY = 'database';
const JOURNAL_KEY = 'journal';

const openStorage = once(
  () =>
    new Promise<IDBDatabase>((resolve, reject) => {
      const request = indexedDB.open(STORAGE_NAME);
      request.onupgradeneeded = () =>
        request.result.createObjectStore(STORE_NAME);
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    }),
);

/** Resolves to the result of `sendRequests` once their transaction has committed. */
async function runTransaction<Result>(
  mode: IDBTransactionMode,
  sendRequests: (store: IDBObjectStore) => Result,
): Promise<Result> {
  const transaction = (await openStorage()).transaction(STORE_NAME, mode);
  const result = sendRequests(transaction.objectStore(STORE_NAME));
  // Without this call, a reload aborts a transaction that the page has not seen succeed.
  transaction.commit();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(result);
    transaction.onabort = () => reject(transaction.error);
  });
}

export async function readStoredDatabase(): Promise<StoredDatabase> {
  const { snapshot, journal } = await runTransaction('readonly', store => ({
    snapshot: store.get(SNAPSHOT_KEY),
    journal: store.get(JOURNAL_KEY),
  }));
  return { snapshot: snapshot.result, journal: journal.result ?? [] };
}

/** Also empties the journal. */
export function saveSnapshot(bytes: Uint8Array): Promise<void> {
  return runTransaction('readwrite', store => {
    store.put(bytes, SNAPSHOT_KEY);
    store.delete(JOURNAL_KEY);
  });
}

export function saveJournal(journal: SqlStatement[]): Promise<void> {
  return runTransaction('readwrite', store => {
    store.put(journal, JOURNAL_KEY);
  });
}

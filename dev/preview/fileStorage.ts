import { once } from 'es-toolkit/function';

const STORAGE_NAME = 'platenote-preview';
const STORE_NAME = 'files';
const FILE_KEY = 'database';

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

/** Resolves once the request's transaction has committed. */
async function runRequest<Result>(
  mode: IDBTransactionMode,
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const transaction = (await openStorage()).transaction(STORE_NAME, mode);
  const request = createRequest(transaction.objectStore(STORE_NAME));
  // Without this call, a reload aborts a transaction that the page has not seen succeed.
  transaction.commit();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

export function readDatabaseFile(): Promise<Uint8Array | undefined> {
  return runRequest('readonly', store => store.get(FILE_KEY));
}

export async function saveDatabaseFile(bytes: Uint8Array): Promise<void> {
  await runRequest('readwrite', store => store.put(bytes, FILE_KEY));
}

import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';
import { MAX_PARAMETER_COUNT } from '../../src/db/statements';
import type {
  DatabaseService,
  SqlRow,
  SqlValue,
} from '../../src/services/database.service';

export interface SqlJsOptions {
  /** The initial content of the database file. */
  bytes?: Uint8Array;
  /** Binds query parameters as text and null as '', as the Android library does. */
  hasAndroidBinding?: boolean;
  /** Receives the file after each committed write, which resolves only after it. */
  saveFile?: (bytes: Uint8Array) => Promise<void>;
}

export interface SqlJsService extends DatabaseService {
  /** Returns a copy of the database file. Throws during a transaction. */
  exportFile(): Uint8Array;
}

/** Android runs a statement with any other first word on its query path. */
const ANDROID_WRITE = /^\s*(INSERT|UPDATE|DELETE)\s/i;
const MODIFICATION = /^\s*(INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|VACUUM)\b/i;
const TRANSACTION_START = /^\s*BEGIN\b/i;
const TRANSACTION_END = /^\s*(COMMIT|ROLLBACK)\b/i;
const CONNECTION_SETTING = /^\s*PRAGMA (foreign_keys|secure_delete)\s*=/i;

function convertToAndroidBinding(sql: string, parameters: SqlValue[]) {
  return ANDROID_WRITE.test(sql)
    ? parameters
    : parameters.map(parameter => String(parameter ?? ''));
}

function runStatement(
  engine: SqlJsDatabase,
  sql: string,
  parameters: SqlValue[],
): SqlRow[] {
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(
      `Statement has ${parameters.length} parameters, maximum is ${MAX_PARAMETER_COUNT}`,
    );
  }
  const statement = engine.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: SqlRow[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as SqlRow);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * Returns one in-memory SQLite file. Opening a connection closes the previous
 * one and rolls back its transaction, as restarting the app does.
 */
export function createSqlJsService(
  sqlJs: SqlJsStatic,
  { bytes, hasAndroidBinding = false, saveFile }: SqlJsOptions = {},
): SqlJsService {
  // sql.js writes into a Node Buffer instead of copying it.
  const engine = new sqlJs.Database(bytes && new Uint8Array(bytes));
  let currentConnectionId = 0;
  let connectionSettings: string[] = [];
  let isInTransaction = false;
  let hasUnsavedChanges = false;

  function exportFile() {
    if (isInTransaction) {
      throw new Error('Cannot export the database file during a transaction');
    }
    // export() closes and reopens the file, which resets the connection's PRAGMAs.
    const file = engine.export();
    connectionSettings.forEach(sql => engine.run(sql));
    return file;
  }

  function resetConnection() {
    if (isInTransaction) {
      engine.run('ROLLBACK');
    }
    isInTransaction = false;
    connectionSettings = [];
    currentConnectionId += 1;
    exportFile();
  }

  async function execute(sql: string, parameters: SqlValue[]) {
    if (TRANSACTION_END.test(sql)) {
      isInTransaction = false;
    }
    const rows = runStatement(
      engine,
      sql,
      hasAndroidBinding ? convertToAndroidBinding(sql, parameters) : parameters,
    );
    isInTransaction ||= TRANSACTION_START.test(sql);
    hasUnsavedChanges ||= MODIFICATION.test(sql);
    if (CONNECTION_SETTING.test(sql)) {
      connectionSettings.push(sql);
    }
    if (saveFile && hasUnsavedChanges && !isInTransaction) {
      hasUnsavedChanges = false;
      await saveFile(exportFile());
    }
    return rows;
  }

  async function openConnection() {
    resetConnection();
    const connectionId = currentConnectionId;
    return {
      async execute(sql: string, parameters: SqlValue[]) {
        if (connectionId !== currentConnectionId) {
          throw new Error(`Connection ${connectionId} is closed: ${sql}`);
        }
        return execute(sql, parameters);
      },
      async close() {
        if (connectionId === currentConnectionId) {
          resetConnection();
        }
      },
    };
  }

  return { openConnection, exportFile };
}

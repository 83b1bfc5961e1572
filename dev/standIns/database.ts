import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';
import { MAX_PARAMETER_COUNT } from '../../src/db/statements';
import type {
  DatabaseService,
  SqlRow,
  SqlValue,
} from '../../src/services/database.service';

export interface SqlStatement {
  sql: string;
  parameters: SqlValue[];
}

export interface SqlJsOptions {
  /** The initial content of the database file. */
  bytes?: Uint8Array;
  /** Binds query parameters as text and null as '', as the Android library does. */
  hasAndroidBinding?: boolean;
  /** Receives the writes of each commit. The committing statement resolves only after it. */
  onCommit?: (writes: SqlStatement[]) => Promise<void>;
}

export interface SqlJsService extends DatabaseService {
  /** Returns a copy of the database file. Throws during a transaction. */
  exportFile(): Uint8Array;
}

/** Android runs a statement with any other first word on its query path. */
const ANDROID_WRITE = /^\s*(INSERT|UPDATE|DELETE)\s/i;
const MODIFICATION =
  /^\s*(INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|VACUUM|PRAGMA user_version\s*=)/i;
const TRANSACTION_START = /^\s*BEGIN\b/i;
const ROLLBACK = /^\s*ROLLBACK\b/i;
const TRANSACTION_END = /^\s*(COMMIT|ROLLBACK)\b/i;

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
  { bytes, hasAndroidBinding = false, onCommit }: SqlJsOptions = {},
): SqlJsService {
  // sql.js writes into a Node Buffer instead of copying it.
  let file: Uint8Array | undefined = bytes && new Uint8Array(bytes);
  let engine = new sqlJs.Database(file);
  let isInTransaction = false;
  let isModified = false;
  let uncommittedWrites: SqlStatement[] = [];

  function readFile(): Uint8Array {
    if (isInTransaction) {
      throw new Error('Cannot read the database file during a transaction');
    }
    // export() makes an SQLite backup, which is slow and fails on a corrupt file.
    if (isModified || !file) {
      file = engine.export();
      isModified = false;
    }
    return file;
  }

  /** Discards the open transaction and the connection's PRAGMAs. */
  function replaceEngine() {
    if (isInTransaction) {
      engine.run('ROLLBACK');
      isInTransaction = false;
    }
    uncommittedWrites = [];
    const previousEngine = engine;
    engine = new sqlJs.Database(readFile());
    previousEngine.close();
  }

  async function execute(sql: string, parameters: SqlValue[]) {
    if (TRANSACTION_END.test(sql)) {
      isInTransaction = false;
    }
    if (ROLLBACK.test(sql)) {
      uncommittedWrites = [];
    }
    const rows = runStatement(
      engine,
      sql,
      hasAndroidBinding ? convertToAndroidBinding(sql, parameters) : parameters,
    );
    isInTransaction ||= TRANSACTION_START.test(sql);
    if (MODIFICATION.test(sql)) {
      isModified = true;
      uncommittedWrites.push({ sql, parameters });
    }
    if (!isInTransaction && uncommittedWrites.length > 0) {
      const writes = uncommittedWrites;
      uncommittedWrites = [];
      await onCommit?.(writes);
    }
    return rows;
  }

  return {
    exportFile: () => readFile().slice(),
    async openConnection() {
      replaceEngine();
      const connectionEngine = engine;
      return {
        async execute(sql, parameters) {
          if (connectionEngine !== engine) {
            throw new Error(`The connection is closed: ${sql}`);
          }
          return execute(sql, parameters);
        },
        async close() {
          if (connectionEngine === engine) {
            replaceEngine();
          }
        },
      };
    },
  };
}

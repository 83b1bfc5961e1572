import { NativeModules } from 'react-native';
import initSqlJs from 'sql.js';
import type { SqlValue } from '../../../src/services/database.service';

type Callback = (result: unknown) => void;

interface Statement {
  sql: string;
  params: SqlValue[];
}

interface NativeSqliteFaults {
  isOpenFailing: boolean;
  isBatchFailing: boolean;
  latencyMs: number;
}

/**
 * Installs a fake of react-native-sqlite-storage's native module, backed by an
 * empty sql.js database. Returns its faults, which a test can change at any time.
 */
export async function installNativeSqlite(): Promise<NativeSqliteFaults> {
  const database = new (await initSqlJs()).Database();
  const faults = { isOpenFailing: false, isBatchFailing: false, latencyMs: 0 };

  function runStatement({ sql, params }: Statement) {
    try {
      const [result] = database.exec(sql, params);
      // Android omits `rows` when there are none.
      const rows = result?.values.map(values =>
        Object.fromEntries(
          result.columns.map((column, index) => [column, values[index]]),
        ),
      );
      return { type: 'success', result: { rows } };
    } catch (error) {
      return { type: 'error', result: { message: (error as Error).message } };
    }
  }

  function reply(callback: Callback, result: unknown) {
    setTimeout(callback, faults.latencyMs, result);
  }

  NativeModules.SQLite = {
    open(_options: unknown, onSuccess: Callback, onError: Callback) {
      reply(faults.isOpenFailing ? onError : onSuccess, 'open');
    },
    close(_options: unknown, onSuccess: Callback) {
      reply(onSuccess, 'close');
    },
    backgroundExecuteSqlBatch(
      { executes }: { executes: Statement[] },
      onSuccess: Callback,
      onError: Callback,
    ) {
      if (faults.isBatchFailing) {
        reply(onError, 'database not open');
      } else {
        reply(onSuccess, executes.map(runStatement));
      }
    },
  };
  return faults;
}

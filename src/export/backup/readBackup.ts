import * as v from 'valibot';
import type { Log, Timestamp } from '../../domain/types';
import type { PickedFile } from '../../services/file.service';
import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTE_COUNT,
  REPLACEMENT_CHARACTER,
} from './format';
import type { ProgressListener } from './progress';
import { contentSchema, formatSchema, versionSchema } from './schemas';
import { validateLog } from './validateLog';

export interface Backup {
  exportedAt: Timestamp;
  log: Log;
}

async function readJson(file: PickedFile): Promise<unknown> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError({ kind: 'tooLarge' });
  }
  const text = await file.readText().catch(() => {
    throw new BackupError({ kind: 'unreadable' });
  });
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new BackupError({ kind: 'unreadable' });
  }
  // `trim` also removes a byte order mark, which `JSON.parse` rejects.
  const json = text.trim();
  if (json === '') {
    throw new BackupError({ kind: 'empty' });
  }
  try {
    return JSON.parse(json);
  } catch {
    // An editor may have moved the format key past the point of truncation.
    const isDamaged =
      json.startsWith('{') || json.includes(`"${BACKUP_FORMAT}"`);
    throw new BackupError({ kind: isDamaged ? 'damaged' : 'otherFormat' });
  }
}

function parseFields<Output>(
  schema: v.GenericSchema<unknown, Output>,
  document: unknown,
): Output {
  const result = v.safeParse(schema, document, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new BackupError({
      kind: 'invalidContent',
      record: null,
      field: v.getDotPath(issue),
      reason: issue.message,
    });
  }
  return result.output;
}

/** Reads and validates all of `file`. Rejects with a `BackupError` if it cannot be restored. */
export async function readBackup(
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const document = await readJson(file);
  if (!v.is(formatSchema, document)) {
    throw new BackupError({ kind: 'otherFormat' });
  }
  // The version is checked first, because a newer format may have other fields.
  const { version } = parseFields(versionSchema, document);
  if (version > BACKUP_VERSION) {
    throw new BackupError({ kind: 'newerVersion', version });
  }
  const { exportedAt, ...records } = parseFields(contentSchema, document);
  return { exportedAt, log: await validateLog(records, onProgress) };
}

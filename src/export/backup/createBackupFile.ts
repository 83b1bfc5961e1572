import { toCalendarDate } from '../../domain/dates';
import type { Log } from '../../domain/types';
import type { TextFile } from '../../services/file.service';
import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTE_COUNT,
  REPLACEMENT_CHARACTER,
} from './format';

/** Throws a `BackupError` instead of returning a file that is too large to restore. */
export function createBackupFile(log: Log, exportedAt: Date): TextFile {
  const text = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: exportedAt.toISOString(),
    places: log.places,
    visits: log.visits,
    dishes: log.dishes,
  }).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
  if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError({ kind: 'tooLarge' });
  }
  return {
    name: `platenote-backup-${toCalendarDate(exportedAt)}.json`,
    mimeType: 'application/json',
    text,
  };
}

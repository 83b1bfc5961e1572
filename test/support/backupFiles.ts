import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Log } from '../../src/domain/types';
import type { PickedFile } from '../../src/services/file.service';

export const BACKUP_FIXTURE_DIRECTORY = join(__dirname, '../fixtures/backups');

export function readBackupFixture(version = 1): string {
  return readFileSync(
    join(BACKUP_FIXTURE_DIRECTORY, `version-${version}.json`),
    'utf8',
  );
}

/** Returns a new copy of the fixture's records: 3 places, 3 visits and 3 dishes. */
export function readFixtureLog(): Log {
  const { places, visits, dishes } = JSON.parse(readBackupFixture());
  return { places, visits, dishes };
}

export function createPickedFile(text: string): PickedFile {
  return {
    name: 'backup.json',
    byteCount: Buffer.byteLength(text),
    readText: () => Promise.resolve(text),
  };
}

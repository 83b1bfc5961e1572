import { range } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SCHEMA_VERSION } from '../../src/db/migrations';
import { getBackupStatus } from '../../src/db/repositories/backup.repository';
import { getDraft } from '../../src/db/repositories/draft.repository';
import { getCachedEntitlement } from '../../src/db/repositories/entitlement.repository';
import {
  getLogCounts,
  readLog,
} from '../../src/db/repositories/log.repository';
import { getLastMapRegion } from '../../src/db/repositories/map.repository';
import content from '../fixtures/databases/content.json';
import {
  createTestDatabase,
  createTestDatabaseFile,
} from '../support/createTestDatabase';
import { sortLog } from '../support/logBuilders';
import { queryRows } from '../support/queryRows';

describe.each(range(1, SCHEMA_VERSION + 1))(
  'the fixture of schema version %i',
  version => {
    const bytes = readFileSync(
      path.join(__dirname, `../fixtures/databases/version-${version}.sqlite`),
    );

    test('has that version', async () => {
      const file = await createTestDatabaseFile(bytes);

      expect(await queryRows(file, 'PRAGMA user_version')).toEqual([
        { user_version: version },
      ]);
    });

    test('opens with every record', async () => {
      const database = await createTestDatabase({ bytes });

      expect(sortLog(await readLog(database))).toEqual(sortLog(content.log));
    });

    test('opens with all of its app state', async () => {
      const database = await createTestDatabase({ bytes });

      expect({
        visitsEverCreated: (await getLogCounts(database)).visitsEverCreated,
        entitlement: await getCachedEntitlement(database),
        lastMapRegion: await getLastMapRegion(database),
        lastBackup: await getBackupStatus(database),
        draft: await getDraft(database),
      }).toMatchObject(omit(content, ['log']));
    });

    test.each([
      ['schema', 'SELECT name, sql FROM sqlite_master ORDER BY name'],
      ['place keys', 'SELECT name_key, search_key FROM place ORDER BY id'],
      ['visit keys', 'SELECT search_key FROM visit ORDER BY id'],
      ['dish keys', 'SELECT name_key FROM dish ORDER BY id'],
    ])('opens with the %s of a new database', async (_description, sql) => {
      const database = await createTestDatabase({ bytes });
      const newDatabase = await createTestDatabase({ log: content.log });

      expect(await queryRows(database, sql)).toEqual(
        await queryRows(newDatabase, sql),
      );
    });
  },
);

import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import {
  getBackupStatus,
  previewRestore,
  recordBackup,
  restoreLog,
} from '../../src/db/repositories/backup.repository';
import {
  getLogCounts,
  readLog,
} from '../../src/db/repositories/log.repository';
import type { Log } from '../../src/domain/types';
import { createBackupFile } from '../../src/export/backup/createBackupFile';
import { readBackup } from '../../src/export/backup/readBackup';
import { createPickedFile } from '../support/backupFiles';
import { createTestDatabase } from '../support/createTestDatabase';
import { expectAtomicWrite } from '../support/expectAtomicWrite';
import { logArbitrary } from '../support/logArbitrary';
import {
  createDish,
  createLog,
  createPlace,
  createVisit,
  sortLog,
  type VisitOutline,
} from '../support/logBuilders';

const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2026-01-01T00:00:00.001Z';
const PLACE = createPlace({ updatedAt: EARLIER });
const VISIT = createVisit({ placeId: PLACE.id, updatedAt: EARLIER });

/** Returns a log of `PLACE` and one version of `VISIT`. */
function createVisitVersion(changes: VisitOutline): Log {
  return createLog([{ ...PLACE, visits: [{ ...VISIT, ...changes }] }]);
}

function createLargeLog(visitCount: number): Log {
  return createLog([
    { visits: range(visitCount).map(() => ({ dishes: [{}, {}] })) },
  ]);
}

async function mergeLogs(local: Log, backup: Log): Promise<Log> {
  const database = await createTestDatabase({ log: local });
  await restoreLog(database, backup);
  return sortLog(await readLog(database));
}

/** Returns a local log, and a backup that adds, replaces and keeps its records. */
function createOverlappingLogs() {
  const keptPlace = { ...createPlace(), visits: [createVisit()] };
  const local = createLog([
    { ...PLACE, visits: [{ ...VISIT, dishes: [{}] }] },
    keptPlace,
  ]);
  const backup = createLog([
    {
      ...PLACE,
      name: 'Renamed',
      updatedAt: LATER,
      visits: [{ ...VISIT, updatedAt: LATER, dishes: [{}, {}] }],
    },
    keptPlace,
    { visits: [{ dishes: [{}] }, {}] },
  ]);
  return { local, backup };
}

test('any log round-trips through a backup file unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(logArbitrary, async log => {
      const source = await createTestDatabase({ log });
      const destination = await createTestDatabase();

      const { text } = createBackupFile(await readLog(source), new Date());
      const backup = await readBackup(createPickedFile(text));
      await restoreLog(destination, backup.log);

      expect(sortLog(await readLog(destination))).toEqual(sortLog(log));
    }),
    { seed: 7, numRuns: 40 },
  );
});

describe('merging', () => {
  test('a later visit replaces the local one with all its dishes', async () => {
    const local = createVisitVersion({ dishes: [{}, {}] });
    const backup = createVisitVersion({
      notes: 'Edited',
      updatedAt: LATER,
      dishes: [{ ...local.dishes[0], food: 9 }],
    });

    expect(await mergeLogs(local, backup)).toEqual(sortLog(backup));
  });

  test.each([
    ['an earlier', LATER],
    ['an equally recent', EARLIER],
  ])('%s visit leaves the local one as it is', async (_age, updatedAt) => {
    const local = createVisitVersion({ updatedAt, dishes: [{}] });
    const backup = createVisitVersion({ notes: 'Other', dishes: [{}, {}] });

    expect(await mergeLogs(local, backup)).toEqual(sortLog(local));
  });

  test('a later place replaces the local one and keeps its visits', async () => {
    const local = createVisitVersion({ dishes: [{}] });
    const places = [{ ...PLACE, name: 'Renamed', updatedAt: LATER }];

    expect(await mergeLogs(local, { places, visits: [], dishes: [] })).toEqual({
      ...local,
      places,
    });
  });

  test('places with one name and different ids stay separate', async () => {
    const { places } = await mergeLogs(
      createLog([{ name: 'Rosa’s' }]),
      createLog([{ name: 'Rosa’s' }]),
    );

    expect(places).toHaveLength(2);
  });

  test('a place that was merged into another does not return', async () => {
    const local = createLog([{ visits: [{ ...VISIT, updatedAt: LATER }] }]);

    expect(await mergeLogs(local, createVisitVersion({}))).toEqual(local);
  });

  test('a merged place returns if a deleted visit needs it', async () => {
    const local = createLog([{ visits: [{ ...VISIT, updatedAt: LATER }] }]);
    const backup = createLog([{ ...PLACE, visits: [VISIT, {}] }]);

    expect((await mergeLogs(local, backup)).places).toContainEqual(PLACE);
  });

  test('a dish whose id belongs to another visit is added beside it', async () => {
    const { id } = createDish();
    const local = createLog([{ visits: [{ dishes: [{ id }] }] }]);
    const backup = createVisitVersion({ dishes: [{ id, name: 'Ramen' }] });

    const { dishes } = await mergeLogs(local, backup);

    expect(dishes).toContainEqual(local.dishes[0]);
    expect(dishes).toContainEqual(
      expect.objectContaining({ name: 'Ramen', visitId: VISIT.id }),
    );
  });

  test('restoring twice changes nothing', async () => {
    const { local, backup } = createOverlappingLogs();
    const merged = await mergeLogs(local, backup);

    expect(await mergeLogs(merged, backup)).toEqual(merged);
  });

  test('the preview counts the records without writing', async () => {
    const { local, backup } = createOverlappingLogs();
    const database = await createTestDatabase({ log: local });

    expect(await previewRestore(database, backup)).toEqual({
      places: { added: 1, replaced: 1, kept: 1 },
      visits: { added: 2, replaced: 1, kept: 1 },
    });
    expect(sortLog(await readLog(database))).toEqual(sortLog(local));
  });

  test.each([
    [1, 5],
    [9, 9],
  ])(
    'a counter of %i is %i after restoring 5 visits',
    async (visitsEverCreated, expectedCount) => {
      const database = await createTestDatabase({ visitsEverCreated });

      await restoreLog(database, createLargeLog(5));

      expect((await getLogCounts(database)).visitsEverCreated).toBe(
        expectedCount,
      );
    },
  );
});

test('a restore that fails at any statement leaves the log as it was', async () => {
  const { local, backup } = createOverlappingLogs();

  await expectAtomicWrite(local, database => restoreLog(database, backup));
});

describe('a large restore', () => {
  test('reports progress after each batch', async () => {
    const fractions: number[] = [];

    await restoreLog(
      await createTestDatabase(),
      createLargeLog(1600),
      value => {
        fractions.push(value);
      },
    );

    expect(fractions.map(value => Math.round(value * 100))).toEqual([
      0, 25, 50, 75, 100,
    ]);
  });

  test('runs far fewer statements than it has visits', async () => {
    const database = await createTestDatabase();
    const setupCount = database.statements.length;

    await restoreLog(database, createLargeLog(2000));

    expect(database.statements.length - setupCount).toBeLessThan(100);
  });
});

describe('the backup status', () => {
  test('is null before the first backup', async () => {
    expect(await getBackupStatus(await createTestDatabase())).toBeNull();
  });

  test('reports a restore that added older visits', async () => {
    const database = await createTestDatabase();
    await recordBackup(database, LATER);

    await restoreLog(
      database,
      createLog([{ visits: [{ updatedAt: EARLIER }] }]),
    );

    expect(await getBackupStatus(database)).toMatchObject({
      hasRestoredSince: true,
    });
  });

  test('counts the visits changed after the last backup', async () => {
    const database = await createTestDatabase({
      log: createLog([
        { visits: [{ updatedAt: EARLIER }, { updatedAt: LATER }] },
      ]),
    });

    await recordBackup(database, EARLIER);

    expect(await getBackupStatus(database)).toEqual({
      savedAt: EARLIER,
      newerVisitCount: 1,
    });
  });
});

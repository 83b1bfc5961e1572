import { chunk, groupBy } from 'es-toolkit/array';
import { v4 as createUuid } from 'uuid';
import type { Dish, Log, Timestamp } from '../../domain/types';
import {
  hasChanges,
  planMerge,
  summarizeMerge,
  type LocalTimestamps,
  type MergePlan,
  type MergeSummary,
} from '../../export/backup/planMerge';
import {
  createProgressCounter,
  type ProgressListener,
} from '../../export/backup/progress';
import { readAppState, writeAppState } from '../appState';
import { queryRow, type Database, type Session } from '../database';
import { toPlaceRow } from '../rows';
import {
  createPlaceholders,
  MAX_PARAMETER_COUNT,
  updateRow,
} from '../statements';
import { insertLog } from './log.repository';

interface LastBackup {
  savedAt: Timestamp;
  /** Restored visits keep their own `updatedAt`, so they cannot be counted as newer. */
  hasRestoredSince?: true;
}

export interface BackupStatus extends LastBackup {
  /** Visits created or edited after `savedAt`. */
  newerVisitCount: number;
}

const RECORDS_PER_BATCH = 400;

/** Resolves to null if no backup has been saved. */
export function getBackupStatus(
  database: Database,
): Promise<BackupStatus | null> {
  return database.runExclusive(async session => {
    const lastBackup = await readAppState<LastBackup>(session, 'last_backup');
    if (!lastBackup) {
      return null;
    }
    const { newerVisitCount } = await queryRow<{ newerVisitCount: number }>(
      session,
      'SELECT COUNT(*) AS newerVisitCount FROM visit WHERE updated_at > ?',
      [lastBackup.savedAt],
    );
    return { ...lastBackup, newerVisitCount };
  });
}

export function recordBackup(
  database: Database,
  savedAt: Timestamp,
): Promise<void> {
  return database.runExclusive(session =>
    writeAppState(session, 'last_backup', { savedAt } satisfies LastBackup),
  );
}

/** Runs `statement` for the rows with the ids of `records`, in as few parts as possible. */
async function queryByIds<Row>(
  session: Session,
  statement: string,
  records: { id: string }[],
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const batch of chunk(records, MAX_PARAMETER_COUNT)) {
    const batchRows = await session.query<Row>(
      `${statement} WHERE id IN (${createPlaceholders(batch.length)})`,
      batch.map(record => record.id),
    );
    rows.push(...batchRows);
  }
  return rows;
}

async function readTimestamps(
  session: Session,
  table: 'place' | 'visit',
  records: { id: string }[],
): Promise<LocalTimestamps> {
  const rows = await queryByIds<{ id: string; updatedAt: Timestamp }>(
    session,
    `SELECT id, updated_at AS updatedAt FROM ${table}`,
    records,
  );
  return new Map(rows.map(row => [row.id, row.updatedAt]));
}

async function readMergePlan(session: Session, log: Log): Promise<MergePlan> {
  return planMerge(log, {
    places: await readTimestamps(session, 'place', log.places),
    visits: await readTimestamps(session, 'visit', log.visits),
  });
}

/** Gives a new id to each of `dishes` whose id another visit's dish has, so that both are kept. */
async function resolveDishIdConflicts(
  session: Session,
  dishes: Dish[],
): Promise<Dish[]> {
  const rows = await queryByIds<{ id: string }>(
    session,
    'SELECT id FROM dish',
    dishes,
  );
  const usedIds = new Set(rows.map(row => row.id));
  return dishes.map(dish =>
    usedIds.has(dish.id) ? { ...dish, id: createUuid() } : dish,
  );
}

async function applyMergePlan(
  session: Session,
  { places, visits }: MergePlan,
  dishes: Dish[],
  onProgress?: ProgressListener,
): Promise<void> {
  const writtenVisits = [...visits.replaced, ...visits.added];
  const addProgress = createProgressCounter(
    places.added.length +
      places.replaced.length +
      visits.replaced.length +
      writtenVisits.length,
    onProgress,
  );

  for (const batch of chunk(places.added, RECORDS_PER_BATCH)) {
    await insertLog(session, { places: batch, visits: [], dishes: [] });
    await addProgress(batch.length);
  }
  for (const batch of chunk(places.replaced, RECORDS_PER_BATCH)) {
    for (const place of batch) {
      await updateRow(session, 'place', place.id, toPlaceRow(place));
    }
    await addProgress(batch.length);
  }
  // The cascade deletes their dishes, which frees those ids before any insert.
  for (const batch of chunk(visits.replaced, RECORDS_PER_BATCH)) {
    await queryByIds(session, 'DELETE FROM visit', batch);
    await addProgress(batch.length);
  }
  const dishesByVisitId = groupBy(dishes, dish => dish.visitId);
  for (const batch of chunk(writtenVisits, RECORDS_PER_BATCH)) {
    const batchDishes = batch.flatMap(visit => dishesByVisitId[visit.id] ?? []);
    await insertLog(session, {
      places: [],
      visits: batch,
      dishes: await resolveDishIdConflicts(session, batchDishes),
    });
    await addProgress(batch.length);
  }
}

async function markBackupOutdated(session: Session): Promise<void> {
  const lastBackup = await readAppState<LastBackup>(session, 'last_backup');
  if (lastBackup) {
    await writeAppState(session, 'last_backup', {
      ...lastBackup,
      hasRestoredSince: true,
    } satisfies LastBackup);
  }
}

/** Counts what `restoreLog` would do with `log`, without writing. */
export function previewRestore(
  database: Database,
  log: Log,
): Promise<MergeSummary> {
  return database.runExclusive(async session =>
    summarizeMerge(await readMergePlan(session, log)),
  );
}

/** Merges the validated `log` into the database, in one transaction. */
export function restoreLog(
  database: Database,
  log: Log,
  onProgress?: ProgressListener,
): Promise<MergeSummary> {
  return database.runTransaction(async session => {
    const plan = await readMergePlan(session, log);
    await applyMergePlan(session, plan, log.dishes, onProgress);
    await session.execute(
      `UPDATE app_state SET visits_ever_created =
         MAX(visits_ever_created, (SELECT COUNT(*) FROM visit))`,
    );
    const summary = summarizeMerge(plan);
    if (hasChanges(summary)) {
      await markBackupOutdated(session);
    }
    return summary;
  });
}

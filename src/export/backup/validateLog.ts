import { chunk } from 'es-toolkit/array';
import { isPlainObject } from 'es-toolkit/predicate';
import * as v from 'valibot';
import { MAX_DISHES_PER_VISIT } from '../../constants/limits.constants';
import type { Log } from '../../domain/types';
import { BackupError, type RecordType } from './BackupError';
import { createProgressCounter, type ProgressListener } from './progress';
import { dishSchema, placeSchema, visitSchema } from './schemas';

const RECORDS_PER_BATCH = 2000;

function createRecordError(
  type: RecordType,
  index: number,
  record: unknown,
  field: string | null,
  reason: string,
): BackupError {
  const label: unknown = isPlainObject(record)
    ? record[type === 'visit' ? 'date' : 'name']
    : null;
  return new BackupError({
    kind: 'invalidContent',
    record: {
      type,
      index,
      label: typeof label === 'string' ? label.trim() : null,
    },
    field,
    reason,
  });
}

async function parseRecords<Output extends { id: string }>(
  type: RecordType,
  schema: v.GenericSchema<unknown, Output>,
  inputs: unknown[],
  addProgress: (recordCount: number) => Promise<void>,
): Promise<Output[]> {
  const records: Output[] = [];
  const ids = new Set<string>();
  for (const batch of chunk(inputs, RECORDS_PER_BATCH)) {
    for (const input of batch) {
      const index = records.length;
      const result = v.safeParse(schema, input, { abortEarly: true });
      if (!result.success) {
        const [issue] = result.issues;
        const field = v.getDotPath(issue);
        throw createRecordError(type, index, input, field, issue.message);
      }
      if (ids.has(result.output.id)) {
        const reason = `Is also used by an earlier ${type}`;
        throw createRecordError(type, index, input, 'id', reason);
      }
      ids.add(result.output.id);
      records.push(result.output);
    }
    await addProgress(batch.length);
  }
  return records;
}

function checkVisitReferences({ places, visits }: Log): void {
  const placeIds = new Set(places.map(place => place.id));
  visits.forEach((visit, index) => {
    if (!placeIds.has(visit.placeId)) {
      const reason = 'Refers to a place that isn’t in the backup';
      throw createRecordError('visit', index, visit, 'placeId', reason);
    }
  });
}

function checkDishReferences({ visits, dishes }: Log): void {
  const dishCounts = new Map(visits.map(visit => [visit.id, 0]));
  dishes.forEach((dish, index) => {
    const dishCount = dishCounts.get(dish.visitId);
    if (dishCount === undefined) {
      const reason = 'Refers to a visit that isn’t in the backup';
      throw createRecordError('dish', index, dish, 'visitId', reason);
    }
    if (dishCount === MAX_DISHES_PER_VISIT) {
      const reason = `Its visit has more than ${MAX_DISHES_PER_VISIT} dishes`;
      throw createRecordError('dish', index, dish, null, reason);
    }
    dishCounts.set(dish.visitId, dishCount + 1);
  });
}

/** Returns the records in their stored form. Throws a `BackupError` for the first invalid one. */
export async function validateLog(
  { places, visits, dishes }: Record<keyof Log, unknown[]>,
  onProgress?: ProgressListener,
): Promise<Log> {
  const addProgress = createProgressCounter(
    places.length + visits.length + dishes.length,
    onProgress,
  );
  const log: Log = {
    places: await parseRecords('place', placeSchema, places, addProgress),
    visits: await parseRecords('visit', visitSchema, visits, addProgress),
    dishes: await parseRecords('dish', dishSchema, dishes, addProgress),
  };
  checkVisitReferences(log);
  checkDishReferences(log);
  return log;
}

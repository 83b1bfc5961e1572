import type { Log, Place, Timestamp, Visit } from '../../domain/types';

/** The `updatedAt` of the local records, by id. */
export type LocalTimestamps = ReadonlyMap<string, Timestamp>;

/** The records of a backup, by what a restore does with them. */
export interface RecordPlan<Item> {
  added: Item[];
  replaced: Item[];
  /** Not written, because the local record is as recent or more recent. */
  kept: Item[];
}

export interface MergePlan {
  places: RecordPlan<Place>;
  visits: RecordPlan<Visit>;
}

export type MergeCounts = Record<keyof RecordPlan<unknown>, number>;

export type MergeSummary = Record<keyof MergePlan, MergeCounts>;

function planRecords<Item extends Place | Visit>(
  records: Item[],
  localTimestamps: LocalTimestamps,
): RecordPlan<Item> {
  const plan: RecordPlan<Item> = { added: [], replaced: [], kept: [] };
  for (const record of records) {
    const localUpdatedAt = localTimestamps.get(record.id);
    if (localUpdatedAt === undefined) {
      plan.added.push(record);
    } else if (record.updatedAt > localUpdatedAt) {
      plan.replaced.push(record);
    } else {
      plan.kept.push(record);
    }
  }
  return plan;
}

function collectPlaceIds(visits: Visit[]): Set<string> {
  return new Set(visits.map(visit => visit.placeId));
}

export function planMerge(
  backup: Log,
  local: Record<keyof MergePlan, LocalTimestamps>,
): MergePlan {
  const places = planRecords(backup.places, local.places);
  const visits = planRecords(backup.visits, local.visits);

  // A missing place whose visits are all kept was merged into another place
  // after the backup. Adding it would bring the duplicate back, with no visits.
  const keptPlaceIds = collectPlaceIds(visits.kept);
  const neededPlaceIds = collectPlaceIds([...visits.added, ...visits.replaced]);
  const added = places.added.filter(
    ({ id }) => neededPlaceIds.has(id) || !keptPlaceIds.has(id),
  );
  return { places: { ...places, added }, visits };
}

function countRecords(plan: RecordPlan<unknown>): MergeCounts {
  return {
    added: plan.added.length,
    replaced: plan.replaced.length,
    kept: plan.kept.length,
  };
}

export function summarizeMerge({ places, visits }: MergePlan): MergeSummary {
  return { places: countRecords(places), visits: countRecords(visits) };
}

export function hasChanges({ places, visits }: MergeSummary): boolean {
  return places.added + places.replaced + visits.added + visits.replaced > 0;
}

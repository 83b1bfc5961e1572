import type { Timestamp } from './types';

/**
 * Returns the `updatedAt` for an edit. It follows `previous` even if that came
 * from a phone with a later clock, so that a restore never undoes the edit.
 */
export function createEditTimestamp(previous: Timestamp): Timestamp {
  return new Date(Math.max(Date.now(), Date.parse(previous) + 1)).toISOString();
}

/**
 * Receives the completed fraction, from 0 to 1. The caller awaits it between
 * batches, so that a listener can yield to the event loop and let a frame paint.
 */
export type ProgressListener = (fraction: number) => Promise<void> | void;

/** Returns a function that adds `itemCount` to the completed count and notifies `onProgress`. */
export function createProgressCounter(
  totalCount: number,
  onProgress?: ProgressListener,
): (itemCount: number) => Promise<void> {
  let completedCount = 0;
  return async itemCount => {
    completedCount += itemCount;
    await onProgress?.(completedCount / totalCount);
  };
}

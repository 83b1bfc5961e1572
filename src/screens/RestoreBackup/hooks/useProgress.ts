import { delay } from 'es-toolkit/promise';
import { useState } from 'react';

/** Returns the completed fraction of a task, and the listener to pass to the task. */
export function useProgress() {
  const [fraction, setFraction] = useState(0);

  async function reportProgress(completedFraction: number) {
    setFraction(completedFraction);
    // A timer, because the task's resolved promises alone would never let a frame paint.
    await delay(0);
  }

  return { fraction, reportProgress };
}

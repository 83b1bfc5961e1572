import { useRef } from 'react';

/** Wraps `task` so that calls made while it is running, such as a double tap, are ignored. */
export function useSingleFlight<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => Promise<unknown>,
): (...taskArguments: Arguments) => Promise<void> {
  const isRunning = useRef(false);
  return async (...taskArguments) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      await task(...taskArguments);
    } finally {
      isRunning.current = false;
    }
  };
}

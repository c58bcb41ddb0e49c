import { useRef } from 'react';

/** Wraps `runTask` so that a call made while it is running, as by a double tap, does nothing. */
export function useExclusiveTask(runTask: () => Promise<void>): () => Promise<void> {
  const isRunningRef = useRef(false);

  return async () => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await runTask().finally(() => {
      isRunningRef.current = false;
    });
  };
}

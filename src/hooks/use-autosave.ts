import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { RecordTooLargeError } from '@/services/storage/record-type';
import { createTaskQueue } from '@/utils/create-task-queue';

export const AUTOSAVE_INTERVAL_MS = 5000;

export type SaveState = 'saved' | 'unsaved' | 'failed' | 'too_large';

interface Autosave {
  saveState: SaveState;
  /** Records that there is something to save. Cheap enough to call on every keystroke. */
  markChanged(): void;
  /** Saves any change now. Resolves to false if the write failed. */
  flushChanges(): Promise<boolean>;
}

/**
 * Calls `saveChanges` after a change: every 5 s, when the app leaves the foreground and on
 * unmount. `saveChanges` must read the current value when called. A failed save is retried.
 */
export function useAutosave(saveChanges: () => Promise<void>): Autosave {
  const [saveState, setSaveState] = useState<SaveState>('saved');
  const [enqueueSave] = useState(createTaskQueue);
  const hasChangesRef = useRef(false);
  const saveChangesRef = useRef(saveChanges);

  useEffect(() => {
    saveChangesRef.current = saveChanges;
  });

  const markChanged = useCallback((): void => {
    if (hasChangesRef.current) return;
    hasChangesRef.current = true;
    setSaveState('unsaved');
  }, []);

  const flushChanges = useCallback(
    (): Promise<boolean> =>
      enqueueSave(async () => {
        if (!hasChangesRef.current) return true;
        hasChangesRef.current = false;
        try {
          await saveChangesRef.current();
          setSaveState(hasChangesRef.current ? 'unsaved' : 'saved');
          return true;
        } catch (error) {
          hasChangesRef.current = true;
          setSaveState(error instanceof RecordTooLargeError ? 'too_large' : 'failed');
          return false;
        }
      }),
    [enqueueSave],
  );

  useEffect(() => {
    const timer = setInterval(flushChanges, AUTOSAVE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void flushChanges();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
      void flushChanges();
    };
  }, [flushChanges]);

  return { saveState, markChanged, flushChanges };
}

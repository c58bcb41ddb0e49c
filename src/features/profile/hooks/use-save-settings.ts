import { useCallback } from 'react';

import { useShowToast } from '@/components/ui/toast';
import type { Settings } from '@/services/storage/records/settings';
import { useSettingsStore } from '@/stores/stores-context';

/** Returns a function that applies `changes`, and says so if they could not be stored. */
export function useSaveSettings(): (changes: Partial<Settings>) => void {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const showToast = useShowToast();
  return useCallback(
    (changes) =>
      void updateSettings(changes).catch(() =>
        showToast('That setting could not be saved. This phone may be full.', 'failure'),
      ),
    [showToast, updateSettings],
  );
}

import { useEffect } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { getMonth } from '@/services/content/calendar';
import { useDeviceStore, useEntitlementStore, useStores } from '@/stores/stores-context';

/** Refreshes the pack at launch, on foreground, on reconnection, on a publish and on a tier change. */
export function useContentSync(): void {
  const { api } = useAdapters();
  const { content, device } = useStores();
  const { deleteUnlistedChunks, enforceTier, loadCalendar, refreshPack } = content.getState();
  const tier = useEntitlementStore((state) => state.tier);
  const canSync = useDeviceStore((state) => state.isOnline && state.isForeground);

  useEffect(() => {
    void deleteUnlistedChunks();
  }, [deleteUnlistedChunks]);

  useEffect(() => {
    void enforceTier();
    if (canSync) void refreshPack();
  }, [canSync, tier, enforceTier, refreshPack]);

  useEffect(() => {
    if (canSync) return api.subscribeToPackUpdates(refreshPack);
  }, [api, canSync, refreshPack]);

  useEffect(
    () =>
      device.subscribe((state, previousState) => {
        if (getMonth(state.localDate) !== getMonth(previousState.localDate)) void loadCalendar();
      }),
    [device, loadCalendar],
  );
}

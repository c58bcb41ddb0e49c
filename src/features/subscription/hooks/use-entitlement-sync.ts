import { useEffect } from 'react';

import { useDeviceStore, useEntitlementStore } from '@/stores/stores-context';

/** Checks the subscription at launch, on foreground and on reconnection. */
export function useEntitlementSync(): void {
  const refreshEntitlement = useEntitlementStore((state) => state.refreshEntitlement);
  const canSync = useDeviceStore((state) => state.isOnline && state.isForeground);

  useEffect(() => {
    if (canSync) void refreshEntitlement();
  }, [canSync, refreshEntitlement]);
}

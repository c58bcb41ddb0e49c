import { useEffect } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { getRemainingAccessMs } from '@/services/billing/entitlement-snapshot';
import { useDeviceStore, useEntitlementStore, useStores } from '@/stores/stores-context';

const BASE_RETRY_DELAY_MS = 2500;
const MAX_RETRY_DELAY_MS = 120_000;

/**
 * Checks the subscription at launch, on foreground, on reconnection, when the store reports a
 * transaction and when access is due to end. Resubmits an unrecorded purchase with backoff.
 */
export function useEntitlementSync(): void {
  const { billing } = useAdapters();
  const { applyElapsedTime, recordTransaction, refreshEntitlement } =
    useStores().entitlement.getState();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const isForeground = useDeviceStore((state) => state.isForeground);
  const snapshot = useEntitlementStore((state) => state.snapshot);
  const failureCount = useEntitlementStore((state) =>
    state.hasUnrecordedPurchase ? state.failedSubmissionCount : 0,
  );

  useEffect(() => billing.subscribeToTransactions(recordTransaction), [billing, recordTransaction]);

  useEffect(() => {
    void (isOnline && isForeground ? refreshEntitlement() : applyElapsedTime());
  }, [isOnline, isForeground, applyElapsedTime, refreshEntitlement]);

  useEffect(() => {
    const remainingMs = getRemainingAccessMs(snapshot);
    if (remainingMs === 0) return;
    const timer = setTimeout(refreshEntitlement, remainingMs);
    return () => clearTimeout(timer);
  }, [snapshot, refreshEntitlement]);

  useEffect(() => {
    if (failureCount === 0 || !isOnline || !isForeground) return;
    const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(refreshEntitlement, delayMs);
    return () => clearTimeout(timer);
  }, [failureCount, isOnline, isForeground, refreshEntitlement]);
}

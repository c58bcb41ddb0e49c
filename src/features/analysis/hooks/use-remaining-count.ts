import { getRemainingCount } from '@/stores/quota-store';
import { useDeviceStore, useEntitlementStore, useQuotaStore } from '@/stores/stores-context';

/** The free analyses left today, or null for a subscriber. */
export function useRemainingCount(): number | null {
  const localDate = useDeviceStore((state) => state.localDate);
  const remainingCount = useQuotaStore((state) => getRemainingCount(state.usage, localDate));
  return useEntitlementStore((state) => state.tier) === 'premium' ? null : remainingCount;
}

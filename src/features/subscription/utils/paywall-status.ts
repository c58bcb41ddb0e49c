import type { Tier } from '@/services/api/types';

export type PaywallStatus =
  'subscribed' | 'unrecorded' | 'offline' | 'loading' | 'unavailable' | 'ready';

export interface PaywallFlags {
  tier: Tier;
  /** A purchase or a restore is in progress. */
  isBusy: boolean;
  hasUnrecordedPurchase: boolean;
  isOnline: boolean;
  isLoadingOffers: boolean;
  offerCount: number;
}

export function getPaywallStatus(flags: PaywallFlags): PaywallStatus {
  if (flags.tier === 'premium') return 'subscribed';
  if (flags.isBusy && flags.offerCount > 0) return 'ready';
  // A user who has paid is not offered a second purchase.
  if (flags.hasUnrecordedPurchase) return 'unrecorded';
  if (!flags.isOnline) return 'offline';
  if (flags.offerCount > 0) return 'ready';
  return flags.isLoadingOffers ? 'loading' : 'unavailable';
}

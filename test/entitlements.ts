import type { Entitlement } from '@/services/api/types';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const VERIFIED_TIME_MS = new Date(2027, 0, 19, 12).getTime();

export function createEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    premium: true,
    plan: 'monthly',
    expiresAt: new Date(VERIFIED_TIME_MS + 31 * DAY_MS).toISOString(),
    willRenew: true,
    lastVerified: new Date(VERIFIED_TIME_MS).toISOString(),
    verifiableStores: ['app_store', 'google_play'],
    ...overrides,
  };
}

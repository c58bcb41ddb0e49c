import type { Entitlement, Tier } from '@/services/api/types';
import type { EntitlementSnapshot } from '@/services/storage/records/entitlement';

const OFFLINE_ALLOWANCE_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Mirrors the server's `entitlements` view. A subscription that is set to renew outlasts
 * `expiresAt`, since only the store knows whether it did renew.
 */
function getDeadlineMs({ lastVerified, expiresAt, willRenew }: Entitlement): number {
  const allowanceEndMs = Date.parse(lastVerified) + OFFLINE_ALLOWANCE_MS;
  if (willRenew || expiresAt === undefined) return allowanceEndMs;
  return Math.min(allowanceEndMs, Date.parse(expiresAt));
}

/** How long premium access lasts without another response. Zero for the free tier. */
export function getRemainingAccessMs(snapshot: EntitlementSnapshot | undefined): number {
  if (!snapshot?.entitlement.premium) return 0;
  return Math.max(0, getDeadlineMs(snapshot.entitlement) - snapshot.effectiveTimeMs);
}

export function getTier(snapshot: EntitlementSnapshot | undefined): Tier {
  return getRemainingAccessMs(snapshot) > 0 ? 'premium' : 'free';
}

/** Clock movement in either direction counts as elapsed time, so setting it back extends nothing. */
export function advanceSnapshot(
  snapshot: EntitlementSnapshot,
  clockTimeMs: number,
): EntitlementSnapshot {
  const elapsedMs = Math.abs(clockTimeMs - snapshot.clockTimeMs);
  return { ...snapshot, clockTimeMs, effectiveTimeMs: snapshot.effectiveTimeMs + elapsedMs };
}

/**
 * Records a response that arrived at `clockTimeMs`. A clock that contradicts the response is wrong,
 * and must not lock a subscriber out: time then counts from the first receipt of `lastVerified`.
 */
export function createSnapshot(
  entitlement: Entitlement,
  clockTimeMs: number,
  previousSnapshot?: EntitlementSnapshot,
): EntitlementSnapshot {
  const verifiedTimeMs = Date.parse(entitlement.lastVerified);
  if (clockTimeMs >= verifiedTimeMs && clockTimeMs < getDeadlineMs(entitlement)) {
    return { entitlement, clockTimeMs, effectiveTimeMs: clockTimeMs };
  }
  if (previousSnapshot?.entitlement.lastVerified === entitlement.lastVerified) {
    return { ...advanceSnapshot(previousSnapshot, clockTimeMs), entitlement };
  }
  return { entitlement, clockTimeMs, effectiveTimeMs: verifiedTimeMs };
}

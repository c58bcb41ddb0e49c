import { getTier } from '@/services/billing/entitlement-snapshot';
import type { EntitlementSnapshot } from '@/services/storage/records/entitlement';
import type { EntitlementState } from '@/stores/entitlement-store';
import { formatDate } from '@/utils/format-date';

import { PURCHASE_NOTICES } from './purchase-notices';

export interface SubscriptionSummary {
  title: string;
  message: string;
  action: 'subscribe' | 'manage' | 'refresh';
}

type SubscriptionFlags = Pick<
  EntitlementState,
  'snapshot' | 'hasUnrecordedPurchase' | 'isApprovalPending'
>;

function describeExpiry({ entitlement, effectiveTimeMs }: EntitlementSnapshot): string {
  const { expiresAt, willRenew } = entitlement;
  if (expiresAt === undefined || Date.parse(expiresAt) <= effectiveTimeMs) {
    return 'Waiting for the store to confirm the renewal.';
  }
  const date = formatDate(expiresAt);
  return willRenew ? `Renews on ${date}.` : `Ends on ${date}, and will not renew.`;
}

export function getSubscriptionSummary({
  snapshot,
  hasUnrecordedPurchase,
  isApprovalPending,
}: SubscriptionFlags): SubscriptionSummary {
  if (snapshot && getTier(snapshot) === 'premium') {
    const title = `Premium, ${snapshot.entitlement.plan}`;
    return { title, message: describeExpiry(snapshot), action: 'manage' };
  }
  if (hasUnrecordedPurchase) return { ...PURCHASE_NOTICES.unrecorded, action: 'refresh' };
  if (isApprovalPending) return { ...PURCHASE_NOTICES.pending, action: 'subscribe' };
  if (snapshot?.entitlement.premium) {
    const date = formatDate(snapshot.entitlement.lastVerified);
    return {
      title: 'Premium needs checking',
      message: `It was last confirmed on ${date}. Connect, and it reopens if you are still subscribed.`,
      action: 'refresh',
    };
  }
  return {
    title: 'Free',
    message: 'Three analyses of atmosphere a day, and part of the library.',
    action: 'subscribe',
  };
}

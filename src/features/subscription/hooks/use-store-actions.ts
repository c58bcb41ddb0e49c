import { useState } from 'react';

import { useShowToast } from '@/components/ui/toast';
import { useAdapters } from '@/hooks/use-adapters';
import type { PaidPlan } from '@/services/billing/billing';
import type { PurchaseResult, RestoreResult } from '@/stores/entitlement-store';
import { useStores } from '@/stores/stores-context';

type Toast = Parameters<ReturnType<typeof useShowToast>>;
type ActionName = 'purchase' | 'restore' | 'refresh' | 'manage';

const OFFLINE_TOAST: Toast = ['Needs a connection', 'failure'];
const REJECTED_TOAST: Toast = [
  'That purchase could not be verified. If you were charged, ask your store for a refund.',
  'failure',
];

/** A result without a toast changes the screen's state instead. */
const PURCHASE_TOASTS: Partial<Record<PurchaseResult, Toast>> = {
  cancelled: ['Purchase cancelled. You were not charged.', 'info'],
  failed: ['The purchase did not go through. Try again.', 'failure'],
  inactive: ['The store has not started this subscription. Try Restore in a moment.', 'failure'],
  rejected: REJECTED_TOAST,
};

const RESTORE_TOASTS: Partial<Record<RestoreResult, Toast>> = {
  inactive: ['Nothing to restore. This store account has no active subscription.', 'info'],
  failed: ['The restore did not finish. Try again.', 'failure'],
  rejected: REJECTED_TOAST,
};

export interface StoreActions {
  runningAction: ActionName | null;
  purchasePlan(plan: PaidPlan): void;
  restorePurchase(): void;
  refreshEntitlement(): void;
  manageSubscription(): void;
}

/** The store operations that a user starts, with their progress and their toasts. */
export function useStoreActions(): StoreActions {
  const { billing } = useAdapters();
  const { device, entitlement } = useStores();
  const { purchasePlan, refreshEntitlement, restorePurchase } = entitlement.getState();
  const showToast = useShowToast();
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);

  async function runAction(name: ActionName, action: () => Promise<Toast | void>): Promise<void> {
    if (runningAction) return;
    setRunningAction(name);
    const toast = device.getState().isOnline ? await action() : OFFLINE_TOAST;
    setRunningAction(null);
    if (toast) showToast(...toast);
  }

  async function confirmSubscription(): Promise<Toast | void> {
    await refreshEntitlement();
    if (entitlement.getState().tier === 'free')
      return ['Premium is still not confirmed.', 'failure'];
  }

  async function openSubscriptionSettings(): Promise<Toast | void> {
    try {
      await billing.openSubscriptionSettings();
    } catch {
      return [
        'The store would not open. Look under Subscriptions in your store account.',
        'failure',
      ];
    }
    // The App Store's sheet closes without a foreground event.
    await refreshEntitlement();
  }

  return {
    runningAction,
    purchasePlan: (plan) =>
      runAction('purchase', async () => PURCHASE_TOASTS[await purchasePlan(plan)]),
    restorePurchase: () =>
      runAction('restore', async () => RESTORE_TOASTS[await restorePurchase()]),
    refreshEntitlement: () => runAction('refresh', confirmSubscription),
    manageSubscription: () => runAction('manage', openSubscriptionSettings),
  };
}

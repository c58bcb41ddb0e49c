import { createStore, type StoreApi } from 'zustand';

import { ApiError } from '@/services/api/api-client';
import type { Entitlement, Tier } from '@/services/api/types';
import type { Offer, PaidPlan, StoreTransaction } from '@/services/billing/billing';
import { advanceSnapshot, createSnapshot, getTier } from '@/services/billing/entitlement-snapshot';
import { PurchaseOutbox } from '@/services/billing/purchase-outbox';
import { SINGLETON_ID } from '@/services/storage/record-type';
import {
  ENTITLEMENT_RECORD,
  type EntitlementSnapshot,
} from '@/services/storage/records/entitlement';
import { createTaskQueue } from '@/utils/create-task-queue';

import type { StoreDependencies } from './store-dependencies';

/**
 * `active` and `inactive`: the server recorded the transaction, which does or does not grant access.
 * `rejected`: the proof is invalid. `unrecorded`: the request failed and can be repeated.
 */
type SubmissionResult = 'active' | 'inactive' | 'rejected' | 'unrecorded';

export type PurchaseResult = SubmissionResult | 'pending' | 'cancelled' | 'failed';
export type RestoreResult = SubmissionResult | 'failed';

/** No action rejects, except `fetchOffers`. */
export interface EntitlementState {
  snapshot: EntitlementSnapshot | undefined;
  tier: Tier;
  hasUnrecordedPurchase: boolean;
  /** Not stored, because neither store reports an approval that was declined. */
  isApprovalPending: boolean;
  /** Submissions that have failed since the last one that was recorded. */
  failedSubmissionCount: number;
  loadEntitlement(): Promise<void>;
  /** Evaluates the last verified state against the clock. Needs no connection. */
  applyElapsedTime(): Promise<void>;
  /** Checks the store and the server. A failure keeps the last verified state. */
  refreshEntitlement(): Promise<void>;
  /** Resolves to no offers unless the server can verify this store's purchases. */
  fetchOffers(): Promise<Offer[]>;
  purchasePlan(plan: PaidPlan): Promise<PurchaseResult>;
  restorePurchase(): Promise<RestoreResult>;
  /** Submits `transaction`, and keeps it in the outbox until the server records or rejects it. */
  recordTransaction(transaction: StoreTransaction): Promise<SubmissionResult>;
}

export function createEntitlementStore({
  api,
  billing,
  records,
}: StoreDependencies): StoreApi<EntitlementState> {
  // One request at a time, so that an older response never replaces a newer one.
  const enqueueRequest = createTaskQueue();
  const rejectedTokens = new Set<string>();

  return createStore((set, get) => {
    const outbox = new PurchaseOutbox(records, (size) => set({ hasUnrecordedPurchase: size > 0 }));

    async function saveSnapshot(snapshot: EntitlementSnapshot): Promise<void> {
      const tier = getTier(snapshot);
      set({ snapshot, tier, isApprovalPending: get().isApprovalPending && tier === 'free' });
      try {
        await records.writeRecord(ENTITLEMENT_RECORD, SINGLETON_ID, snapshot);
      } catch {
        // The snapshot holds until the app closes. An older premium one must not return after that.
        if (tier === 'free') {
          await records.deleteRecords(ENTITLEMENT_RECORD, [SINGLETON_ID]).catch(() => undefined);
        }
      }
    }

    function applyResponse(entitlement: Entitlement): Promise<void> {
      return saveSnapshot(createSnapshot(entitlement, Date.now(), get().snapshot));
    }

    async function submitTransaction(transaction: StoreTransaction): Promise<SubmissionResult> {
      try {
        await applyResponse(await api.submitPurchase(transaction));
      } catch (error) {
        if (error instanceof ApiError && error.code === 'invalid_purchase') {
          rejectedTokens.add(transaction.purchaseToken);
          await outbox.removeTransaction(transaction);
          return 'rejected';
        }
        set({ failedSubmissionCount: get().failedSubmissionCount + 1 });
        return 'unrecorded';
      }
      // The store redelivers a transaction that could not be finished.
      await billing.finishTransaction(transaction).catch(() => undefined);
      await outbox.removeTransaction(transaction);
      set({ failedSubmissionCount: 0 });
      return get().tier === 'premium' ? 'active' : 'inactive';
    }

    async function syncWithServer(current: StoreTransaction | null): Promise<void> {
      const transactions = outbox.listTransactions();
      if (
        current &&
        !outbox.hasTransaction(current) &&
        !rejectedTokens.has(current.purchaseToken)
      ) {
        transactions.push(current);
      }
      let hasResponse = false;
      for (const transaction of transactions) {
        const result = await submitTransaction(transaction);
        hasResponse ||= result === 'active' || result === 'inactive';
        // After a reinstall, the store reports a subscription that the server has not linked yet.
        const isNewToServer = result === 'unrecorded' && !get().snapshot?.entitlement.premium;
        if (isNewToServer) await outbox.addTransaction(transaction);
      }
      if (!hasResponse) await applyResponse(await api.fetchEntitlement());
    }

    function isStoreVerifiable(): boolean {
      return get().snapshot?.entitlement.verifiableStores.includes(billing.store) ?? false;
    }

    return {
      snapshot: undefined,
      tier: 'free',
      hasUnrecordedPurchase: false,
      isApprovalPending: false,
      failedSubmissionCount: 0,

      loadEntitlement: async () => {
        const [{ value: snapshot }] = await Promise.all([
          records.readRecord(ENTITLEMENT_RECORD, SINGLETON_ID),
          outbox.loadTransactions(),
        ]);
        set({ snapshot });
        await get().applyElapsedTime();
      },

      applyElapsedTime: async () => {
        const { snapshot } = get();
        if (snapshot?.entitlement.premium)
          await saveSnapshot(advanceSnapshot(snapshot, Date.now()));
      },

      refreshEntitlement: async () => {
        const transaction = await billing.getStatus().catch(() => null);
        await enqueueRequest(() => syncWithServer(transaction)).catch(get().applyElapsedTime);
      },

      fetchOffers: async () => {
        if (!isStoreVerifiable()) await get().refreshEntitlement();
        return isStoreVerifiable() ? billing.getOffers() : [];
      },

      purchasePlan: async (plan) => {
        const outcome = await billing.purchase(plan).catch(() => ({ status: 'failed' as const }));
        if (outcome.status === 'purchased') return get().recordTransaction(outcome.transaction);
        if (outcome.status === 'pending') set({ isApprovalPending: true });
        return outcome.status;
      },

      restorePurchase: () =>
        billing.restore().then<RestoreResult, RestoreResult>(
          (transaction) => (transaction ? get().recordTransaction(transaction) : 'inactive'),
          () => 'failed',
        ),

      recordTransaction: async (transaction) => {
        await outbox.addTransaction(transaction);
        return enqueueRequest(() => submitTransaction(transaction));
      },
    };
  });
}

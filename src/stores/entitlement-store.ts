import { createStore, type StoreApi } from 'zustand';

import type { Entitlement, Tier } from '@/services/api/types';
import { SINGLETON_ID } from '@/services/storage/record-type';
import { ENTITLEMENT_RECORD } from '@/services/storage/records/entitlement';

import type { StoreDependencies } from './store-dependencies';

export interface EntitlementState {
  /** The server's last answer. */
  entitlement: Entitlement | undefined;
  tier: Tier;
  loadEntitlement(): Promise<void>;
  /** Checks the store and the server. Never rejects: a failure keeps the last verified state. */
  refreshEntitlement(): Promise<void>;
}

export function createEntitlementStore({
  api,
  billing,
  records,
}: StoreDependencies): StoreApi<EntitlementState> {
  return createStore((set) => {
    function applyEntitlement(entitlement: Entitlement | undefined): void {
      set({ entitlement, tier: entitlement?.premium ? 'premium' : 'free' });
    }

    async function verifyEntitlement(): Promise<void> {
      const proof = await billing.getStatus();
      const entitlement = await (proof ? api.submitPurchase(proof) : api.fetchEntitlement());
      applyEntitlement(entitlement);
      await records.writeRecord(ENTITLEMENT_RECORD, SINGLETON_ID, entitlement);
    }

    return {
      entitlement: undefined,
      tier: 'free',
      loadEntitlement: async () =>
        applyEntitlement((await records.readRecord(ENTITLEMENT_RECORD, SINGLETON_ID)).value),
      refreshEntitlement: () => verifyEntitlement().catch(() => undefined),
    };
  });
}

import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';

import type { PurchaseProof } from '@/services/api/types';
import type { Billing, Offer } from '@/services/billing/billing';

import type { Scenario } from '../scenario';

const OFFERS: Offer[] = [
  { plan: 'yearly', displayPrice: '£39.99', price: 39.99, currencyCode: 'GBP' },
  { plan: 'monthly', displayPrice: '£4.99', price: 4.99, currencyCode: 'GBP' },
];

/** A store that follows `scenario`. Only the development server accepts its proofs. */
export function createFakeBilling(scenario: StoreApi<Scenario>): Billing {
  function getProof(): PurchaseProof | null {
    const { subscription } = scenario.getState();
    if (!subscription) return null;
    const { id, plan, state } = subscription;
    return { store: 'app_store', purchaseToken: `dev:${id}:${plan}:${state}` };
  }

  function assertStoreAvailable(): void {
    if (!scenario.getState().isStoreAvailable) throw new Error('The fake store is unavailable.');
  }

  async function getStatus(): Promise<PurchaseProof | null> {
    assertStoreAvailable();
    return getProof();
  }

  return {
    store: 'app_store',
    getStatus,
    restore: getStatus,

    getOffers: async () => {
      assertStoreAvailable();
      return OFFERS;
    },

    purchase: async (plan) => {
      assertStoreAvailable();
      const { purchaseOutcome } = scenario.getState();
      if (purchaseOutcome === 'failed') throw new Error('The fake store declined the purchase.');
      if (purchaseOutcome === 'cancelled') return { status: 'cancelled' };
      const state = purchaseOutcome === 'pending' ? 'pending' : 'active';
      scenario.setState({ subscription: { id: randomUUID(), plan, state } });
      const proof = getProof();
      return proof && state === 'active' ? { status: 'purchased', proof } : { status: 'pending' };
    },
  };
}

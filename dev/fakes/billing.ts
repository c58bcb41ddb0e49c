import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';

import type { Billing, Offer, StoreTransaction } from '@/services/billing/billing';

import type { Scenario } from '../scenario';

const OFFERS: Offer[] = [
  { plan: 'yearly', displayPrice: '£39.99', price: 39.99, currencyCode: 'GBP' },
  { plan: 'monthly', displayPrice: '£4.99', price: 4.99, currencyCode: 'GBP' },
];

function createTransaction({
  id,
  plan,
  state,
}: NonNullable<Scenario['subscription']>): StoreTransaction {
  return { store: 'app_store', purchaseToken: `dev:${id}:${plan}:${state}` };
}

/** A store that follows `scenario`. Only the development server accepts its proofs. */
export function createFakeBilling(scenario: StoreApi<Scenario>): Billing {
  function getStoreState(): Scenario {
    if (!scenario.getState().isStoreAvailable) throw new Error('The fake store is unavailable.');
    return scenario.getState();
  }

  /** Reports an ended subscription too: the fake verifier learns each state from its proof. */
  async function getStatus(): Promise<StoreTransaction | null> {
    const { subscription } = getStoreState();
    return subscription && createTransaction(subscription);
  }

  return {
    store: 'app_store',
    getStatus,
    restore: getStatus,
    finishTransaction: async () => undefined,

    getOffers: async () => (scenario.getState().isStoreAvailable ? OFFERS : []),

    purchase: async (plan) => {
      const { purchaseOutcome: status } = getStoreState();
      if (status === 'failed') throw new Error('The fake store declined the purchase.');
      if (status === 'cancelled') return { status };
      const state = status === 'pending' ? 'pending' : 'active';
      const subscription = { id: randomUUID(), plan, state } as const;
      scenario.setState({ subscription });
      if (status === 'pending') return { status };
      return { status, transaction: createTransaction(subscription) };
    },

    subscribeToTransactions: (listener) =>
      scenario.subscribe(({ subscription }, previousState) => {
        if (subscription?.state === 'active' && previousState.subscription?.state === 'pending') {
          listener(createTransaction(subscription));
        }
      }),

    // Acts as a user who switches renewal off, or on again, in the store's settings.
    openSubscriptionSettings: async () => {
      const { subscription } = getStoreState();
      if (!subscription) return;
      const state = subscription.state === 'active' ? 'cancelled' : 'active';
      scenario.setState({ subscription: { ...subscription, state } });
    },
  };
}

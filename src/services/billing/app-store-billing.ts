import {
  PAID_PLANS,
  type Billing,
  type Offer,
  type PaidPlan,
  type StoreTransaction,
} from './billing';

const PRODUCT_IDS: Record<PaidPlan, string> = {
  monthly: 'irongall.premium.monthly',
  yearly: 'irongall.premium.yearly',
};

interface StoreKitProduct extends Omit<Offer, 'plan'> {
  productId: string;
}

export interface StoreKitTransaction {
  id: string;
  productId: string;
  jws: string;
}

type StoreKitPurchaseResult =
  { status: 'purchased'; transaction: StoreKitTransaction } | { status: 'pending' | 'cancelled' };

/** The interface of modules/store-billing/ios. */
export interface StoreKitModule {
  getProducts(productIds: string[]): Promise<StoreKitProduct[]>;
  purchaseProduct(productId: string): Promise<StoreKitPurchaseResult>;
  getCurrentEntitlements(): Promise<StoreKitTransaction[]>;
  syncTransactions(): Promise<void>;
  finishTransaction(transactionId: string): Promise<void>;
  showManageSubscriptions(): Promise<void>;
  addListener(
    eventName: 'onTransaction',
    listener: (transaction: StoreKitTransaction) => void,
  ): { remove(): void };
}

function isPremiumTransaction({ productId }: StoreKitTransaction): boolean {
  return Object.values(PRODUCT_IDS).includes(productId);
}

function convertTransaction({ id, jws }: StoreKitTransaction): StoreTransaction {
  return { store: 'app_store', purchaseToken: jws, transactionId: id };
}

export function createAppStoreBilling(storeKit: StoreKitModule): Billing {
  async function getStatus(): Promise<StoreTransaction | null> {
    const transaction = (await storeKit.getCurrentEntitlements()).find(isPremiumTransaction);
    return transaction ? convertTransaction(transaction) : null;
  }

  return {
    store: 'app_store',
    getStatus,

    getOffers: async () => {
      const products = await storeKit.getProducts(Object.values(PRODUCT_IDS));
      return PAID_PLANS.flatMap((plan) =>
        products
          .filter(({ productId }) => productId === PRODUCT_IDS[plan])
          .map(({ productId, ...pricing }) => ({ plan, ...pricing })),
      );
    },

    purchase: async (plan) => {
      const result = await storeKit.purchaseProduct(PRODUCT_IDS[plan]);
      if (result.status !== 'purchased') return result;
      return { status: 'purchased', transaction: convertTransaction(result.transaction) };
    },

    restore: async () => {
      await storeKit.syncTransactions();
      return getStatus();
    },

    finishTransaction: async ({ transactionId }) => {
      if (transactionId !== undefined) await storeKit.finishTransaction(transactionId);
    },

    subscribeToTransactions: (listener) => {
      const subscription = storeKit.addListener('onTransaction', (transaction) => {
        if (isPremiumTransaction(transaction)) listener(convertTransaction(transaction));
      });
      return () => subscription.remove();
    },

    openSubscriptionSettings: () => storeKit.showManageSubscriptions(),
  };
}

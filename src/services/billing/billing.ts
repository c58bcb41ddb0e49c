import type { PurchaseProof } from '@/services/api/types';

/** In the order in which they are offered. */
export const PAID_PLANS = ['yearly', 'monthly'] as const;

export type PaidPlan = (typeof PAID_PLANS)[number];

export interface Offer {
  plan: PaidPlan;
  /** The price as the store formats it for the user's storefront. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export interface StoreTransaction extends PurchaseProof {
  /** Absent on Google Play, whose purchases the server acknowledges. */
  transactionId?: string;
}

export type PurchaseOutcome =
  { status: 'purchased'; transaction: StoreTransaction } | { status: 'pending' | 'cancelled' };

/** The device's store. It supplies proofs of purchase; only the server turns one into access. */
export interface Billing {
  readonly store: PurchaseProof['store'];
  getOffers(): Promise<Offer[]>;
  purchase(plan: PaidPlan): Promise<PurchaseOutcome>;
  /** Synchronises with the store, which may ask for credentials, then acts as `getStatus`. */
  restore(): Promise<StoreTransaction | null>;
  /** The transaction of the subscription that the store account holds, if any. */
  getStatus(): Promise<StoreTransaction | null>;
  /** Stops the store from redelivering `transaction`. Call it once the server has recorded it. */
  finishTransaction(transaction: StoreTransaction): Promise<void>;
  /** Reports transactions made outside `purchase`, such as an approval. Returns the unsubscribe function. */
  subscribeToTransactions(listener: (transaction: StoreTransaction) => void): () => void;
  /** Opens the store's own page for changing or cancelling the subscription. */
  openSubscriptionSettings(): Promise<void>;
}

import type { PurchaseProof } from '@/services/api/types';

export type PaidPlan = 'monthly' | 'yearly';

export interface Offer {
  plan: PaidPlan;
  /** The price as the store formats it for the user's storefront. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export type PurchaseOutcome =
  { status: 'purchased'; proof: PurchaseProof } | { status: 'pending' } | { status: 'cancelled' };

/** The device's store. It supplies proofs of purchase; only the server turns one into access. */
export interface Billing {
  readonly store: PurchaseProof['store'];
  getOffers(): Promise<Offer[]>;
  purchase(plan: PaidPlan): Promise<PurchaseOutcome>;
  /** Synchronises with the store, which may ask for credentials, then acts as `getStatus`. */
  restore(): Promise<PurchaseProof | null>;
  /** The proof of the subscription that the store account holds, if any. */
  getStatus(): Promise<PurchaseProof | null>;
}

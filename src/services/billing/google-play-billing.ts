import { Linking } from 'react-native';

import {
  PAID_PLANS,
  type Billing,
  type PaidPlan,
  type PurchaseOutcome,
  type StoreTransaction,
} from './billing';

/** The one subscription product. Each of its base plans has the id of a PaidPlan. */
const PRODUCT_ID = 'irongall.premium';
const SUBSCRIPTION_SETTINGS_URL = `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=app.irongall`;
const MICROS_PER_UNIT = 1_000_000;

/** The values of BillingClient.BillingResponseCode that are not failures. */
export const RESPONSE_CODE = { ok: 0, userCancelled: 1, itemAlreadyOwned: 7 } as const;

export interface PlayOffer {
  basePlanId: string;
  /** Null for the base plan itself; otherwise the id of a discount or a trial. */
  offerId: string | null;
  offerToken: string;
  formattedPrice: string;
  priceMicros: number;
  currencyCode: string;
}

export interface PlayPurchase {
  productIds: string[];
  purchaseToken: string;
  isPurchased: boolean;
}

interface PlayPurchasesUpdate {
  responseCode: number;
  purchases: PlayPurchase[];
}

/** The interface of modules/store-billing/android. */
export interface PlayBillingModule {
  queryOffers(productId: string): Promise<PlayOffer[]>;
  queryPurchases(): Promise<PlayPurchase[]>;
  /** Resolves when the purchase screen closes. */
  launchBillingFlow(productId: string, offerToken: string): Promise<PlayPurchasesUpdate>;
  addListener(
    eventName: 'onPurchasesUpdated',
    listener: (update: PlayPurchasesUpdate) => void,
  ): { remove(): void };
}

function findBasePlan(offers: PlayOffer[], plan: PaidPlan): PlayOffer | undefined {
  return offers.find(({ basePlanId, offerId }) => basePlanId === plan && !offerId);
}

function isPremiumPurchase({ productIds }: PlayPurchase): boolean {
  return productIds.includes(PRODUCT_ID);
}

function findTransaction(purchases: PlayPurchase[]): StoreTransaction | null {
  const purchase = purchases.filter(isPremiumPurchase).find(({ isPurchased }) => isPurchased);
  return purchase ? { store: 'google_play', purchaseToken: purchase.purchaseToken } : null;
}

function getOutcome(purchases: PlayPurchase[]): PurchaseOutcome {
  const transaction = findTransaction(purchases);
  if (transaction) return { status: 'purchased', transaction };
  if (purchases.some(isPremiumPurchase)) return { status: 'pending' };
  throw new Error(`Google Play returned no purchase of ${PRODUCT_ID}.`);
}

export function createGooglePlayBilling(playBilling: PlayBillingModule): Billing {
  async function getStatus(): Promise<StoreTransaction | null> {
    return findTransaction(await playBilling.queryPurchases());
  }

  return {
    store: 'google_play',
    getStatus,
    restore: getStatus,

    getOffers: async () => {
      const offers = await playBilling.queryOffers(PRODUCT_ID);
      return PAID_PLANS.flatMap((plan) => {
        const offer = findBasePlan(offers, plan);
        if (!offer) return [];
        const price = offer.priceMicros / MICROS_PER_UNIT;
        return {
          plan,
          price,
          displayPrice: offer.formattedPrice,
          currencyCode: offer.currencyCode,
        };
      });
    },

    purchase: async (plan) => {
      const offer = findBasePlan(await playBilling.queryOffers(PRODUCT_ID), plan);
      if (!offer) throw new Error(`Google Play has no base plan ${plan} for ${PRODUCT_ID}.`);
      const update = await playBilling.launchBillingFlow(PRODUCT_ID, offer.offerToken);
      switch (update.responseCode) {
        case RESPONSE_CODE.ok:
          return getOutcome(update.purchases);
        case RESPONSE_CODE.itemAlreadyOwned:
          return getOutcome(await playBilling.queryPurchases());
        case RESPONSE_CODE.userCancelled:
          return { status: 'cancelled' };
        default:
          throw new Error(`The billing flow failed with responseCode ${update.responseCode}.`);
      }
    },

    // The server acknowledges a purchase when it records it.
    finishTransaction: async () => undefined,

    subscribeToTransactions: (listener) => {
      const subscription = playBilling.addListener('onPurchasesUpdated', ({ purchases }) => {
        const transaction = findTransaction(purchases);
        if (transaction) listener(transaction);
      });
      return () => subscription.remove();
    },

    openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTION_SETTINGS_URL),
  };
}

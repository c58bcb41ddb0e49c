import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/notice';

import type { Paywall } from '../hooks/use-paywall';
import { PURCHASE_NOTICES } from '../utils/purchase-notices';
import { OfferCard } from './offer-card';
import { OfferSkeleton } from './offer-skeleton';

const NOTICES = {
  subscribed: { icon: 'check', title: 'You are subscribed', message: 'Fetching the full library.' },
  unrecorded: { icon: 'shield', ...PURCHASE_NOTICES.unrecorded },
  offline: {
    icon: 'wifi-off',
    title: 'Needs a connection',
    message: 'The prices appear as soon as you are back online.',
  },
  unavailable: {
    icon: 'triangle-alert',
    title: 'The store is unavailable',
    message: 'Premium cannot be bought just now. Check that you are signed in to your store.',
  },
} as const;

/** The plans on sale, or the reason why there are none. */
export function PaywallOffers({ paywall }: { paywall: Paywall }): ReactElement {
  const { status, offers, selectedOffer, actions, selectPlan } = paywall;
  if (status === 'loading') return <OfferSkeleton />;
  if (status !== 'ready') return <Notice {...NOTICES[status]} />;
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2">
      {offers.map((offer) => (
        <OfferCard
          key={offer.plan}
          offer={offer}
          isSelected={offer === selectedOffer}
          disabled={actions.runningAction !== null && offer !== selectedOffer}
          onPress={() => selectPlan(offer.plan)}
        />
      ))}
    </View>
  );
}

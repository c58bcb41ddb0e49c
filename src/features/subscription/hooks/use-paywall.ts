import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { PaywallTrigger } from '@/navigation/routes';
import type { Offer, PaidPlan } from '@/services/billing/billing';
import { useContentStore, useDeviceStore, useEntitlementStore } from '@/stores/stores-context';

import { describeRenewal } from '../utils/offer-copy';
import { getPaywallCopy, type PaywallCopy } from '../utils/paywall-copy';
import { getPaywallStatus, type PaywallStatus } from '../utils/paywall-status';
import { usePaywallExit } from './use-paywall-exit';
import { useStoreActions, type StoreActions } from './use-store-actions';

export interface Paywall {
  status: PaywallStatus;
  copy: PaywallCopy;
  offers: Offer[];
  selectedOffer: Offer | undefined;
  renewalTerms: string;
  isApprovalPending: boolean;
  actions: StoreActions;
  selectPlan(plan: PaidPlan): void;
  reloadOffers(): void;
}

export function usePaywall(trigger: PaywallTrigger): Paywall {
  const library = useContentStore((state) => state.library);
  const isOnline = useDeviceStore((state) => state.isOnline);
  const tier = useEntitlementStore((state) => state.tier);
  const hasUnrecordedPurchase = useEntitlementStore((state) => state.hasUnrecordedPurchase);
  const isApprovalPending = useEntitlementStore((state) => state.isApprovalPending);
  const fetchOffers = useEntitlementStore((state) => state.fetchOffers);
  const actions = useStoreActions();
  const [selectedPlan, selectPlan] = useState<PaidPlan>();
  const offersQuery = useQuery({
    queryKey: ['offers'],
    queryFn: fetchOffers,
    enabled: isOnline,
    networkMode: 'always',
    retry: false,
    // Prices follow the store account, which can change between visits.
    gcTime: 0,
  });
  usePaywallExit(trigger.destination);

  const offers = offersQuery.data ?? [];
  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];
  const status = getPaywallStatus({
    tier,
    isBusy: actions.runningAction === 'purchase' || actions.runningAction === 'restore',
    hasUnrecordedPurchase,
    isOnline,
    isLoadingOffers: offersQuery.isFetching,
    offerCount: offers.length,
  });
  return {
    status,
    copy: getPaywallCopy(trigger, library),
    offers,
    selectedOffer,
    // In any other state, `selectedOffer` may not be the plan that was bought.
    renewalTerms: describeRenewal(status === 'ready' ? selectedOffer : undefined),
    isApprovalPending,
    actions,
    selectPlan,
    reloadOffers: () => void offersQuery.refetch(),
  };
}

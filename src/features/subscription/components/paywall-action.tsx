import type { ReactElement } from 'react';

import { PrimaryButton } from '@/components/ui/primary-button';
import { SecondaryButton } from '@/components/ui/secondary-button';

import type { Paywall } from '../hooks/use-paywall';

const PROGRESS_LABELS = { loading: 'Fetching prices', subscribed: 'Opening Premium' } as const;

/** The Paywall's main button in each state. */
export function PaywallAction({ paywall }: { paywall: Paywall }): ReactElement {
  const { status, selectedOffer, isApprovalPending, actions, reloadOffers } = paywall;
  const isBusy = actions.runningAction !== null;

  if (status === 'loading' || status === 'subscribed') {
    return <PrimaryButton isBusy label={PROGRESS_LABELS[status]} onPress={reloadOffers} />;
  }
  if (status === 'unrecorded') {
    return (
      <PrimaryButton isBusy={isBusy} label="Check again" onPress={actions.refreshEntitlement} />
    );
  }
  if (status === 'offline')
    return <PrimaryButton disabled label="Subscribe" onPress={reloadOffers} />;
  if (!selectedOffer) return <PrimaryButton label="Try again" onPress={reloadOffers} />;

  const purchaseOffer = (): void => actions.purchasePlan(selectedOffer.plan);
  // Neither store reports a declined approval, so another request must stay possible.
  if (isApprovalPending && !isBusy)
    return <SecondaryButton label="Ask again" onPress={purchaseOffer} />;
  return (
    <PrimaryButton
      isBusy={isBusy}
      label={isBusy ? 'Waiting for the store' : `Subscribe ${selectedOffer.plan}`}
      onPress={purchaseOffer}
    />
  );
}

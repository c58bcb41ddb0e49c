import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Notice } from '@/components/notice';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';

import type { Paywall } from '../hooks/use-paywall';
import { PURCHASE_NOTICES } from '../utils/purchase-notices';
import { BenefitList } from './benefit-list';
import { PaywallHeading } from './paywall-heading';
import { PaywallOffers } from './paywall-offers';

/** Below this window height the artwork is omitted and the prices precede the benefits. */
const MIN_REGULAR_HEIGHT = 800;

export function PaywallBody({ paywall }: { paywall: Paywall }): ReactElement {
  const { copy, isApprovalPending } = paywall;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const benefitList = <BenefitList benefits={copy.benefits} />;
  return (
    <ScreenScrollView gap={isCompact ? 16 : 24}>
      {isApprovalPending && <Notice icon="clock" {...PURCHASE_NOTICES.pending} />}
      <PaywallHeading copy={copy} hasArtwork={!isCompact && !isApprovalPending} />
      {!isCompact && benefitList}
      <PaywallOffers paywall={paywall} />
      {isCompact && benefitList}
    </ScreenScrollView>
  );
}

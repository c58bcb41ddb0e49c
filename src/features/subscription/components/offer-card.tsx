import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Offer } from '@/services/billing/billing';

import { describeBilling, describePrice, PLAN_NAMES } from '../utils/offer-copy';

interface OfferCardProps {
  offer: Offer;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function OfferCard({ offer, ...props }: OfferCardProps): ReactElement {
  return (
    <PressableCard
      role="radio"
      aria-label={`${PLAN_NAMES[offer.plan]}, ${describePrice(offer)}`}
      aria-checked={props.isSelected}
      haptic="select"
      className="flex-row flex-wrap items-center justify-between gap-x-3 py-3"
      {...props}
    >
      <View className="shrink gap-0.5">
        <Text variant="subheading">{PLAN_NAMES[offer.plan]}</Text>
        <Text variant="caption" tone={props.isSelected ? 'default' : 'muted'}>
          {describeBilling(offer)}
        </Text>
      </View>
      <Text variant="heading">{offer.displayPrice}</Text>
    </PressableCard>
  );
}

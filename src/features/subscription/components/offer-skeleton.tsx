import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { PAID_PLANS } from '@/services/billing/billing';

/** Has the height of the offer cards, so that nothing moves when the prices arrive. */
export function OfferSkeleton(): ReactElement {
  return (
    <View aria-hidden className="gap-2">
      {PAID_PLANS.map((plan) => (
        <Card key={plan} className="h-18 flex-row items-center justify-between py-0">
          <View className="gap-2.5">
            <View className="h-4 w-16 bg-muted" />
            <View className="h-3 w-40 bg-muted" />
          </View>
          <View className="h-5 w-16 bg-muted" />
        </Card>
      ))}
    </View>
  );
}

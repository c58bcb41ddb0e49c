import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Engraving } from '@/components/engraving/engraving';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useEntitlementStore } from '@/stores/stores-context';

import { getSubscriptionSummary } from '../utils/subscription-summary';
import { SubscriptionActions } from './subscription-actions';

export function SubscriptionCard(): ReactElement {
  const { title, message, action } = useEntitlementStore(useShallow(getSubscriptionSummary));
  return (
    <Card className="p-0">
      <Engraving scene="house" seed="subscription" />
      <View aria-live="polite" className="gap-1 px-4 pt-2 pb-4">
        <Text variant="label" tone="primary">
          Your plan
        </Text>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="muted">
          {message}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-4 border-t border-border px-4">
        <SubscriptionActions action={action} />
      </View>
    </Card>
  );
}

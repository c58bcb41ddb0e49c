import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardLabel } from '@/components/library/card-label';
import { Prose } from '@/components/prose';
import { Card, PressableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Recommendation } from '@/services/api/types';
import { formatByline, formatItemLabel } from '@/utils/library-labels';

interface RecommendationCardProps {
  recommendation: Recommendation;
  isLocked: boolean;
  onUnlock: () => void;
}

export function RecommendationCard({
  recommendation: { kind, title, creator, year, reason = '' },
  isLocked,
  onUnlock,
}: RecommendationCardProps): ReactElement {
  const header = (
    <View className="gap-1">
      <CardLabel label={kind} isLocked={isLocked} />
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="caption" tone="muted">
        {formatByline({ author: creator, year })}
      </Text>
    </View>
  );
  if (isLocked) {
    return (
      <PressableCard aria-label={formatItemLabel(title, isLocked)} onPress={onUnlock}>
        {header}
      </PressableCard>
    );
  }
  return (
    <Card className="mb-2 gap-4">
      {header}
      <View className="border-t border-border pt-4">
        <Prose markdown={reason} />
      </View>
    </Card>
  );
}

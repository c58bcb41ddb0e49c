import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Engraving } from '@/components/engraving/engraving';
import { CardLabel } from '@/components/library/card-label';
import { PressableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Essay } from '@/services/api/types';
import { formatItemLabel } from '@/utils/library-labels';

interface EssayCardProps {
  essay: Essay;
  isLocked: boolean;
  onOpen: (essay: Essay) => void;
}

export function EssayCard({ essay, isLocked, onOpen }: EssayCardProps): ReactElement {
  return (
    <PressableCard
      aria-label={formatItemLabel(essay.title, isLocked)}
      accessibilityHint={essay.subtitle}
      onPress={() => onOpen(essay)}
      className="mb-2 p-0"
    >
      <View className={isLocked ? 'opacity-50' : undefined}>
        <Engraving scene={essay.scene} seed={essay.id} />
      </View>
      <View className="gap-1.5 p-4">
        <CardLabel label={essay.topic} isLocked={isLocked} />
        <Text variant="heading">{essay.title}</Text>
        <Text variant="subtitle" tone="muted">
          {essay.subtitle}
        </Text>
      </View>
    </PressableCard>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function AnalyseCard({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <PressableCard
      aria-label="Analyse a passage"
      onPress={onPress}
      className="flex-row items-center gap-4 py-3"
    >
      <Icon name="scan-text" color="primary" size={22} />
      <View className="flex-1">
        <Text variant="subheading">Analyse a passage</Text>
        <Text variant="caption" tone="muted">
          Which phrases fail, and why
        </Text>
      </View>
      <Icon name="chevron-right" color="muted-foreground" />
    </PressableCard>
  );
}

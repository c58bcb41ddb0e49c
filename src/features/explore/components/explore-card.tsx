import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface ExploreCardProps {
  label: string;
  title: string;
  caption: string;
  onPress: () => void;
  /** Drawn from edge to edge, above the text. */
  artwork?: ReactNode;
  /** Drawn beneath the caption. */
  children?: ReactNode;
}

export function ExploreCard({
  label,
  title,
  caption,
  onPress,
  artwork,
  children,
}: ExploreCardProps): ReactElement {
  return (
    <PressableCard
      aria-label={label}
      accessibilityHint={`${title}. ${caption}`}
      onPress={onPress}
      className="p-0"
    >
      {artwork}
      <View className="gap-1 p-4">
        <View className="flex-row items-center justify-between gap-4">
          <Text variant="label" tone="primary">
            {label}
          </Text>
          <Icon name="arrow-right" color="primary" />
        </View>
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
        {children}
      </View>
    </PressableCard>
  );
}

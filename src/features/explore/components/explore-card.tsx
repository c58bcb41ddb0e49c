import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const MIN_COMPACT_WIDTH = 148;

interface ExploreCardProps {
  label: string;
  title: string;
  caption: string;
  onPress: () => void;
  /** Drawn from edge to edge, above the text. */
  artwork?: ReactNode;
  /** Drawn beneath the text. */
  children?: ReactNode;
  /** For a card that shares a row with another. */
  isCompact?: boolean;
}

export function ExploreCard({
  label,
  title,
  caption,
  onPress,
  artwork,
  children,
  isCompact,
}: ExploreCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <PressableCard
      aria-label={label}
      accessibilityHint={`${title}. ${caption}`}
      onPress={onPress}
      className={isCompact ? 'shrink grow p-0' : 'p-0'}
      style={isCompact && { flexBasis: MIN_COMPACT_WIDTH * fontScale }}
    >
      {artwork}
      <View className="grow gap-1.5 p-4">
        <View className="flex-row items-center justify-between gap-1">
          <Text variant="label" tone="primary" className="shrink">
            {label}
          </Text>
          <Icon name="arrow-right" color="primary" />
        </View>
        <Text variant={isCompact ? 'subheading' : 'heading'}>{title}</Text>
        <Text variant={isCompact ? 'footnote' : 'caption'} tone="muted" className="mt-auto">
          {caption}
        </Text>
        {children}
      </View>
    </PressableCard>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { CONTENT_COLUMN_STYLE } from '@/constants/layout';

interface PaneToggleProps {
  isExpanded: boolean;
  onPress: () => void;
}

/** The rule between the passage and the findings. It overlaps their faded edges. */
export function PaneToggle({ isExpanded, onPress }: PaneToggleProps): ReactElement {
  const label = isExpanded ? 'Collapse passage' : 'Expand passage';
  return (
    <View className="z-10 -my-1.5" style={CONTENT_COLUMN_STYLE}>
      <Pressable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={onPress}
        className="min-h-11 flex-row items-center gap-2"
      >
        <View className="mr-1 h-px flex-1 bg-border" />
        <Text variant="label" tone="muted" className="shrink">
          {label}
        </Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="muted-foreground"
          size={14}
        />
        <View className="h-px flex-1 bg-border" />
      </Pressable>
    </View>
  );
}

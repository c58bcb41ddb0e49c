import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Text } from '@/components/ui/text';

const getClassNames = tv({
  slots: {
    box: 'min-h-7 min-w-7 items-center justify-center border border-primary bg-card px-1',
    text: '',
  },
  variants: {
    isLocked: { true: { box: 'border-muted-foreground/60', text: 'text-muted-foreground' } },
    isSelected: { true: { box: 'border-primary bg-primary', text: 'text-primary-foreground' } },
  },
});

interface ClusterBadgeProps {
  count: number;
  isLocked: boolean;
  isSelected: boolean;
}

export function ClusterBadge({ count, ...variants }: ClusterBadgeProps): ReactElement {
  const { box, text } = getClassNames(variants);
  return (
    <View className={box()}>
      <Text variant="control" maxFontSizeMultiplier={1.4} className={text()}>
        {count}
      </Text>
    </View>
  );
}

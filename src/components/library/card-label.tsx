import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface CardLabelProps {
  label: string;
  isLocked: boolean;
}

/** The first row of an item's card: gold when the item is open, muted with a lock when not. */
export function CardLabel({ label, isLocked }: CardLabelProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-4">
      <Text variant="label" tone={isLocked ? 'muted' : 'primary'} className="shrink">
        {label}
      </Text>
      {isLocked && <Icon name="lock" color="muted-foreground" size={16} />}
    </View>
  );
}

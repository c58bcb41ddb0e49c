import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/hooks/use-theme-color';

import { Icon } from './icon';
import type { IconName } from './icons';
import { Pressable } from './pressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  disabled?: boolean;
}

/** A 40-point box in a 48-point touch target; the negative margin aligns the box to the layout. */
export function IconButton({ icon, label, color, ...props }: IconButtonProps): ReactElement {
  return (
    <Pressable aria-label={label} className="-m-1 p-1" {...props}>
      <View className="size-10 items-center justify-center border border-border bg-card">
        <Icon name={icon} color={color} />
      </View>
    </Pressable>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import type { IconName } from './icons';
import { Pressable } from './pressable';
import { Text } from './text';

interface ListRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  description?: string;
  trailingIcon?: IconName;
  disabled?: boolean;
  isDestructive?: boolean;
}

/** One action in a menu sheet or a settings group. */
export function ListRow({
  icon,
  label,
  description,
  trailingIcon,
  isDestructive,
  ...props
}: ListRowProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      accessibilityHint={description}
      className="min-h-14 flex-row items-center gap-4 py-3"
      {...props}
    >
      <Icon name={icon} color={isDestructive ? 'destructive' : 'muted-foreground'} />
      <View className="flex-1">
        <Text tone={isDestructive ? 'destructive' : 'default'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} color="muted-foreground" size={18} />}
    </Pressable>
  );
}

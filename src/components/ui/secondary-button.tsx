import type { ReactElement } from 'react';
import { tv } from 'tailwind-variants';

import { Icon } from './icon';
import type { IconName } from './icons';
import { Pressable } from './pressable';
import { Text } from './text';

const getClassName = tv({
  base: 'flex-row items-center justify-center gap-2 border border-border py-2',
  variants: {
    size: { regular: 'min-h-14 px-5', compact: 'min-h-11 px-4' },
    isDestructive: { true: 'border-destructive' },
  },
});

interface SecondaryButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  size?: 'regular' | 'compact';
  disabled?: boolean;
  isDestructive?: boolean;
}

export function SecondaryButton({
  label,
  onPress,
  icon,
  size = 'regular',
  disabled,
  isDestructive,
}: SecondaryButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      haptic={isDestructive ? 'delete' : undefined}
      onPress={onPress}
      className={getClassName({ size, isDestructive })}
    >
      {icon && <Icon name={icon} size={16} color={isDestructive ? 'destructive' : 'foreground'} />}
      <Text
        variant={size === 'regular' ? 'button' : 'label'}
        tone={isDestructive ? 'destructive' : 'default'}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

import type { ReactElement } from 'react';
import { Pressable as NativePressable, type PressableProps as NativeProps } from 'react-native';
import { tv } from 'tailwind-variants';

import { playHaptic, type HapticKind } from '@/lib/haptics';

const getClassName = tv({
  base: 'active:opacity-60',
  variants: { disabled: { true: 'opacity-40' } },
});

export type PressableProps = Omit<NativeProps, 'onPress' | 'disabled'> & {
  'aria-label': string;
  onPress: () => void;
  disabled?: boolean;
  haptic?: HapticKind;
};

/** The base of every control: a role, a required label and pressed feedback. */
export function Pressable({ onPress, haptic, className, ...props }: PressableProps): ReactElement {
  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <NativePressable
      role="button"
      onPress={handlePress}
      className={getClassName({ disabled: props.disabled, className })}
      {...props}
    />
  );
}

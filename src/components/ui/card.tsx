import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { tv } from 'tailwind-variants';

import { Pressable, type PressableProps } from './pressable';

const getClassName = tv({
  base: 'border border-border bg-card p-4',
  variants: { isSelected: { true: 'border-primary bg-highlight' } },
});

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={getClassName({ className })} {...props} />;
}

export function PressableCard({
  className,
  isSelected,
  ...props
}: PressableProps & { isSelected?: boolean }): ReactElement {
  return <Pressable className={getClassName({ isSelected, className })} {...props} />;
}

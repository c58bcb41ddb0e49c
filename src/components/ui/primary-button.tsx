import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { tv } from 'tailwind-variants';

import { useThemeColor } from '@/hooks/use-theme-color';

import { Pressable } from './pressable';
import { Text } from './text';

const getClassName = tv({
  base: 'flex-row items-center justify-center gap-3 px-5 py-2 opacity-100',
  variants: {
    size: { regular: 'min-h-14', compact: 'min-h-11' },
    disabled: { true: 'border border-border bg-muted' },
  },
});

interface PrimaryButtonProps {
  label: string;
  onPress: () => void;
  size?: 'regular' | 'compact';
  disabled?: boolean;
  isBusy?: boolean;
}

/** The one main action of a screen. */
export function PrimaryButton({
  label,
  onPress,
  size = 'regular',
  disabled = false,
  isBusy = false,
}: PrimaryButtonProps): ReactElement {
  const gradientColors = [useThemeColor('primary'), useThemeColor('primary-end')] as const;
  const spinnerColor = useThemeColor('primary-foreground');
  return (
    <Pressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      haptic="commit"
      onPress={onPress}
      className={getClassName({ size, disabled })}
    >
      {!disabled && (
        <LinearGradient
          colors={gradientColors}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isBusy && <ActivityIndicator color={spinnerColor} />}
      <Text variant="button" tone={disabled ? 'muted' : 'onPrimary'} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

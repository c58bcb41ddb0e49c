import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A printer's rule with a lozenge, which opens or closes a text. */
export function Ornament(): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center justify-center gap-3">
      <View className="h-px w-12 bg-border" />
      <View className="size-1.5 rotate-45 bg-primary" />
      <View className="h-px w-12 bg-border" />
    </View>
  );
}

import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useThemeColor } from '@/hooks/use-theme-color';

export function LoadingView(): ReactElement {
  return (
    <View className="grow items-center justify-center bg-background p-8">
      <ActivityIndicator aria-label="Loading" color={useThemeColor('primary')} />
    </View>
  );
}

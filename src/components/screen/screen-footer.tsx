import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { CONTENT_COLUMN_STYLE } from '@/constants/layout';

import { useBottomInset } from './use-bottom-inset';

const MIN_BOTTOM_PADDING = 16;

/** Pins a screen's main action above the safe area or the tab bar. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = Math.max(useBottomInset(), MIN_BOTTOM_PADDING);
  return (
    <View className="gap-2 pt-2" style={[CONTENT_COLUMN_STYLE, { paddingBottom }]}>
      {children}
    </View>
  );
}

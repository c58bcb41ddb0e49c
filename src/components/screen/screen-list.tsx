import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScrollEdgeGradient } from './scroll-edge-gradient';
import { useScrollPadding } from './use-scroll-padding';

function ItemSeparator(): ReactElement {
  return <View className="h-2" />;
}

/** A virtualised list as a screen's body. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <ScrollEdgeGradient>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        // FlashList's default would leave a row inserted at index 0 above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={ItemSeparator}
        contentContainerStyle={useScrollPadding()}
        {...props}
      />
    </ScrollEdgeGradient>
  );
}

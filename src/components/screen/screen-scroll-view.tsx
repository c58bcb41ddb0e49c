import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ScrollEdgeGradient } from './scroll-edge-gradient';
import { useScrollPadding } from './use-scroll-padding';

type ScreenScrollViewProps = ComponentPropsWithRef<typeof ScrollView> & {
  /** Points between children. The default separates sections. */
  gap?: number;
};

export function ScreenScrollView({ gap = 32, ...props }: ScreenScrollViewProps): ReactElement {
  return (
    <ScrollEdgeGradient>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[useScrollPadding(), { flexGrow: 1, gap }]}
        {...props}
      />
    </ScrollEdgeGradient>
  );
}

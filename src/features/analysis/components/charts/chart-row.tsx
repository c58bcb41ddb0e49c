import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';

const LABEL_WIDTH = 44;

/** One labelled series. Labels have one width, so that the series share an axis. */
export function ChartRow({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  const width = LABEL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="footnote" tone="muted" className="capitalize" style={{ width }}>
        {label}
      </Text>
      {children}
    </View>
  );
}

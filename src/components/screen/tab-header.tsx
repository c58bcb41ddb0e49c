import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { CONTENT_COLUMN_STYLE } from '@/constants/layout';

interface TabHeaderProps {
  title: string;
  overline?: string;
  /** One IconButton. */
  action?: ReactNode;
  /** Controls pinned beneath the title: a SegmentedControl or a SearchField. */
  children?: ReactNode;
}

export function TabHeader({ title, overline, action, children }: TabHeaderProps): ReactElement {
  return (
    <View className="gap-3 pt-3 pb-1" style={CONTENT_COLUMN_STYLE}>
      <View className="min-h-10 flex-row items-center justify-between gap-3">
        <View className="shrink">
          {overline !== undefined && (
            <Text variant="label" tone="muted" className="mb-1">
              {overline}
            </Text>
          )}
          <Text role="heading" variant="title">
            {title}
          </Text>
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

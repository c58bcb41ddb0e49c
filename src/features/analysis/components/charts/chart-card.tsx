import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

interface ChartCardProps {
  title: string;
  /** What the chart shows, in words. */
  summary: string;
  children: ReactNode;
}

export function ChartCard({ title, summary, children }: ChartCardProps): ReactElement {
  return (
    <Card className="mb-5 gap-4">
      <Text variant="label" tone="muted">
        {title}
      </Text>
      {children}
      <Text variant="caption">{summary}</Text>
      <View className="flex-row gap-3 border-t border-border pt-3">
        <View className="mt-0.5 h-3.5 w-6 border-x border-muted-foreground bg-border" />
        <Text variant="footnote" tone="muted" className="flex-1">
          Eight in ten passages of classic dark fiction fall inside this band. Outside it is
          unusual, not wrong.
        </Text>
      </View>
    </Card>
  );
}

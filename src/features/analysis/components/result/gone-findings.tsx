import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Finding } from '@/services/api/types';

import { collapseWhitespace } from '../../utils/passage-layout';

export function GoneFindings({ findings }: { findings: Finding[] }): ReactElement {
  return (
    <View className="gap-2 border border-border p-4">
      <Text variant="label" tone="muted">
        Gone since the last analysis
      </Text>
      {findings.map(({ start, quote }) => (
        <Text key={start} variant="subtitle" tone="muted" className="line-through">
          {collapseWhitespace(quote)}
        </Text>
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { FolkloreEntry } from '@/services/api/types';

export function FolkloreFacts({ entry }: { entry: FolkloreEntry }): ReactElement {
  const facts = [
    { label: 'Tradition', value: entry.tradition },
    { label: 'Also written', value: entry.otherSpellings.join(', ') },
  ].filter(({ value }) => value !== '');
  return (
    <Card className="gap-4">
      {facts.map(({ label, value }) => (
        <View key={label} className="gap-1">
          <Text variant="label" tone="primary">
            {label}
          </Text>
          <Text selectable variant="subtitle">
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

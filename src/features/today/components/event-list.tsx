import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { HistoricalEvent } from '@/services/api/types';

export function EventList({ events }: { events: HistoricalEvent[] }): ReactElement {
  return (
    <View className="gap-4">
      {events.map(({ id, year, text }) => (
        <View key={id} accessible className="flex-row items-baseline gap-3">
          <Text variant="subheading" className="min-w-11">
            {year}
          </Text>
          <Text variant="caption" tone="muted" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

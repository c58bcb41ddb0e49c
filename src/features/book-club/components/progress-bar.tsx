import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import type { ReadingProgress } from '../utils/reading-progress';

/** One segment for each section, gold once it is read. */
export function ProgressBar({ progress }: { progress: ReadingProgress }): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="label" tone="muted">
        {progress.label}
      </Text>
      <View aria-hidden className="h-1 flex-row gap-1">
        {progress.readFlags.map((isRead, index) => (
          <View key={index} className={isRead ? 'flex-1 bg-primary' : 'flex-1 bg-border'} />
        ))}
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SOURCE_LABELS } from '@/constants/draft-sources';
import type { DraftSource } from '@/services/storage/records/draft';

export function CompassIntroduction({ source }: { source?: DraftSource }): ReactElement {
  if (!source) {
    return (
      <Text variant="subtitle" tone="muted">
        Choose a mood, a form and a constraint, or leave any of them open.
      </Text>
    );
  }
  return (
    <View className="gap-2">
      <Text variant="label" tone="primary">
        {SOURCE_LABELS[source.kind]}
      </Text>
      <Text variant="subtitle">{source.text}</Text>
    </View>
  );
}

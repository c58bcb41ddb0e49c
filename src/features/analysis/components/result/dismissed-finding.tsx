import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import type { Finding } from '@/services/api/types';

import { collapseWhitespace } from '../../utils/passage-layout';

interface DismissedFindingProps {
  finding: Finding;
  onUndo: () => void;
}

export function DismissedFinding({ finding, onUndo }: DismissedFindingProps): ReactElement {
  const quote = collapseWhitespace(finding.quote);
  return (
    <View className="flex-row items-center gap-4 border border-border px-4 py-3">
      <View className="flex-1 gap-1">
        <Text variant="label" tone="muted">
          You meant this
        </Text>
        <Text variant="subtitle" tone="muted" numberOfLines={1}>
          “{quote}”
        </Text>
      </View>
      <TextButton label="Undo" aria-label={`Undo: ${quote}`} onPress={onUndo} />
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardLabel } from '@/components/library/card-label';
import { PressableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Line } from '@/services/api/types';
import { createExcerpt } from '@/utils/create-excerpt';
import {
  formatByline,
  formatItemLabel,
  formatLineName,
  LINE_KIND_LABELS,
} from '@/utils/library-labels';

interface LineCardProps {
  line: Line;
  isLocked: boolean;
  onOpen: (line: Line) => void;
}

export function LineCard({ line, isLocked, onOpen }: LineCardProps): ReactElement {
  const excerpt = line.text === undefined ? undefined : createExcerpt(line.text);
  return (
    <PressableCard
      aria-label={formatItemLabel(formatLineName(line), isLocked)}
      accessibilityHint={excerpt}
      onPress={() => onOpen(line)}
      className="gap-2.5"
    >
      <CardLabel label={LINE_KIND_LABELS[line.kind]} isLocked={isLocked} />
      {excerpt !== undefined && (
        <Text variant="quotation" className="text-[20px] leading-[28px]">
          {excerpt}
        </Text>
      )}
      <View>
        <Text variant={isLocked ? 'subheading' : 'control'}>{line.work}</Text>
        <Text variant="caption" tone="muted">
          {formatByline(line)}
        </Text>
      </View>
    </PressableCard>
  );
}

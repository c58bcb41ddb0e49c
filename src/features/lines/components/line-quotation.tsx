import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Line } from '@/services/api/types';
import { formatByline, LINE_KIND_LABELS } from '@/utils/library-labels';

const MAX_LARGE_TEXT_LENGTH = 140;

export function LineQuotation({ line }: { line: Line }): ReactElement {
  const { text = '' } = line;
  const isShort = text.length <= MAX_LARGE_TEXT_LENGTH;
  return (
    <View className="gap-4 pt-4">
      <Text variant="label" tone="primary">
        {LINE_KIND_LABELS[line.kind]}
      </Text>
      <Text
        selectable
        variant="quotation"
        maxFontSizeMultiplier={isShort ? 1.4 : 2}
        className={isShort ? 'text-[30px] leading-[39px]' : 'leading-[32px]'}
      >
        {text}
      </Text>
      <View className="gap-0.5 border-l border-primary pl-4">
        <Text role="heading" variant="subheading">
          {line.work}
        </Text>
        <Text variant="caption" tone="muted">
          {formatByline(line)}
        </Text>
      </View>
    </View>
  );
}

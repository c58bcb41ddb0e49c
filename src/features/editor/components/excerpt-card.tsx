import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { createExcerpt } from '@/utils/create-excerpt';
import { formatCount } from '@/utils/format-count';

interface ExcerptCardProps {
  label: string;
  text: string;
  wordCount: number;
  onPress: () => void;
  title?: string;
}

/** One choice among passages or versions of a draft. */
export function ExcerptCard({
  label,
  title,
  text,
  wordCount,
  onPress,
}: ExcerptCardProps): ReactElement {
  const excerpt = createExcerpt(text);
  const countLabel = formatCount(wordCount, 'word');
  const accessibleName = [label, title, countLabel, excerpt].filter(Boolean).join('. ');
  return (
    <PressableCard aria-label={accessibleName} onPress={onPress} className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <Text variant="label" tone="primary">
          {label}
        </Text>
        <Text variant="footnote" tone="muted">
          {countLabel}
        </Text>
      </View>
      {title !== undefined && <Text variant="heading">{title}</Text>}
      <Text variant="reading" tone="muted" numberOfLines={2} className="text-[17px] leading-[24px]">
        {excerpt}
      </Text>
    </PressableCard>
  );
}

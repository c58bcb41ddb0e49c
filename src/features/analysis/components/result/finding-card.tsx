import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';

import { useLessonLink } from '../../hooks/use-lesson-link';
import { collapseWhitespace } from '../../utils/passage-layout';
import type { ResultFinding } from '../../utils/result-sections';

const CHANGE_PREFIXES = { new: 'New · ', remaining: 'Remains · ', uncompared: '' };

const getClassName = tv({
  base: 'border border-border bg-card',
  variants: { isSelected: { true: 'border-primary' } },
});

interface FindingCardProps {
  finding: ResultFinding;
  isSelected: boolean;
  onSelect: () => void;
  onFix: () => void;
  onDismiss: () => void;
}

export function FindingCard({
  finding,
  isSelected,
  onSelect,
  onFix,
  onDismiss,
}: FindingCardProps): ReactElement {
  const lessonLink = useLessonLink(finding);
  const quote = collapseWhitespace(finding.quote);
  const { isRevised, change = 'uncompared' } = finding;
  const title = (isRevised ? 'Revised · ' : CHANGE_PREFIXES[change]) + finding.title;
  return (
    <View className={getClassName({ isSelected })}>
      <View className="flex-row items-center gap-3 px-4">
        <Text variant="label" tone={isRevised ? 'muted' : 'primary'} className="flex-1 py-2">
          {title}
        </Text>
        <Pressable
          aria-label={`I meant this: ${quote}`}
          onPress={onDismiss}
          className="min-h-11 max-w-[40%] justify-center"
        >
          <Text variant="footnote" tone="muted" className="underline">
            I meant this
          </Text>
        </Pressable>
      </View>
      <Pressable
        aria-label={`“${quote}” ${finding.reason}`}
        aria-selected={isSelected}
        accessibilityHint="Shows the phrase in the passage"
        haptic="select"
        onPress={onSelect}
        className="gap-2 px-4 pb-4"
      >
        <Text variant="quotation" className={isRevised ? 'line-through' : undefined}>
          “{quote}”
        </Text>
        <Text variant="caption" className="leading-[22px]">
          {finding.reason}
        </Text>
      </Pressable>
      <View className="flex-row flex-wrap justify-between gap-x-4 border-t border-border px-4">
        <TextButton label="Fix in draft" aria-label={`Fix in draft: ${quote}`} onPress={onFix} />
        {lessonLink && <TextButton tone="muted" {...lessonLink} />}
      </View>
    </View>
  );
}

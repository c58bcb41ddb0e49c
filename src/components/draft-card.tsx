import type { ReactElement } from 'react';

import { PressableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { DraftSummary } from '@/services/storage/records/draft';
import { useDeviceStore } from '@/stores/stores-context';
import { formatCount } from '@/utils/format-count';
import { formatRecentDate } from '@/utils/format-date';
import { formatDraftTitle } from '@/utils/format-draft-title';

interface DraftCardProps {
  summary: DraftSummary;
  onOpen: (draftId: string) => void;
  /** Replaces the summary's excerpt, as a search match does. */
  excerpt?: string;
}

export function DraftCard({
  summary,
  onOpen,
  excerpt = summary.excerpt,
}: DraftCardProps): ReactElement {
  // Renders again at midnight, when "Today" becomes "Yesterday".
  useDeviceStore((state) => state.localDate);
  const title = formatDraftTitle(summary.title);
  const details = `${formatCount(summary.wordCount, 'word')} · ${formatRecentDate(summary.updatedAt)}`;
  return (
    <PressableCard
      aria-label={`${title}. ${details}. ${excerpt}`}
      onPress={() => onOpen(summary.id)}
      className="gap-1.5"
    >
      <Text variant="heading" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="reading" tone="muted" numberOfLines={2} className="text-[17px] leading-[24px]">
        {excerpt}
      </Text>
      <Text variant="footnote" tone="muted" className="mt-1">
        {details}
      </Text>
    </PressableCard>
  );
}

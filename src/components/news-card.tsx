import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import type { ReactElement } from 'react';

import { PressableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { NewsItem } from '@/services/api/types';
import { formatRecentDate } from '@/utils/format-date';

dayjs.extend(relativeTime);

/** "2 hours ago" for earlier today, and otherwise a date. */
function formatPublicationTime(timestamp: string): string {
  const time = dayjs(timestamp);
  const now = dayjs();
  return time.isSame(now, 'day') && time.isBefore(now)
    ? time.from(now)
    : formatRecentDate(timestamp);
}

interface NewsCardProps {
  item: NewsItem;
  onOpenUrl: (url: string) => void;
  maxLineCount?: number;
}

export function NewsCard({ item, onOpenUrl, maxLineCount }: NewsCardProps): ReactElement {
  const details = `${item.source} · ${formatPublicationTime(item.publishedAt)}`;
  return (
    <PressableCard
      role="link"
      aria-label={`${item.headline}. ${details}`}
      onPress={() => onOpenUrl(item.url)}
      className="gap-2"
    >
      <Text variant="subheading" numberOfLines={maxLineCount}>
        {item.headline}
      </Text>
      <Text variant="caption" tone="muted">
        {details}
      </Text>
    </PressableCard>
  );
}

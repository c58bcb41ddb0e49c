import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import type { ReactElement } from 'react';

import { PressableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { NewsItem } from '@/services/api/types';

dayjs.extend(relativeTime);

interface NewsCardProps {
  item: NewsItem;
  onOpenUrl: (url: string) => void;
  maxLineCount?: number;
}

export function NewsCard({ item, onOpenUrl, maxLineCount }: NewsCardProps): ReactElement {
  const details = `${item.source} · ${dayjs(item.publishedAt).fromNow()}`;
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

import type { ReactElement } from 'react';

import { useNews } from '@/hooks/use-news';

import { createNewsTeaser } from '../utils/news-teaser';
import { ExploreCard } from './explore-card';

export function NewsTeaser({ onPress }: { onPress: () => void }): ReactElement {
  const { headline = 'From the literary press', caption } = createNewsTeaser(useNews().state);
  return (
    <ExploreCard isCompact label="News" title={headline} caption={caption} onPress={onPress} />
  );
}

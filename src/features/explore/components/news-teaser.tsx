import type { ReactElement } from 'react';

import { NEWS_NOTICES } from '@/constants/news-notices';
import { useNews, type NewsState } from '@/hooks/use-news';
import { createExcerpt } from '@/utils/create-excerpt';

import { ExploreCard } from './explore-card';

const MAX_HEADLINE_LENGTH = 42;

function describeNews(state: NewsState): { title: string; caption: string } {
  if (state.status !== 'loaded') {
    return { title: 'From the literary press', caption: NEWS_NOTICES[state.status].title };
  }
  const [{ headline, source }] = state.items;
  return { title: createExcerpt(headline, MAX_HEADLINE_LENGTH), caption: source };
}

export function NewsTeaser({ onPress }: { onPress: () => void }): ReactElement {
  const { state } = useNews();
  return <ExploreCard isCompact label="News" onPress={onPress} {...describeNews(state)} />;
}

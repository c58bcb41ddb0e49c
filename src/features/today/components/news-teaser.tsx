import type { ReactElement } from 'react';

import { NewsCard } from '@/components/news-card';
import { Notice } from '@/components/notice';
import { NEWS_NOTICES } from '@/constants/news-notices';
import { useNews } from '@/hooks/use-news';
import { useOpenUrl } from '@/hooks/use-open-url';

export function NewsTeaser(): ReactElement {
  const { state, refreshNews } = useNews();
  const openUrl = useOpenUrl();
  if (state.status === 'loaded') {
    return <NewsCard item={state.items[0]} maxLineCount={2} onOpenUrl={openUrl} />;
  }
  const action =
    state.status === 'failed' ? { label: 'Fetch the news', onPress: refreshNews } : undefined;
  return <Notice {...NEWS_NOTICES[state.status]} action={action} />;
}

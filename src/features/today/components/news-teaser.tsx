import type { ReactElement } from 'react';

import { NewsCard } from '@/components/news-card';
import { Notice } from '@/components/notice';
import { useNews } from '@/hooks/use-news';
import { useOpenUrl } from '@/hooks/use-open-url';

export function NewsTeaser(): ReactElement {
  const { state, refreshNews } = useNews();
  const openUrl = useOpenUrl();
  switch (state.status) {
    case 'loading':
      return (
        <Notice icon="newspaper" title="Fetching the news" message="From the literary press." />
      );
    case 'offline':
      return (
        <Notice
          icon="wifi-off"
          title="Needs a connection"
          message="The news returns when you are online."
        />
      );
    case 'failed':
      return (
        <Notice
          icon="triangle-alert"
          title="The news did not arrive"
          message="The rest of Today is up to date."
          action={{ label: 'Fetch the news', onPress: () => void refreshNews() }}
        />
      );
    case 'loaded': {
      const [item] = state.items;
      if (item) return <NewsCard item={item} maxLineCount={2} onOpenUrl={openUrl} />;
      return <Notice icon="newspaper" title="No headlines yet" message="Look again later today." />;
    }
  }
}

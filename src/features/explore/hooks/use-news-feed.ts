import { useState } from 'react';

import { useShowToast } from '@/components/ui/toast';
import { useNews, type NewsState } from '@/hooks/use-news';

export interface NewsFeedModel {
  state: NewsState;
  /** True only during a refresh that the user asked for. */
  isRefreshing: boolean;
  refreshFeed(): Promise<void>;
}

export function useNewsFeed(): NewsFeedModel {
  const { state, refreshNews } = useNews();
  const showToast = useShowToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshFeed(): Promise<void> {
    setIsRefreshing(true);
    const isRefreshed = await refreshNews();
    setIsRefreshing(false);
    if (!isRefreshed) showToast('The news could not be refreshed.', 'failure');
  }

  return { state, isRefreshing, refreshFeed };
}

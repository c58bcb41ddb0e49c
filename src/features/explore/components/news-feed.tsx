import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { EmptyStateView } from '@/components/empty-state-view';
import { LoadingView } from '@/components/loading-view';
import { NewsCard } from '@/components/news-card';
import { ScreenList } from '@/components/screen/screen-list';
import { NEWS_NOTICES } from '@/constants/news-notices';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useThemeColor } from '@/hooks/use-theme-color';

import type { NewsFeedModel } from '../hooks/use-news-feed';

export function NewsFeed({ state, isRefreshing, refreshFeed }: NewsFeedModel): ReactElement {
  const openUrl = useOpenUrl();
  const spinnerColor = useThemeColor('primary');
  const spinnerBackgroundColor = useThemeColor('popover');

  if (state.status !== 'loaded') {
    if (state.status === 'loading' || isRefreshing) return <LoadingView />;
    const action = { label: 'Try again', onPress: refreshFeed };
    return <EmptyStateView {...NEWS_NOTICES[state.status]} action={action} />;
  }
  return (
    <ScreenList
      data={state.items}
      keyExtractor={({ id }) => id}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshFeed}
          tintColor={spinnerColor}
          colors={[spinnerColor]}
          progressBackgroundColor={spinnerBackgroundColor}
        />
      }
      renderItem={({ item }) => <NewsCard item={item} onOpenUrl={openUrl} />}
    />
  );
}

import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { EmptyStateView } from '@/components/empty-state-view';
import { LoadingView } from '@/components/loading-view';
import { NewsCard } from '@/components/news-card';
import { ScreenList } from '@/components/screen/screen-list';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useThemeColor } from '@/hooks/use-theme-color';

import type { NewsFeedModel } from '../hooks/use-news-feed';

const EMPTY_STATES = {
  offline: {
    icon: 'wifi-off',
    title: 'Needs a connection',
    message: 'The library and the map work without one.',
  },
  failed: {
    icon: 'triangle-alert',
    title: 'The news would not load',
    message: 'Try again in a moment.',
  },
  loaded: {
    icon: 'newspaper',
    title: 'No headlines yet',
    message: 'New articles arrive through the day.',
  },
} as const;

export function NewsFeed({ state, isRefreshing, refreshFeed }: NewsFeedModel): ReactElement {
  const openUrl = useOpenUrl();
  const spinnerColor = useThemeColor('primary');
  const spinnerBackgroundColor = useThemeColor('popover');
  const items = state.status === 'loaded' ? state.items : [];

  if (state.status === 'loading' || (isRefreshing && items.length === 0)) return <LoadingView />;
  if (items.length === 0) {
    const action = { label: 'Try again', onPress: refreshFeed };
    return <EmptyStateView {...EMPTY_STATES[state.status]} action={action} />;
  }
  return (
    <ScreenList
      data={items}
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

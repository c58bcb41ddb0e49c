import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { StackHeader } from '@/components/screen/stack-header';
import { IconButton } from '@/components/ui/icon-button';
import { NewsFeed } from '@/features/explore/components/news-feed';
import { useNewsFeed } from '@/features/explore/hooks/use-news-feed';

export function NewsScreen(): ReactElement {
  const feed = useNewsFeed();
  return (
    <Screen>
      <StackHeader
        title="News"
        action={
          <IconButton
            icon="rotate-ccw"
            label="Refresh"
            disabled={feed.isRefreshing}
            onPress={feed.refreshFeed}
          />
        }
      />
      <NewsFeed {...feed} />
    </Screen>
  );
}

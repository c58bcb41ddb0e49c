import type { ReactElement } from 'react';

import { ListCaption } from '@/components/library/list-caption';
import { ScreenList } from '@/components/screen/screen-list';
import { useContentAccess } from '@/hooks/use-content-access';
import { useOpenLibraryItem } from '@/hooks/use-open-library-item';
import { useContentStore } from '@/stores/stores-context';
import { formatOpenCount } from '@/utils/library-labels';
import { sortUnlockedFirst } from '@/utils/sort-unlocked-first';

import { RecommendationCard } from './recommendation-card';

interface RecommendationListProps {
  /** The recommendation to list before the others. */
  firstItemId?: string;
}

export function RecommendationList({ firstItemId }: RecommendationListProps): ReactElement {
  const recommendations = useContentStore((state) => state.library.recommendations);
  const { isLocked } = useContentAccess();
  const { openRecommendation } = useOpenLibraryItem();
  const items = sortUnlockedFirst(recommendations, isLocked).sort(
    (left, right) => Number(right.id === firstItemId) - Number(left.id === firstItemId),
  );
  return (
    <ScreenList
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={(item) => (isLocked(item) ? 'locked' : 'open')}
      ListHeaderComponent={<ListCaption text={formatOpenCount(items, isLocked)} />}
      renderItem={({ item }) => (
        <RecommendationCard
          recommendation={item}
          isLocked={isLocked(item)}
          onUnlock={() => openRecommendation(item)}
        />
      )}
    />
  );
}

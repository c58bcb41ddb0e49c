import type { ReactElement } from 'react';

import { useContentAccess } from '@/hooks/use-content-access';
import type { RootStackParamList } from '@/navigation/routes';
import { useContentStore, useDeviceStore } from '@/stores/stores-context';
import { formatOpenCount } from '@/utils/library-labels';

import { selectDailyItem } from '../utils/select-daily-item';
import { ExploreCard } from './explore-card';

interface RecommendsTeaserProps {
  onPress: (params: RootStackParamList['Recommends']) => void;
}

export function RecommendsTeaser({ onPress }: RecommendsTeaserProps): ReactElement {
  const recommendations = useContentStore((state) => state.library.recommendations);
  const localDate = useDeviceStore((state) => state.localDate);
  const { isLocked } = useContentAccess();
  const openItems = recommendations.filter((item) => !isLocked(item));
  const featuredItem = selectDailyItem(openItems, localDate);
  return (
    <ExploreCard
      isCompact
      label="Recommends"
      title={featuredItem?.title ?? 'Chosen for lasting effect'}
      caption={featuredItem?.creator ?? formatOpenCount(recommendations, isLocked)}
      onPress={() => onPress(featuredItem && { recommendationId: featuredItem.id })}
    />
  );
}

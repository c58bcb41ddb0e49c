import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { useContentAccess } from '@/hooks/use-content-access';
import { useContentStore, useDeviceStore } from '@/stores/stores-context';
import { createExcerpt } from '@/utils/create-excerpt';
import { formatByline, formatOpenCount } from '@/utils/library-labels';
import { removeMarkdown } from '@/utils/remove-markdown';

import { selectDailyItem } from '../utils/select-daily-item';
import { ExploreCard } from './explore-card';

const LABEL = 'Recommends';
const EXCERPT_LENGTH = 110;

interface RecommendsTeaserProps {
  onPress: (params?: { recommendationId: string }) => void;
}

export function RecommendsTeaser({ onPress }: RecommendsTeaserProps): ReactElement {
  const recommendations = useContentStore((state) => state.library.recommendations);
  const localDate = useDeviceStore((state) => state.localDate);
  const { isLocked } = useContentAccess();
  const openItems = recommendations.filter((item) => !isLocked(item));
  const featuredItem = selectDailyItem(openItems, localDate);

  if (!featuredItem) {
    return (
      <ExploreCard
        label={LABEL}
        title="Chosen for lasting effect"
        caption={formatOpenCount(recommendations, isLocked)}
        onPress={onPress}
      />
    );
  }
  const { id, title, creator, year, reason = '' } = featuredItem;
  return (
    <ExploreCard
      label={LABEL}
      title={title}
      caption={formatByline({ author: creator, year })}
      onPress={() => onPress({ recommendationId: id })}
    >
      <Text variant="subtitle" className="mt-1.5">
        {createExcerpt(removeMarkdown(reason), EXCERPT_LENGTH)}
      </Text>
    </ExploreCard>
  );
}

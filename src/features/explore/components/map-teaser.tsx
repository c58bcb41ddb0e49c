import type { ReactElement } from 'react';

import { MapPreview } from '@/features/map/components/map-preview';
import { useContentAccess } from '@/hooks/use-content-access';
import { useContentStore } from '@/stores/stores-context';
import { formatOpenCount } from '@/utils/library-labels';

import { ExploreCard } from './explore-card';

export function MapTeaser({ onPress }: { onPress: () => void }): ReactElement {
  const locations = useContentStore((state) => state.library.locations);
  const { isLocked } = useContentAccess();
  return (
    <ExploreCard
      label="Map"
      title="Dark and haunted places"
      caption={formatOpenCount(locations, isLocked)}
      onPress={onPress}
      artwork={<MapPreview locations={locations} />}
    />
  );
}

import type { ReactElement } from 'react';

import { UnavailableItemView } from '@/components/library/unavailable-item-view';
import { LocationDetail } from '@/features/archive/components/location-detail';
import { useLibraryItem } from '@/hooks/use-library-item';
import type { RootScreenProps } from '@/navigation/routes';

export function LocationDetailScreen({ route }: RootScreenProps<'LocationDetail'>): ReactElement {
  const state = useLibraryItem((library) => library.locations, route.params.locationId);
  if (state.status === 'open') return <LocationDetail location={state.item} />;
  return <UnavailableItemView title="Place" status={state.status} reason="location" />;
}

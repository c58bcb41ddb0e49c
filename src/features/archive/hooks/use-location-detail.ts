import { useNavigation } from '@react-navigation/native';

import type { LibraryLink } from '@/components/library/library-row';
import { useLibraryLinks } from '@/hooks/use-library-links';
import type { Location } from '@/services/api/types';
import { useContentStore } from '@/stores/stores-context';

import { createLocationSource } from '../utils/draft-sources';
import { createLocationShareContent } from '../utils/share-content';

interface LocationDetailModel {
  folkloreLinks: LibraryLink[];
  showOnMap(): void;
  shareCard(): void;
  startDraft(): void;
}

export function useLocationDetail(location: Location): LocationDetailModel {
  const navigation = useNavigation();
  const { createFolkloreLink } = useLibraryLinks();
  const folklore = useContentStore((state) => state.library.folklore);
  return {
    folkloreLinks: folklore
      .filter(({ id }) => location.folkloreIds.includes(id))
      .map(createFolkloreLink),
    showOnMap: () => navigation.navigate('Map', { locationId: location.id }, { pop: true }),
    shareCard: () => navigation.navigate('ShareCard', createLocationShareContent(location)),
    startDraft: () => navigation.navigate('Compass', { source: createLocationSource(location) }),
  };
}

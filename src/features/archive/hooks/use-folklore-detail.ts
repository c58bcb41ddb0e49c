import { useNavigation } from '@react-navigation/native';

import type { LibraryLink } from '@/components/library/library-row';
import { useContentAccess } from '@/hooks/use-content-access';
import { useLibraryLinks } from '@/hooks/use-library-links';
import type { FolkloreEntry, Location } from '@/services/api/types';
import { useContentStore } from '@/stores/stores-context';
import { sortUnlockedFirst } from '@/utils/sort-unlocked-first';

import { createFolkloreSource } from '../utils/draft-sources';
import { createFolkloreShareContent } from '../utils/share-content';

interface FolkloreDetailModel {
  locations: Location[];
  locationLinks: LibraryLink[];
  /** Absent for an entry with no locations. */
  showOnMap?: () => void;
  shareCard(): void;
  startDraft(): void;
}

export function useFolkloreDetail(entry: FolkloreEntry): FolkloreDetailModel {
  const navigation = useNavigation();
  const { isLocked } = useContentAccess();
  const { createLocationLink } = useLibraryLinks();
  const allLocations = useContentStore((state) => state.library.locations);
  const locations = sortUnlockedFirst(
    allLocations.filter(({ folkloreIds }) => folkloreIds.includes(entry.id)),
    isLocked,
  );
  const [firstLocation] = locations;
  return {
    locations,
    locationLinks: locations.map(createLocationLink),
    showOnMap:
      firstLocation &&
      (() => navigation.navigate('Map', { locationId: firstLocation.id }, { pop: true })),
    shareCard: () => navigation.navigate('ShareCard', createFolkloreShareContent(entry)),
    startDraft: () => navigation.navigate('Compass', { source: createFolkloreSource(entry) }),
  };
}

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import type { LibraryLink } from '@/components/library/library-row';
import { useContentAccess } from '@/hooks/use-content-access';
import { useLibraryLinks } from '@/hooks/use-library-links';
import { useOpenLibraryItem } from '@/hooks/use-open-library-item';
import type { RootStackParamList } from '@/navigation/routes';
import type { FolkloreEntry, Location } from '@/services/api/types';
import { useContentStore } from '@/stores/stores-context';

import type { Cluster } from '../utils/clusters';
import type { IsLocked } from '../utils/labels';

interface MapScreenModel {
  locations: Location[];
  selectedLocations: Location[];
  /** The entries that the first selected location links to. */
  relatedFolklore: FolkloreEntry[];
  isListVisible: boolean;
  isSheetOpen: boolean;
  isLocked: IsLocked;
  toggleList: () => void;
  selectLocations: (locations: Cluster['locations']) => void;
  clearSelection: () => void;
  createLocationLink: (location: Location) => LibraryLink;
  openLocation: (location: Location) => void;
  openFolkloreEntry: (entry: FolkloreEntry) => void;
}

export function useMapScreen(params: RootStackParamList['Map']): MapScreenModel {
  const locations = useContentStore((state) => state.library.locations);
  const folklore = useContentStore((state) => state.library.folklore);
  const { isLocked } = useContentAccess();
  const { openLocation, openFolkloreEntry } = useOpenLibraryItem();
  const { createLocationLink } = useLibraryLinks();
  const isFocused = useIsFocused();
  const [isListVisible, setIsListVisible] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [appliedParams, setAppliedParams] = useState<typeof params>();

  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setSelectedIds([params.locationId]);
    setIsListVisible(false);
  }

  const selectedLocations = useMemo(
    () => locations.filter(({ id }) => selectedIds.includes(id)),
    [locations, selectedIds],
  );

  function selectLocations(markerLocations: Cluster['locations']): void {
    const [location] = markerLocations;
    if (markerLocations.length === 1 && isLocked(location)) openLocation(location);
    else setSelectedIds(markerLocations.map(({ id }) => id));
  }

  return {
    locations,
    selectedLocations,
    relatedFolklore: folklore.filter(({ id }) => selectedLocations[0]?.folkloreIds.includes(id)),
    isListVisible,
    // The sheet renders above the navigator, so it would also cover a screen pushed over the map.
    isSheetOpen: selectedLocations.length > 0 && isFocused && !isListVisible,
    isLocked,
    toggleList: () => setIsListVisible(!isListVisible),
    selectLocations,
    clearSelection: useCallback(() => setSelectedIds([]), []),
    createLocationLink,
    openLocation,
    openFolkloreEntry,
  };
}

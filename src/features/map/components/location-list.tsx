import type { ReactElement } from 'react';

import { LibraryRow } from '@/components/library/library-row';
import { ListCaption } from '@/components/library/list-caption';
import { ScreenList } from '@/components/screen/screen-list';
import { useLibraryLinks } from '@/hooks/use-library-links';
import type { Location } from '@/services/api/types';
import { formatOpenCount } from '@/utils/library-labels';

import type { IsLocked } from '../utils/labels';
import { sortLocations } from '../utils/sort-locations';

interface LocationListProps {
  locations: Location[];
  isLocked: IsLocked;
}

export function LocationList({ locations, isLocked }: LocationListProps): ReactElement {
  const { createLocationLink } = useLibraryLinks();
  return (
    <ScreenList
      data={sortLocations(locations, isLocked)}
      keyExtractor={({ id }) => id}
      ItemSeparatorComponent={null}
      ListHeaderComponent={<ListCaption text={formatOpenCount(locations, isLocked)} />}
      renderItem={({ item }) => <LibraryRow link={createLocationLink(item)} />}
    />
  );
}

import { useState, type ReactElement } from 'react';

import { LibraryRow } from '@/components/library/library-row';
import { ListCaption } from '@/components/library/list-caption';
import { ScreenList } from '@/components/screen/screen-list';
import { useContentAccess } from '@/hooks/use-content-access';
import { useLibraryLinks } from '@/hooks/use-library-links';
import { useContentStore } from '@/stores/stores-context';
import { formatOpenCount } from '@/utils/library-labels';

import { createFolkloreRows, type FolkloreRow, type RegionFilter } from '../utils/folklore-rows';
import { RegionHeader } from './region-header';
import { RegionPicker } from './region-picker';

export function FolkloreList(): ReactElement {
  const folklore = useContentStore((state) => state.library.folklore);
  const [filter, setFilter] = useState<RegionFilter>('all');
  const { isLocked } = useContentAccess();
  const { createFolkloreLink } = useLibraryLinks();

  function renderRow({ item: row }: { item: FolkloreRow }): ReactElement {
    if (row.type === 'region') return <RegionHeader region={row.id} countLabel={row.countLabel} />;
    return <LibraryRow link={createFolkloreLink(row.entry)} />;
  }

  return (
    <ScreenList
      data={createFolkloreRows(folklore, filter, isLocked)}
      keyExtractor={({ type, id }) => `${type}:${id}`}
      getItemType={({ type }) => type}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <>
          <ListCaption text={formatOpenCount(folklore, isLocked)} />
          <RegionPicker filter={filter} onSelect={setFilter} />
        </>
      }
      renderItem={renderRow}
    />
  );
}

import type { ReactElement } from 'react';

import { ListCaption } from '@/components/library/list-caption';
import { ScreenList } from '@/components/screen/screen-list';
import { useContentAccess } from '@/hooks/use-content-access';
import { useOpenLibraryItem } from '@/hooks/use-open-library-item';
import { useContentStore } from '@/stores/stores-context';
import { formatOpenCount } from '@/utils/library-labels';

import { EssayCard } from './essay-card';

export function EssayList(): ReactElement {
  const essays = useContentStore((state) => state.library.essays);
  const { isLocked } = useContentAccess();
  const { openEssay } = useOpenLibraryItem();
  return (
    <ScreenList
      data={essays}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={<ListCaption text={formatOpenCount(essays, isLocked)} />}
      renderItem={({ item }) => (
        <EssayCard essay={item} isLocked={isLocked(item)} onOpen={openEssay} />
      )}
    />
  );
}

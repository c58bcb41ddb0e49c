import type { ReactElement } from 'react';

import { ListCaption } from '@/components/library/list-caption';
import { ScreenList } from '@/components/screen/screen-list';
import { useContentAccess } from '@/hooks/use-content-access';
import { useOpenLibraryItem } from '@/hooks/use-open-library-item';
import type { Line } from '@/services/api/types';
import { useContentStore } from '@/stores/stores-context';
import { formatOpenCount } from '@/utils/library-labels';

import { LineCard } from './line-card';

export type LineFilter = Line['kind'] | 'all';

export function LineList({ filter }: { filter: LineFilter }): ReactElement {
  const allLines = useContentStore((state) => state.library.lines);
  const { isLocked } = useContentAccess();
  const { openLine } = useOpenLibraryItem();
  const lines = allLines.filter(({ kind }) => filter === 'all' || kind === filter);
  return (
    <ScreenList
      data={lines}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={<ListCaption text={formatOpenCount(lines, isLocked)} />}
      renderItem={({ item }) => (
        <LineCard line={item} isLocked={isLocked(item)} onOpen={openLine} />
      )}
    />
  );
}

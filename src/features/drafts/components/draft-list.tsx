import type { ReactElement } from 'react';

import { DraftCard } from '@/components/draft-card';
import { ScreenList } from '@/components/screen/screen-list';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/utils/format-count';

import type { DraftListModel } from '../hooks/use-draft-list';
import { DraftListPlaceholder } from './draft-list-placeholder';

interface DraftListProps {
  list: DraftListModel;
  /** Hidden during a search, so that matches appear above the keyboard. */
  header: ReactElement;
  onOpenDraft: (draftId: string) => void;
}

export function DraftList({ list, header, onOpenDraft }: DraftListProps): ReactElement {
  const isSearching = list.query !== '';
  if (list.status !== 'loaded') {
    return (
      <ScreenScrollView gap={0} keyboardDismissMode="on-drag">
        {!isSearching && header}
        <DraftListPlaceholder
          status={list.status}
          onRetry={list.reloadRecords}
          onClearSearch={() => list.setQuery('')}
        />
      </ScreenScrollView>
    );
  }

  const countLabel = formatCount(list.matches.length, isSearching ? 'matching draft' : 'draft');
  return (
    <ScreenList
      // Remounts at the top when a search starts or ends.
      key={String(isSearching)}
      data={list.matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <DraftCard summary={item} excerpt={list.getMatchExcerpt(item.id)} onOpen={onOpenDraft} />
      )}
      ListHeaderComponent={
        <>
          {!isSearching && header}
          <Text aria-live="polite" variant="label" tone="muted" className="pt-2 pb-3">
            {countLabel}
          </Text>
        </>
      }
    />
  );
}

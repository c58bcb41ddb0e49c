import { memo, type ReactElement } from 'react';

import { LibraryRow, type LibraryLink } from '@/components/library/library-row';
import { ListCaption } from '@/components/library/list-caption';
import { ScreenList } from '@/components/screen/screen-list';
import { useLibraryLinks, type LibraryLinkFactories } from '@/hooks/use-library-links';
import { formatCount } from '@/utils/format-count';

import type { SearchResult } from '../utils/search-library';
import { SearchSnippet } from './search-snippet';

function createResultLink({ kind, item }: SearchResult, links: LibraryLinkFactories): LibraryLink {
  switch (kind) {
    case 'book':
      return links.createBookLink(item);
    case 'essay':
      return links.createEssayLink(item);
    case 'folklore':
      return links.createFolkloreLink(item);
    case 'location':
      return links.createLocationLink(item);
    case 'line':
      return links.createLineLink(item);
    case 'club':
      return links.createClubLink(item);
    case 'recommendation':
      return links.createRecommendationLink(item);
  }
}

interface SearchResultListProps {
  results: SearchResult[];
}

export const SearchResultList = memo(function SearchResultList({
  results,
}: SearchResultListProps): ReactElement {
  const links = useLibraryLinks();
  return (
    <ScreenList
      data={results}
      keyExtractor={({ kind, item }) => `${kind}:${item.id}`}
      ItemSeparatorComponent={null}
      ListHeaderComponent={<ListCaption text={formatCount(results.length, 'result')} />}
      renderItem={({ item: result }) => (
        <LibraryRow isCategoryVisible link={createResultLink(result, links)}>
          {result.textMatch && <SearchSnippet textMatch={result.textMatch} />}
        </LibraryRow>
      )}
    />
  );
});

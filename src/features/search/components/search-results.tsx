import type { ReactElement } from 'react';

import { EmptyStateView } from '@/components/empty-state-view';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';

import type { SearchResult } from '../utils/search-library';
import { SearchResultList } from './search-result-list';

export function SearchResults({ results }: { results?: SearchResult[] }): ReactElement {
  if (results?.length) return <SearchResultList results={results} />;
  return (
    <ScreenScrollView>
      {results ? (
        <EmptyStateView
          icon="search-x"
          title="Nothing found"
          message="Try fewer words or another spelling."
        />
      ) : (
        <EmptyStateView
          icon="library"
          title="The whole library"
          message="Find a book, a creature, a place or a phrase that you half remember."
        />
      )}
    </ScreenScrollView>
  );
}

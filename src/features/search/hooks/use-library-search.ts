import { useDeferredValue, useMemo, useState } from 'react';

import { useContentStore } from '@/stores/stores-context';

import { searchLibrary, type SearchResult } from '../utils/search-library';

interface LibrarySearch {
  query: string;
  /** The query that `results` answer, which may lag behind `query`. */
  deferredQuery: string;
  /** Undefined until something is typed. */
  results: SearchResult[] | undefined;
  setQuery(query: string): void;
}

export function useLibrarySearch(): LibrarySearch {
  const library = useContentStore((state) => state.library);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const results = useMemo(
    () => (deferredQuery === '' ? undefined : searchLibrary(library, deferredQuery)),
    [library, deferredQuery],
  );
  return { query, deferredQuery, results, setQuery };
}

import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { DraftSummary } from '@/services/storage/records/draft';
import type { LoadStatus } from '@/stores/load-status';
import { useDraftsStore } from '@/stores/stores-context';
import { splitWords } from '@/utils/split-words';

import {
  createSearchIndex,
  filterDrafts,
  findMatchExcerpt,
  type SearchIndex,
} from '../utils/draft-search';

export interface DraftSearch {
  searchStatus: LoadStatus;
  matches: DraftSummary[];
  getMatchExcerpt(draftId: string): string | undefined;
}

interface IndexState {
  status: LoadStatus;
  index: SearchIndex;
}

const EMPTY_INDEX: SearchIndex = new Map();

/** Searches whole drafts. Bodies are read only while there is a query and the screen is focused. */
export function useDraftSearch(summaries: DraftSummary[], query: string): DraftSearch {
  const readAllDrafts = useDraftsStore((state) => state.readAllDrafts);
  const [{ status, index }, setIndexState] = useState<IndexState>({
    status: 'loading',
    index: EMPTY_INDEX,
  });
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => splitWords(deferredQuery), [deferredQuery]);
  const matches = useMemo(() => filterDrafts(summaries, index, terms), [summaries, index, terms]);
  const isIndexNeeded = useIsFocused() && terms.length > 0;

  useEffect(() => {
    if (!isIndexNeeded) return;
    readAllDrafts().then(
      (drafts) => setIndexState({ status: 'loaded', index: createSearchIndex(drafts) }),
      () => setIndexState({ status: 'failed', index: EMPTY_INDEX }),
    );
  }, [isIndexNeeded, readAllDrafts, summaries]);

  return {
    searchStatus: terms.length > 0 ? status : 'loaded',
    matches,
    getMatchExcerpt: (draftId) => findMatchExcerpt(index.get(draftId)?.body ?? '', terms),
  };
}

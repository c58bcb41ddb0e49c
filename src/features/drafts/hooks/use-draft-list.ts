import { useState } from 'react';

import { loadUserState } from '@/stores/create-stores';
import { useDeviceStore, useDraftsStore, useStores } from '@/stores/stores-context';

import { getDraftListStatus, type DraftListStatus } from '../utils/get-draft-list-status';
import { useDraftSearch, type DraftSearch } from './use-draft-search';

export interface DraftListModel extends Omit<DraftSearch, 'searchStatus'> {
  status: DraftListStatus;
  hasDrafts: boolean;
  unreadableCount: number;
  query: string;
  setQuery(query: string): void;
  reloadRecords(): void;
}

export function useDraftList(): DraftListModel {
  const stores = useStores();
  const summaries = useDraftsStore((state) => state.summaries);
  const loadStatus = useDraftsStore((state) => state.loadStatus);
  const unreadableKeys = useDeviceStore((state) => state.unreadableKeys);
  const [query, setQuery] = useState('');
  const { searchStatus, matches, getMatchExcerpt } = useDraftSearch(summaries, query);
  const hasDrafts = summaries.length > 0;

  // The search box disappears with the last draft, and its query must not hide the next one.
  if (!hasDrafts && query !== '') setQuery('');

  return {
    status: getDraftListStatus({
      loadStatus,
      searchStatus,
      draftCount: summaries.length,
      matchCount: matches.length,
      unreadableKeys,
    }),
    matches,
    getMatchExcerpt,
    hasDrafts,
    unreadableCount: unreadableKeys.length,
    query,
    setQuery,
    reloadRecords: () => void loadUserState(stores),
  };
}

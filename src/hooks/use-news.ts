import { useQuery } from '@tanstack/react-query';

import type { NewsItem } from '@/services/api/types';
import { useContentStore, useDeviceStore } from '@/stores/stores-context';

import { useAdapters } from './use-adapters';

const STALE_TIME_MS = 15 * 60_000;

export type NewsState =
  | { status: 'offline' | 'loading' | 'failed' | 'empty' }
  | { status: 'loaded'; items: [NewsItem, ...NewsItem[]] };

export interface News {
  state: NewsState;
  /** Resolves to false if the request failed. */
  refreshNews(): Promise<boolean>;
}

/** The daily feed's news, newest first, or the pack's snapshot when the feed fails. */
export function useNews(): News {
  const { api } = useAdapters();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const isForeground = useDeviceStore((state) => state.isForeground);
  const localDate = useDeviceStore((state) => state.localDate);
  const snapshot = useContentStore((state) => state.library.news);
  const loadLibrary = useContentStore((state) => state.loadLibrary);
  const query = useQuery({
    queryKey: ['daily', localDate],
    queryFn: () =>
      api.fetchDaily(localDate).catch(async (error: unknown) => {
        await loadLibrary();
        throw error;
      }),
    enabled: isOnline && isForeground,
    staleTime: STALE_TIME_MS,
    gcTime: Infinity,
    retry: false,
  });

  function getState(): NewsState {
    if (!isOnline) return { status: 'offline' };
    if (query.isPending) return { status: 'loading' };
    const [latestItem, ...olderItems] = query.data?.news ?? snapshot;
    if (latestItem) return { status: 'loaded', items: [latestItem, ...olderItems] };
    return { status: query.data ? 'empty' : 'failed' };
  }

  return { state: getState(), refreshNews: async () => (await query.refetch()).isSuccess };
}

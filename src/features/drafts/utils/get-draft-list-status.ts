import { getRecordKey } from '@/services/storage/record-type';
import { DRAFT_COLLECTION } from '@/services/storage/records/draft';
import type { LoadStatus } from '@/stores/load-status';

export type DraftListStatus = 'loading' | 'failed' | 'empty' | 'no_match' | 'loaded';

interface DraftListFlags {
  loadStatus: LoadStatus;
  searchStatus: LoadStatus;
  draftCount: number;
  matchCount: number;
  unreadableKeys: string[];
}

const DRAFT_KEY_PREFIX = getRecordKey(DRAFT_COLLECTION.record, '');

export function getDraftListStatus(flags: DraftListFlags): DraftListStatus {
  if (flags.loadStatus !== 'loaded') return flags.loadStatus;
  if (flags.draftCount === 0) {
    return flags.unreadableKeys.some((key) => key.startsWith(DRAFT_KEY_PREFIX))
      ? 'failed'
      : 'empty';
  }
  if (flags.searchStatus !== 'loaded') return flags.searchStatus;
  return flags.matchCount === 0 ? 'no_match' : 'loaded';
}

import type { FolkloreEntry, Scene } from '@/services/api/types';
import { formatOpenCount, REGION_LABELS } from '@/utils/library-labels';
import { sortUnlockedFirst } from '@/utils/sort-unlocked-first';

export type Region = FolkloreEntry['region'];
export type RegionFilter = Region | 'all';

export type FolkloreRow =
  | { type: 'region'; id: Region; countLabel: string }
  | { type: 'entry'; id: string; entry: FolkloreEntry };

export const REGIONS = Object.keys(REGION_LABELS) as Region[];

export const REGION_SCENES: Record<Region, Scene> = {
  ireland: 'moor',
  scotland: 'sea',
  japan: 'mountain',
  slavic: 'forest',
  west_africa: 'river',
  other: 'fog',
};

/** A heading for each region that passes `filter` and has entries, followed by those entries. */
export function createFolkloreRows(
  folklore: FolkloreEntry[],
  filter: RegionFilter,
  isLocked: (entry: FolkloreEntry) => boolean,
): FolkloreRow[] {
  return (filter === 'all' ? REGIONS : [filter]).flatMap((region): FolkloreRow[] => {
    const entries = folklore.filter((entry) => entry.region === region);
    if (entries.length === 0) return [];
    return [
      { type: 'region', id: region, countLabel: formatOpenCount(entries, isLocked) },
      ...sortUnlockedFirst(entries, isLocked).map((entry): FolkloreRow => ({
        type: 'entry',
        id: entry.id,
        entry,
      })),
    ];
  });
}

import type { Tier } from '@/services/api/types';
import { sumLockedCounts, type Analysis } from '@/services/storage/records/analysis';

export interface UnlockOffer {
  kind: 'subscribe' | 'rerun';
  label: string;
}

/** Returns undefined when `analysis` has no locked dimension. */
export function getUnlockOffer(analysis: Analysis, tier: Tier): UnlockOffer | undefined {
  if (Object.keys(analysis.lockedFindingCounts ?? {}).length === 0) return undefined;
  if (tier === 'premium') return { kind: 'rerun', label: 'Run again in full' };

  const totalCount = sumLockedCounts(analysis.lockedFindingCounts);
  if (totalCount === 0) return { kind: 'subscribe', label: 'See the full analysis' };
  const noun = totalCount === 1 ? 'finding' : `${totalCount} findings`;
  return { kind: 'subscribe', label: `Read the other ${noun}` };
}

import type { Dimension } from '@/services/api/types';
import type { Analysis } from '@/services/storage/records/analysis';

export const DIMENSIONS: Dimension[] = ['voice', 'atmosphere', 'tension', 'rhythm'];

export const DIMENSION_LABELS: Record<Dimension, string> = {
  voice: 'Voice',
  atmosphere: 'Atmosphere',
  tension: 'Tension',
  rhythm: 'Rhythm',
};

/** The number of findings that the server withheld, or undefined if `dimension` is readable. */
export function getLockedCount(analysis: Analysis, dimension: Dimension): number | undefined {
  return dimension === 'atmosphere' ? undefined : analysis.lockedFindingCounts?.[dimension];
}

export function listUnlockedDimensions(analysis: Analysis): Dimension[] {
  return DIMENSIONS.filter((dimension) => getLockedCount(analysis, dimension) === undefined);
}

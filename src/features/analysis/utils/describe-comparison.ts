import type { Comparison } from '@/services/storage/records/analysis';

import { DIMENSIONS } from './dimensions';

/** States what the gone, remain and new counts cover. */
export function describeComparison({ dimensions, isPartial }: Comparison): string {
  const dimensionScope =
    dimensions.length < DIMENSIONS.length ? `, in ${dimensions.join(' and ')} only` : '';
  const textScope = isPartial ? ' Text that only one of the two read is not counted.' : '';
  return `Since the last analysis${dimensionScope}.${textScope}`;
}

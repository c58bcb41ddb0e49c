import { useWindowDimensions } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/constants/layout';

/** The width of the content column, gutters excluded. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width - 2 * GUTTER, MAX_CONTENT_WIDTH);
}

import { useWindowDimensions, type ViewStyle } from 'react-native';

import { useContentWidth } from '@/hooks/use-content-width';

import { SCROLL_EDGE_HEIGHT } from './scroll-edge-gradient';
import { useBottomInset } from './use-bottom-inset';

const END_PADDING = 32;

/** Content-container padding that centres the content column and clears both scroll edges. */
export function useScrollPadding(): ViewStyle {
  return {
    paddingHorizontal: (useWindowDimensions().width - useContentWidth()) / 2,
    paddingTop: SCROLL_EDGE_HEIGHT,
    paddingBottom: useBottomInset() + END_PADDING,
  };
}

import type { ViewStyle } from 'react-native';

export const GUTTER = 24;
export const MAX_CONTENT_WIDTH = 680;

/** The centred column, inside the gutters, that holds every screen's content. */
export const CONTENT_COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH + 2 * GUTTER,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
} satisfies ViewStyle;

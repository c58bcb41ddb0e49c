import type { PixelSize } from '@/services/sharing/sharing';

export const IMAGE_SIZE: PixelSize = { width: 1080, height: 1350 };

/** The card's layout in design units, which ShareCard scales to its rendered width. */
export const CARD_LAYOUT = {
  width: 360,
  height: 450,
  padding: 30,
  textBox: { width: 300, height: 216 },
};

import { MAX_GRID_COLUMN_COUNT } from '@/components/book-cover/cover-designs';

export const COLUMN_GAP = 12;

const TARGET_COVER_WIDTH = 108;
const MIN_COLUMN_COUNT = 2;

export interface GridLayout<Item> {
  rows: Item[][];
  coverWidth: number;
}

/** A cover's title scales with the cover, so a larger `fontScale` gives fewer columns. */
export function createGridLayout<Item>(
  items: Item[],
  contentWidth: number,
  fontScale: number,
): GridLayout<Item> {
  const idealCount = Math.round(contentWidth / (TARGET_COVER_WIDTH * fontScale + COLUMN_GAP));
  const columnCount = Math.min(MAX_GRID_COLUMN_COUNT, Math.max(MIN_COLUMN_COUNT, idealCount));
  return {
    rows: Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
      items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    ),
    coverWidth: (contentWidth - COLUMN_GAP * (columnCount - 1)) / columnCount,
  };
}

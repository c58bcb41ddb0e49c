import { useMemo, useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

interface RowOffsets<Key> {
  recordLayout(key: Key, event: LayoutChangeEvent): void;
  isMeasured(): boolean;
  getWidth(key: Key): number | undefined;
  /** The distance from the top of the first row to `ratio` of the way down the row at `index`. */
  getOffset(index: number, ratio?: number): number;
}

/** Tracks the sizes of rows that are stacked, without gaps, in the order of `keys`. */
export function useRowOffsets<Key>(keys: Key[]): RowOffsets<Key> {
  const layoutsRef = useRef(new Map<Key, LayoutRectangle>());

  return useMemo(
    () => ({
      recordLayout: (key, event) => void layoutsRef.current.set(key, event.nativeEvent.layout),
      isMeasured: () => keys.every((key) => layoutsRef.current.has(key)),
      getWidth: (key) => layoutsRef.current.get(key)?.width,
      getOffset: (index, ratio = 0) => {
        const heights = keys.map((key) => layoutsRef.current.get(key)?.height ?? 0);
        const top = heights.slice(0, index).reduce((sum, height) => sum + height, 0);
        return top + ratio * (heights[index] ?? 0);
      },
    }),
    [keys],
  );
}

import { useMemo, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface RowOffsets<Key> {
  recordLayout(key: Key, event: LayoutChangeEvent): void;
  isMeasured(): boolean;
  /** The distance from the top of the first row to `ratio` of the way down the row at `index`. */
  getOffset(index: number, ratio?: number): number;
}

/** Tracks the heights of rows that are stacked, without gaps, in the order of `keys`. */
export function useRowOffsets<Key>(keys: Key[]): RowOffsets<Key> {
  const heightsRef = useRef(new Map<Key, number>());

  return useMemo(
    () => ({
      recordLayout: (key, event) =>
        void heightsRef.current.set(key, event.nativeEvent.layout.height),
      isMeasured: () => keys.every((key) => heightsRef.current.has(key)),
      getOffset: (index, ratio = 0) => {
        const heights = keys.map((key) => heightsRef.current.get(key) ?? 0);
        const top = heights.slice(0, index).reduce((sum, height) => sum + height, 0);
        return top + ratio * (heights[index] ?? 0);
      },
    }),
    [keys],
  );
}

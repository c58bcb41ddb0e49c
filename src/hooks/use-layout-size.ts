import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
}

/** The size of the view that takes the returned `onLayout`, or null before its first layout. */
export function useLayoutSize(): [LayoutSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<LayoutSize | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports an empty layout, and its own size again when it returns.
    const isChanged = width !== size?.width || height !== size.height;
    if (width > 0 && isChanged) setSize({ width, height });
  }

  return [size, handleLayout];
}

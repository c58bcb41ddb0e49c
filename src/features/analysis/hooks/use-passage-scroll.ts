import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollViewInstance, TextLayoutEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { splitParagraphs } from '@/utils/split-paragraphs';
import type { TextRange } from '@/utils/text-diff';

import { getVerticalRatio } from '../utils/passage-layout';
import { useRowOffsets } from './use-row-offsets';

/** How far down the viewport a highlight starts, which leaves room for the rest of its quote. */
const VIEWPORT_RATIO = 0.35;

interface PassageScroll {
  paragraphs: TextRange[];
  /** Undefined until measured. */
  contentHeight: number | undefined;
  isOverflowing: boolean;
  recordViewport(event: LayoutChangeEvent): void;
  recordContentSize(width: number, height: number): void;
  recordLayout(paragraph: TextRange, event: LayoutChangeEvent): void;
  recordLines(paragraph: TextRange, event: TextLayoutEvent): void;
}

/** Measures the passage, and scrolls to `selectedOffset` whenever it or `pressCount` changes. */
export function usePassageScroll(
  passage: string,
  selectedOffset: number | undefined,
  pressCount: number,
  scrollRef: RefObject<ScrollViewInstance | null>,
): PassageScroll {
  const isMotionReduced = useReducedMotion();
  const paragraphs = useMemo(() => splitParagraphs(passage), [passage]);
  const { recordLayout, getOffset } = useRowOffsets(paragraphs);
  const lineLengthsRef = useRef(new Map<TextRange, number[]>());
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState<number>();

  useEffect(() => {
    if (selectedOffset === undefined || contentHeight === undefined) return;
    const index = paragraphs.findIndex(({ end }) => selectedOffset < end);
    const paragraph = paragraphs[index];
    if (!paragraph) return;
    const lineLengths = lineLengthsRef.current.get(paragraph);
    const ratio = getVerticalRatio(passage, paragraph, selectedOffset, lineLengths);
    const y = Math.max(0, getOffset(index, ratio) - VIEWPORT_RATIO * viewportHeight);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [
    contentHeight,
    getOffset,
    isMotionReduced,
    paragraphs,
    passage,
    pressCount,
    scrollRef,
    selectedOffset,
    viewportHeight,
  ]);

  return {
    paragraphs,
    contentHeight,
    isOverflowing: contentHeight === undefined || contentHeight > Math.ceil(viewportHeight),
    recordViewport: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    // A hidden screen measures 0, which is not the height of the text.
    recordContentSize: (_width, height) => setContentHeight(height || undefined),
    recordLayout,
    recordLines: (paragraph, { nativeEvent }) => {
      const lineLengths = nativeEvent.lines.map(({ text }) => text.length);
      lineLengthsRef.current.set(paragraph, lineLengths);
    },
  };
}

import { useMemo, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollEvent, ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  createRows,
  type ResultFinding,
  type ResultRow,
  type ResultSection,
} from '../utils/result-sections';
import { useRowOffsets } from './use-row-offsets';

/** The key under which the content above the first row is measured. */
export const LIST_HEADER_KEY = 'header';
/** While the user scrolls, the row this far below the top of the list is selected. */
const SELECTION_OFFSET = 72;
/** Scroll events for this long after `scrollToRow` come from its animation, not from the user. */
const SCROLL_ANIMATION_MS = 1000;

interface RowSelection {
  rows: ResultRow[];
  selectedSection: ResultSection | undefined;
  selectedFinding: ResultFinding | undefined;
  selectRow(key: string): void;
  scrollToRow(key: string): void;
  recordLayout(key: string, event: LayoutChangeEvent): void;
  handleScroll(event: ScrollEvent): void;
  handleDragStart(): void;
}

/** Keeps the selected dimension and finding in step with the list that `listRef` scrolls. */
export function useRowSelection(
  sections: ResultSection[],
  listRef: RefObject<ScrollViewInstance | null>,
): RowSelection {
  const isMotionReduced = useReducedMotion();
  const rows = useMemo(() => sections.flatMap(createRows), [sections]);
  const keys = useMemo(() => [LIST_HEADER_KEY, ...rows.map(({ key }) => key)], [rows]);
  const { recordLayout, getOffset } = useRowOffsets(keys);
  const [selectedKey, selectRow] = useState<string>();
  const animationEndTimeRef = useRef(0);

  const selectedIndex = Math.max(
    0,
    rows.findIndex(({ key }) => key === selectedKey),
  );
  const selectedRow = rows[selectedIndex];
  const findingRow = selectedRow?.kind === 'heading' ? rows[selectedIndex + 1] : selectedRow;

  return {
    rows,
    selectedSection: selectedRow?.section,
    selectedFinding: findingRow?.finding,
    selectRow,
    recordLayout,
    scrollToRow: (key) => {
      selectRow(key);
      animationEndTimeRef.current = performance.now() + SCROLL_ANIMATION_MS;
      listRef.current?.scrollTo({ y: getOffset(keys.indexOf(key)), animated: !isMotionReduced });
    },
    handleScroll: ({ nativeEvent }) => {
      if (performance.now() < animationEndTimeRef.current) return;
      const offset = nativeEvent.contentOffset.y + SELECTION_OFFSET;
      selectRow(keys.findLast((_, index) => getOffset(index) <= offset));
    },
    handleDragStart: () => {
      animationEndTimeRef.current = 0;
    },
  };
}

import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { LayoutChangeEvent, ScrollEvent, ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  createRows,
  findNextFinding,
  type ResultFinding,
  type ResultRow,
  type ResultSection,
} from '../utils/result-sections';
import { useRowOffsets } from './use-row-offsets';

/** The key under which the content above the first row is measured. */
export const LIST_HEADER_KEY = 'header';
/** While the user scrolls, the row this far below the top of the list is selected. */
const SELECTION_OFFSET = 72;
/** Scroll events for this long after a press come from an animation, and select nothing. */
const SCROLL_ANIMATION_MS = 1000;

interface RowSelection {
  rows: ResultRow[];
  selectedSection: ResultSection | undefined;
  selectedFinding: ResultFinding | undefined;
  /** Increases with every selection by press, also of the row that is already selected. */
  pressCount: number;
  selectRow(key: string): void;
  scrollToRow(key: string): void;
  handleLayout(key: string, event: LayoutChangeEvent): void;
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
  const { recordLayout, isMeasured, getWidth, getOffset } = useRowOffsets(keys);
  const [selectedKey, setSelectedKey] = useState<string>();
  const [pressCount, setPressCount] = useState(0);
  const [resizeCount, setResizeCount] = useState(0);
  const animationEndTimeRef = useRef(0);
  const nextFindingKey = findNextFinding(sections)?.key;

  const selectRow = useCallback((key: string): void => {
    animationEndTimeRef.current = performance.now() + SCROLL_ANIMATION_MS;
    setSelectedKey(key);
    setPressCount((count) => count + 1);
  }, []);

  function scrollToRow(key: string, animated: boolean = !isMotionReduced): void {
    selectRow(key);
    listRef.current?.scrollTo({ y: getOffset(keys.indexOf(key)), animated });
  }

  const scrollIfMeasured = useEffectEvent((key: string): void => {
    if (isMeasured()) scrollToRow(key, false);
  });

  useEffect(() => {
    if (!nextFindingKey) return;
    // A row that has just been marked as revised may change height in this frame.
    const frame = requestAnimationFrame(() => scrollIfMeasured(nextFindingKey));
    return () => cancelAnimationFrame(frame);
  }, [nextFindingKey]);

  const realignSelectedRow = useEffectEvent((): void => {
    if (!selectedKey) return;
    animationEndTimeRef.current = performance.now() + SCROLL_ANIMATION_MS;
    listRef.current?.scrollTo({ y: getOffset(keys.indexOf(selectedKey)), animated: false });
  });

  // A new width rewraps every row, which would move the selected one out of view.
  useEffect(() => realignSelectedRow(), [resizeCount]);

  function scrollToInitialRow(): void {
    if (nextFindingKey) return scrollToRow(nextFindingKey, false);
    // Skips sections without findings, unless that would hide the list's header.
    const hasHeader = getOffset(1) > 0;
    const section = sections.find(({ findings }) => findings.length > 0);
    if (section && section !== sections[0] && !hasHeader) scrollToRow(section.dimension, false);
  }

  function handleLayout(key: string, event: LayoutChangeEvent): void {
    const wasMeasured = isMeasured();
    const isResized = wasMeasured && getWidth(key) !== event.nativeEvent.layout.width;
    recordLayout(key, event);
    if (!wasMeasured && isMeasured()) scrollToInitialRow();
    if (isResized) setResizeCount((count) => count + 1);
  }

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
    pressCount,
    selectRow,
    scrollToRow,
    handleLayout,
    handleScroll: ({ nativeEvent }) => {
      if (performance.now() < animationEndTimeRef.current) return;
      const offset = nativeEvent.contentOffset.y + SELECTION_OFFSET;
      setSelectedKey(keys.findLast((_, index) => getOffset(index) <= offset));
    },
    handleDragStart: () => {
      animationEndTimeRef.current = 0;
    },
  };
}

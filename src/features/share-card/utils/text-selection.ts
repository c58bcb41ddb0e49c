import { getRangeText, MAX_CARD_LENGTH, type SegmentedText, type SegmentRange } from './card-text';

/** A long text opens on a selection of about this length, which leaves room to extend it. */
const DEFAULT_SELECTION_LENGTH = 260;

/** The whole of a text that fits a card, and otherwise its opening sentences. */
export function getDefaultRange(source: SegmentedText): SegmentRange {
  const maxLength =
    source.text.length <= MAX_CARD_LENGTH ? MAX_CARD_LENGTH : DEFAULT_SELECTION_LENGTH;
  const lastIndex = source.segments.findLastIndex(({ end }) => end <= maxLength);
  return { firstIndex: 0, lastIndex: Math.max(0, lastIndex) };
}

export function isInRange({ firstIndex, lastIndex }: SegmentRange, index: number): boolean {
  return index >= firstIndex && index <= lastIndex;
}

/**
 * Applies a tap on the segment at `index`: a neighbour of `range` joins it, an end leaves it, and
 * any other segment starts a new range. The range stays contiguous, so that no quotation is
 * spliced. Returns null if the neighbour would take the text over MAX_CARD_LENGTH.
 */
export function toggleSegment(
  source: SegmentedText,
  range: SegmentRange,
  index: number,
): SegmentRange | null {
  const { firstIndex, lastIndex } = range;
  if (index === firstIndex - 1 || index === lastIndex + 1) {
    const extendedRange = {
      firstIndex: Math.min(firstIndex, index),
      lastIndex: Math.max(lastIndex, index),
    };
    return getRangeText(source, extendedRange).length <= MAX_CARD_LENGTH ? extendedRange : null;
  }
  if (index === firstIndex && index < lastIndex) return { firstIndex: index + 1, lastIndex };
  if (index === lastIndex && index > firstIndex) return { firstIndex, lastIndex: index - 1 };
  return { firstIndex: index, lastIndex: index };
}

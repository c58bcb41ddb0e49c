import type { TextRange } from '@/utils/text-diff';

export interface TextSegment<Highlight> {
  start: number;
  text: string;
  highlight?: Highlight;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Cuts `paragraph` into plain and highlighted segments, in reading order. */
export function splitSegments<Highlight extends TextRange>(
  passage: string,
  paragraph: TextRange,
  highlights: Highlight[],
): TextSegment<Highlight>[] {
  const segments: TextSegment<Highlight>[] = [];
  let start = paragraph.start;

  function appendSegment(offset: number, highlight?: Highlight): void {
    const end = Math.min(offset, paragraph.end);
    if (end <= start) return;
    segments.push({ start, text: collapseWhitespace(passage.slice(start, end)), highlight });
    start = end;
  }

  for (const highlight of [...highlights].sort((left, right) => left.start - right.start)) {
    appendSegment(highlight.start);
    appendSegment(highlight.end, highlight);
  }
  appendSegment(paragraph.end);
  return segments;
}

/**
 * How far down its paragraph the character at `offset` lies, from 0 to 1. `lineLengths` are the
 * lengths of the rendered lines; until they are measured, characters are taken as evenly spread.
 */
export function getVerticalRatio(
  passage: string,
  paragraph: TextRange,
  offset: number,
  lineLengths: number[] = [],
): number {
  let remainingLength = collapseWhitespace(passage.slice(paragraph.start, offset)).length;
  for (const [lineIndex, lineLength] of lineLengths.entries()) {
    remainingLength -= lineLength;
    if (remainingLength < 0) return (lineIndex + 0.5) / lineLengths.length;
  }
  return (offset - paragraph.start) / (paragraph.end - paragraph.start);
}

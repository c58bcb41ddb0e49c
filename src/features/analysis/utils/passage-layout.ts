export interface TextRange {
  start: number;
  end: number;
}

export interface TextSegment<Highlight> {
  start: number;
  text: string;
  highlight?: Highlight;
}

const LINE_PATTERN = /\S.*/g;
/** A shorter line that ends without punctuation is a title or a line of verse. */
const MIN_WRAPPED_LINE_LENGTH = 40;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function isHardWrap(line: string, separator: string, nextLine: string): boolean {
  if (separator.split('\n').length > 2) return false;
  const isUnfinished = line.length >= MIN_WRAPPED_LINE_LENGTH && /[\p{L},;]$/u.test(line);
  return isUnfinished || /^\p{Ll}/u.test(nextLine);
}

/** Splits `passage` at its line breaks, except those that only wrap a sentence. */
export function splitParagraphs(passage: string): TextRange[] {
  const paragraphs: TextRange[] = [];
  let previousLine = '';
  for (const { 0: untrimmedLine, index: start } of passage.matchAll(LINE_PATTERN)) {
    const line = untrimmedLine.trimEnd();
    const end = start + line.length;
    const paragraph = paragraphs.at(-1);
    if (paragraph && isHardWrap(previousLine, passage.slice(paragraph.end, start), line)) {
      paragraph.end = end;
    } else {
      paragraphs.push({ start, end });
    }
    previousLine = line;
  }
  return paragraphs;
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

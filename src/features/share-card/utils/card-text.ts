/** The most UTF-16 code units that a card holds. */
export const MAX_CARD_LENGTH = 420;

/** One sentence, or one part of a sentence that is longer than a card. */
export interface TextSegment {
  start: number;
  end: number;
  startsSentence: boolean;
  endsSentence: boolean;
}

export interface SegmentedText {
  text: string;
  segments: TextSegment[];
}

/** An inclusive range of segment indices. */
export interface SegmentRange {
  firstIndex: number;
  lastIndex: number;
}

const ELLIPSIS = '…';
const MAX_PART_LENGTH = MAX_CARD_LENGTH - 2 * ELLIPSIS.length;
/** A blank line, or closing punctuation that no lower-case letter follows. */
const BOUNDARY_PATTERN = /\n\n|[.!?…]["'”’»)\]]{0,3}\s(?![\p{Ll}.\s])|[。！？][」』]?/gu;
const ABBREVIATION_PATTERN =
  /(?:^|[^\p{L}'’])(?:Mrs?|Ms|Messrs|Mme|Mlle|Dr|St|Mt|Fr|Rev|Prof|Capt|Col|Lt|Sgt|vol|c|[A-HJ-Z])\.\s$/u;
const ABBREVIATION_CONTEXT_LENGTH = 10;

/** Leaves single spaces, line breaks and blank lines as the only whitespace. */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00AD\u200B]/g, '')
    .replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function findSentenceEnds(text: string): number[] {
  const ends = Array.from(
    text.matchAll(BOUNDARY_PATTERN),
    (match) => match.index + match[0].length,
  );
  const isAbbreviation = (end: number): boolean =>
    ABBREVIATION_PATTERN.test(text.slice(Math.max(0, end - ABBREVIATION_CONTEXT_LENGTH), end));
  return [...ends.filter((end) => !isAbbreviation(end)), text.length];
}

/** Ends a part after its last whole word or, if it has no space, its last whole code point. */
function findPartEnd(text: string, start: number): number {
  const part = text.slice(start, start + MAX_PART_LENGTH);
  const spaceIndex = Math.max(part.lastIndexOf(' '), part.lastIndexOf('\n'));
  return start + (spaceIndex > 0 ? spaceIndex : part.replace(/[\uD800-\uDBFF]$/, '').length);
}

export function segmentText(sourceText: string): SegmentedText {
  const text = normalizeText(sourceText);
  const segments: TextSegment[] = [];
  let start = 0;
  for (const sentenceEnd of findSentenceEnds(text)) {
    let startsSentence = true;
    while (start < sentenceEnd) {
      const maxLength = startsSentence ? MAX_CARD_LENGTH : MAX_PART_LENGTH;
      const endsSentence = sentenceEnd - start <= maxLength;
      const end = endsSentence ? sentenceEnd : findPartEnd(text, start);
      segments.push({ start, end, startsSentence, endsSentence });
      startsSentence = false;
      start = end;
      while (/\s/.test(text.charAt(start))) start++;
    }
  }
  return { text, segments };
}

/** The text of `range`, with an ellipsis wherever it cuts a sentence. */
export function getRangeText({ text, segments }: SegmentedText, range: SegmentRange): string {
  const first = segments[range.firstIndex];
  const last = segments[range.lastIndex];
  if (!first || !last) return '';
  const prefix = first.startsSentence ? '' : ELLIPSIS;
  const suffix = last.endsSentence ? '' : ELLIPSIS;
  return prefix + text.slice(first.start, last.end).trimEnd() + suffix;
}

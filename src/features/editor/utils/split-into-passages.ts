import { MAX_WORD_COUNT, MIN_WORD_COUNT } from '@/constants/analysis';
import { countWords } from '@/utils/count-words';

export interface DraftPassage {
  text: string;
  wordCount: number;
  /** One-based and inclusive. */
  firstParagraphNumber: number;
  lastParagraphNumber: number;
}

/** A position between two words, with the totals of the text before it. */
interface Boundary {
  kind: 'paragraph' | 'sentence' | 'word';
  offset: number;
  wordCount: number;
  paragraphCount: number;
}

const START_BOUNDARY: Boundary = { kind: 'paragraph', offset: 0, wordCount: 0, paragraphCount: 0 };
/** A run of non-space characters, continued across a hyphenated line end, and the space after it. */
const TOKEN_PATTERN = /((?:[-\u2010\u00AD]\r?\n(?=\S)|\S)+)(\s*)/g;
const SENTENCE_END_PATTERN = /[.!?…]["'”’)]*$/;

/** A single line break in mid-sentence is a hard wrap, not the end of a paragraph. */
function getBoundaryKind(token: string, whitespace: string): Boundary['kind'] {
  if (whitespace === '' || /\n\s*\n/.test(whitespace)) return 'paragraph';
  if (!SENTENCE_END_PATTERN.test(token)) return 'word';
  return whitespace.includes('\n') ? 'paragraph' : 'sentence';
}

function listBoundaries(text: string): Boundary[] {
  let wordCount = 0;
  let paragraphCount = 0;
  return [...text.matchAll(TOKEN_PATTERN)].map((match) => {
    const [matchedText, token = '', whitespace = ''] = match;
    const kind = getBoundaryKind(token, whitespace);
    wordCount += countWords(token);
    if (kind === 'paragraph') paragraphCount += 1;
    return { kind, offset: match.index + matchedText.length, wordCount, paragraphCount };
  });
}

/** The strongest, then latest, boundary that leaves both this passage and the rest long enough. */
function findPassageEnd(boundaries: Boundary[], start: Boundary, textEnd: Boundary): Boundary {
  if (textEnd.wordCount - start.wordCount <= MAX_WORD_COUNT) return textEnd;
  const minWordCount = start.wordCount + MIN_WORD_COUNT;
  const maxWordCount = Math.min(
    start.wordCount + MAX_WORD_COUNT,
    textEnd.wordCount - MIN_WORD_COUNT,
  );
  const candidates = boundaries
    .filter(({ wordCount }) => wordCount >= minWordCount && wordCount <= maxWordCount)
    .reverse();
  return (
    candidates.find(({ kind }) => kind === 'paragraph') ??
    candidates.find(({ kind }) => kind === 'sentence') ??
    candidates[0] ??
    textEnd
  );
}

/** Divides `body` into consecutive runs of paragraphs, each within the limits of an analysis. */
export function splitIntoPassages(body: string): DraftPassage[] {
  const text = body.trim();
  const boundaries = listBoundaries(text);
  const textEnd = boundaries.at(-1) ?? START_BOUNDARY;
  const passages: DraftPassage[] = [];
  let start = START_BOUNDARY;
  while (start !== textEnd) {
    const end = findPassageEnd(boundaries, start, textEnd);
    passages.push({
      text: text.slice(start.offset, end.offset).trimEnd(),
      wordCount: end.wordCount - start.wordCount,
      firstParagraphNumber: start.paragraphCount + 1,
      lastParagraphNumber: end.paragraphCount + (end.kind === 'paragraph' ? 0 : 1),
    });
    start = end;
  }
  return passages;
}

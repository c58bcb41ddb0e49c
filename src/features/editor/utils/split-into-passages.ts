import { MAX_WORD_COUNT, MIN_WORD_COUNT } from '@/constants/analysis';
import { countWords } from '@/utils/count-words';
import { splitParagraphs } from '@/utils/split-paragraphs';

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
const TOKEN_PATTERN = /((?:[-\u2010\u00AD]\r?\n(?=\S)|\S)+)\s*/g;
const SENTENCE_END_PATTERN = /[.!?…]["'”’)]*$/;

function getBoundaryKind(token: string, isParagraphEnd: boolean): Boundary['kind'] {
  if (isParagraphEnd) return 'paragraph';
  return SENTENCE_END_PATTERN.test(token) ? 'sentence' : 'word';
}

function listBoundaries(text: string): Boundary[] {
  const paragraphEnds = new Set(splitParagraphs(text).map(({ end }) => end));
  let wordCount = 0;
  let paragraphCount = 0;
  return [...text.matchAll(TOKEN_PATTERN)].map((match) => {
    const [matchedText, token = ''] = match;
    const kind = getBoundaryKind(token, paragraphEnds.has(match.index + token.length));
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

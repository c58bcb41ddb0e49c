import type { PhraseAnchor } from '@/navigation/routes';

import { splitWords } from './split-words';
import { getCommonPrefixLength, getCommonSuffixLength, type TextRange } from './text-diff';

/** Lengths are in UTF-16 code units, on each side of the phrase. */
export const CONTEXT_LENGTH = 60;
const SHIFTED_CONTEXT_LENGTH = 90;
const MIN_DISTINCTIVE_LENGTH = 20;
const MIN_WORD_OVERLAP = 0.6;

/** The whole of `text` is the context, so that repetitions of the phrase can be told apart. */
export function createPhraseAnchor(text: string, { start, end }: TextRange): PhraseAnchor {
  return { prefix: text.slice(0, start), quote: text.slice(start, end), suffix: text.slice(end) };
}

function listOccurrences(text: string, quote: string): PhraseAnchor[] {
  const occurrences: PhraseAnchor[] = [];
  for (let start = text.indexOf(quote); start !== -1; start = text.indexOf(quote, start + 1)) {
    occurrences.push(createPhraseAnchor(text, { start, end: start + quote.length }));
  }
  return occurrences;
}

function truncateContext({ prefix, quote, suffix }: PhraseAnchor, length: number): PhraseAnchor {
  return { prefix: prefix.slice(-length), quote, suffix: suffix.slice(0, length) };
}

function getSharedWordLength(expectedText: string, actualText: string): number {
  const actualWords = new Set(splitWords(actualText));
  return splitWords(expectedText)
    .filter((word) => actualWords.has(word))
    .join('').length;
}

/** The share of the words around `anchor`, by length, that are on the same side of `candidate`. */
function getWordOverlap(anchor: PhraseAnchor, candidate: PhraseAnchor): number {
  const expected = truncateContext(anchor, CONTEXT_LENGTH);
  const actual = truncateContext(candidate, SHIFTED_CONTEXT_LENGTH);
  const totalLength = splitWords(expected.prefix + expected.suffix).join('').length;
  const sharedLength =
    getSharedWordLength(expected.prefix, actual.prefix) +
    getSharedWordLength(expected.suffix, actual.suffix);
  return totalLength === 0 ? 1 : sharedLength / totalLength;
}

/** Grows with the overlap of nearby words, and with the unchanged text that adjoins the phrase. */
function getSimilarity(anchor: PhraseAnchor, candidate: PhraseAnchor): number {
  const unchangedLength =
    getCommonSuffixLength(anchor.prefix, candidate.prefix) +
    getCommonPrefixLength(anchor.suffix, candidate.suffix);
  return getWordOverlap(anchor, candidate) + unchangedLength / (2 * CONTEXT_LENGTH);
}

function isInsideWord({ prefix, suffix }: PhraseAnchor): boolean {
  return /\p{L}/u.test(prefix.slice(-1) + suffix.slice(0, 1));
}

function isPlausibleMatch(anchor: PhraseAnchor, candidate: PhraseAnchor): boolean {
  if (isInsideWord(candidate) && !isInsideWord(anchor)) return false;
  const { prefix, suffix } = truncateContext(anchor, CONTEXT_LENGTH);
  return (
    (prefix.length >= MIN_DISTINCTIVE_LENGTH && candidate.prefix.endsWith(prefix)) ||
    (suffix.length >= MIN_DISTINCTIVE_LENGTH && candidate.suffix.startsWith(suffix)) ||
    getWordOverlap(anchor, candidate) >= MIN_WORD_OVERLAP
  );
}

/**
 * Finds the anchored phrase in an edited `text`. The same words in another context do not match,
 * nor does an occurrence that is closer to a repetition within the anchor's own prefix or suffix.
 */
export function locatePhrase(text: string, anchor: PhraseAnchor): TextRange | undefined {
  const { prefix, quote, suffix } = anchor;
  if (quote === '') return undefined;
  const originalOccurrences = listOccurrences(prefix + quote + suffix, quote);
  const match = listOccurrences(text, quote)
    .filter((candidate) => isPlausibleMatch(anchor, candidate))
    .map((candidate) => ({ candidate, similarity: getSimilarity(anchor, candidate) }))
    .sort((left, right) => right.similarity - left.similarity)
    .find(({ candidate, similarity }) =>
      originalOccurrences.every((original) => getSimilarity(original, candidate) <= similarity),
    );
  if (!match) return undefined;
  const start = match.candidate.prefix.length;
  return { start, end: start + quote.length };
}

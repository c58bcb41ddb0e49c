import type { PhraseAnchor } from '@/navigation/routes';
import { getCommonPrefixLength, getCommonSuffixLength, type TextRange } from '@/utils/text-diff';

/** How far the anchor's context may have moved from its phrase, in code units. */
const CONTEXT_MARGIN = 30;
const MIN_DISTINCTIVE_LENGTH = 20;
const MIN_WORD_OVERLAP = 0.6;

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

function getSharedWordLength(expectedText: string, actualText: string): number {
  const actualWords = new Set(splitWords(actualText));
  return splitWords(expectedText)
    .filter((word) => actualWords.has(word))
    .join('').length;
}

/** The share of the anchor's context words, by length, that remain on the same side. */
function getWordOverlap(anchor: PhraseAnchor, candidate: PhraseAnchor): number {
  const totalLength = splitWords(anchor.prefix + anchor.suffix).join('').length;
  const sharedLength =
    getSharedWordLength(anchor.prefix, candidate.prefix) +
    getSharedWordLength(anchor.suffix, candidate.suffix);
  return totalLength === 0 ? 1 : sharedLength / totalLength;
}

/** The share of the anchor's context that still adjoins the phrase unchanged. */
function getExactOverlap(anchor: PhraseAnchor, candidate: PhraseAnchor): number {
  const totalLength = anchor.prefix.length + anchor.suffix.length;
  const sharedLength =
    getCommonSuffixLength(anchor.prefix, candidate.prefix) +
    getCommonPrefixLength(anchor.suffix, candidate.suffix);
  return totalLength === 0 ? 1 : sharedLength / totalLength;
}

function hasUnchangedSide({ prefix, suffix }: PhraseAnchor, candidate: PhraseAnchor): boolean {
  return (
    (prefix.length >= MIN_DISTINCTIVE_LENGTH && candidate.prefix.endsWith(prefix)) ||
    (suffix.length >= MIN_DISTINCTIVE_LENGTH && candidate.suffix.startsWith(suffix))
  );
}

function isInsideWord({ prefix, suffix }: PhraseAnchor): boolean {
  return /\p{L}$/u.test(prefix) || /^\p{L}/u.test(suffix);
}

function isSameOccurrence(anchor: PhraseAnchor, candidate: PhraseAnchor): boolean {
  if (isInsideWord(candidate) && !isInsideWord(anchor)) return false;
  if (getExactOverlap(anchor, candidate) === 1 || hasUnchangedSide(anchor, candidate)) return true;
  // A nearby repetition shares most context words, so word overlap cannot tell the two apart.
  const isRepeatedNearby =
    anchor.prefix.includes(anchor.quote) || anchor.suffix.includes(anchor.quote);
  return !isRepeatedNearby && getWordOverlap(anchor, candidate) >= MIN_WORD_OVERLAP;
}

/** Finds the anchored phrase in an edited `text`. The same words in another context do not match. */
export function locatePhrase(text: string, anchor: PhraseAnchor): TextRange | undefined {
  const { prefix, quote, suffix } = anchor;
  if (quote === '') return undefined;
  let bestRange: TextRange | undefined;
  let bestScore = 0;
  for (let start = text.indexOf(quote); start !== -1; start = text.indexOf(quote, start + 1)) {
    const end = start + quote.length;
    const candidate = {
      prefix: text.slice(Math.max(0, start - prefix.length - CONTEXT_MARGIN), start),
      quote,
      suffix: text.slice(end, end + suffix.length + CONTEXT_MARGIN),
    };
    const score = getExactOverlap(anchor, candidate) + getWordOverlap(anchor, candidate);
    if (score > bestScore && isSameOccurrence(anchor, candidate)) {
      bestRange = { start, end };
      bestScore = score;
    }
  }
  return bestRange;
}

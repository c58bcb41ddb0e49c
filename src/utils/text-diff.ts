/** UTF-16 offsets, end-exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** One replacement: `start..previousEnd` of the previous text became `start..nextEnd`. */
interface TextEdit {
  start: number;
  previousEnd: number;
  nextEnd: number;
}

const LARGE_DELETION_LENGTH = 200;
const MIN_LARGE_DELETION_LENGTH = 10;

/** Bisects with native string comparisons, so that no JavaScript loop visits each character. */
function findMatchLength(
  maxLength: number,
  isRangeEqual: (start: number, end: number) => boolean,
): number {
  let low = 0;
  let high = maxLength;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isRangeEqual(low, middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function getCommonPrefixLength(left: string, right: string): number {
  return findMatchLength(
    Math.min(left.length, right.length),
    (start, end) => left.slice(start, end) === right.slice(start, end),
  );
}

export function getCommonSuffixLength(left: string, right: string): number {
  return findMatchLength(
    Math.min(left.length, right.length),
    (start, end) =>
      left.slice(-end, left.length - start) === right.slice(-end, right.length - start),
  );
}

/** The smallest single replacement that turns `previousText` into `nextText`. */
export function findEdit(previousText: string, nextText: string): TextEdit {
  const start = getCommonPrefixLength(previousText, nextText);
  const suffixLength = getCommonSuffixLength(previousText.slice(start), nextText.slice(start));
  return {
    start,
    previousEnd: previousText.length - suffixLength,
    nextEnd: nextText.length - suffixLength,
  };
}

/** Each word of `text`, and that word together with the next. */
function listBigrams(text: string): { word: string; bigram: string }[] {
  const words = text.match(/\S+\s*/g) ?? [];
  return words.map((word, index) => ({ word, bigram: word + (words[index + 1] ?? '') }));
}

/** The total length of the words of `previousText` whose bigram is not in `nextText`. */
function getRemovedLength(previousText: string, nextText: string): number {
  const nextBigrams = new Set(listBigrams(nextText).map(({ bigram }) => bigram));
  return listBigrams(previousText)
    .filter(({ bigram }) => !nextBigrams.has(bigram))
    .reduce((length, { word }) => length + word.length, 0);
}

/**
 * Whether the change removed or replaced 200 code units, or half of a shorter text. The unchanged
 * text between two separate edits does not count.
 */
export function isLargeDeletion(previousText: string, nextText: string): boolean {
  const threshold = Math.max(
    MIN_LARGE_DELETION_LENGTH,
    Math.min(LARGE_DELETION_LENGTH, previousText.length / 2),
  );
  if (previousText.length - nextText.length >= threshold) return true;
  const { start, previousEnd, nextEnd } = findEdit(previousText, nextText);
  return (
    previousEnd - start >= threshold &&
    getRemovedLength(previousText.slice(start, previousEnd), nextText.slice(start, nextEnd)) >=
      threshold
  );
}

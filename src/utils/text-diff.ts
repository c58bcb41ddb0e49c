/** UTF-16 offsets, end-exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** One replacement: `start..previousEnd` of the previous text became `start..nextEnd`. */
export interface TextEdit {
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

/** Whether the edit removed or replaced 200 code units, or half of a shorter text. */
export function isLargeDeletion(previousText: string, nextText: string): boolean {
  const { start, previousEnd } = findEdit(previousText, nextText);
  const threshold = Math.min(LARGE_DELETION_LENGTH, previousText.length / 2);
  return previousEnd - start >= Math.max(threshold, MIN_LARGE_DELETION_LENGTH);
}

import { countWords } from '@/utils/count-words';
import { findEdit } from '@/utils/text-diff';

/**
 * Equals `countWords(nextText) - countWords(previousText)`, but counts only between the spaces
 * around the edit. No word spans a space, whereas a hyphenated word can span a line break.
 */
export function getWordCountDelta(previousText: string, nextText: string): number {
  const { start, previousEnd, nextEnd } = findEdit(previousText, nextText);
  const windowStart = Math.max(0, previousText.lastIndexOf(' ', start - 1));
  const nextSpaceIndex = previousText.indexOf(' ', previousEnd);
  const trailingLength =
    (nextSpaceIndex === -1 ? previousText.length : nextSpaceIndex) - previousEnd;
  return (
    countWords(nextText.slice(windowStart, nextEnd + trailingLength)) -
    countWords(previousText.slice(windowStart, previousEnd + trailingLength))
  );
}

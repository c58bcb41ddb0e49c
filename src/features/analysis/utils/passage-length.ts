import { MAX_WORD_COUNT, MIN_WORD_COUNT } from '@/constants/analysis';
import { formatCount, formatNumber } from '@/utils/format-count';

/** The most UTF-16 code units that the paste box holds: over ten times the longest passage. */
export const MAX_PASTE_LENGTH = 100_000;

export interface PassageLength {
  status: 'empty' | 'too_short' | 'valid' | 'too_long';
  hint: string;
}

export function checkPassageLength(wordCount: number): PassageLength {
  const rangeHint = `${MIN_WORD_COUNT} to ${formatCount(MAX_WORD_COUNT, 'word')}`;
  if (wordCount === 0) return { status: 'empty', hint: rangeHint };
  if (wordCount < MIN_WORD_COUNT) {
    const hint = `At least ${MIN_WORD_COUNT} words. Add ${MIN_WORD_COUNT - wordCount} more.`;
    return { status: 'too_short', hint };
  }
  if (wordCount > MAX_WORD_COUNT) {
    const excess = formatNumber(wordCount - MAX_WORD_COUNT);
    return {
      status: 'too_long',
      hint: `At most ${formatCount(MAX_WORD_COUNT, 'word')}. Cut ${excess}.`,
    };
  }
  return { status: 'valid', hint: rangeHint };
}

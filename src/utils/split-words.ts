import { normalizeForSearch } from './normalize-for-search';

/** The words of `text`, without case, accents or punctuation. */
export function splitWords(text: string): string[] {
  return normalizeForSearch(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Letters that Unicode does not decompose into a base letter and a combining mark. */
const BASE_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ɔ: 'o',
  ɛ: 'e',
};
/** Includes the modifier letters that are typed as apostrophes. */
export const QUOTATION_MARKS = `'‘’ʻʼ"“”`;

const MAPPED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');
const IGNORED_PATTERN = new RegExp(String.raw`[\p{M}\p{Cf}${QUOTATION_MARKS}]`, 'gu');
const SEPARATOR_PATTERN = /[\s\p{Pd}]+/gu;

/** Folds case, accents, ligatures, quotation marks, hyphens and spacing for substring search. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(MAPPED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

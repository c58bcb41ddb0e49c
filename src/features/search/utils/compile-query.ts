import { normalizeForSearch, QUOTATION_MARKS } from '@/utils/normalize-for-search';
import { splitWords } from '@/utils/split-words';

/** Inclusive code point ranges of the Latin letters other than a to z. */
const LETTER_RANGES = [
  [0x0041, 0x005a],
  [0x00c0, 0x025b],
  [0x1e00, 0x1eff],
] as const;
const WORD_CHARACTERS = String.raw`A-Za-z0-9\u00c0-\u025b\u0300-\u036f\u1e00-\u1eff`;
/** Combining marks, apostrophes and hyphens, which a query may leave out of a word. */
const OPTIONAL_CHARACTERS = String.raw`[\u0300-\u036f${QUOTATION_MARKS}-]*`;
/** One letter, or a pair that the text may write as æ, œ, ß or þ. */
const LETTER_GROUP_PATTERN = /ae|oe|ss|th|./gu;

export interface CompiledQuery {
  /** One pattern for each word of the query. Each matches at the start of a word. */
  termPatterns: RegExp[];
  /** Matches all the words, adjacent and in order. */
  phrasePattern: RegExp;
  characterCount: number;
}

function createVariantTable(): Map<string, string> {
  const letters = LETTER_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
  );
  const table = new Map<string, string>();
  normalizeForSearch(letters.join(','))
    .split(',')
    .forEach((baseLetters, index) =>
      table.set(baseLetters, `${table.get(baseLetters) ?? ''}${letters[index]}`),
    );
  return table;
}

let variantTable: Map<string, string> | undefined;

/** Every other letter that normalises to `baseLetters`: "LĹĺŁł…" for "l". */
function getVariants(baseLetters: string): string {
  variantTable ??= createVariantTable();
  return variantTable.get(baseLetters) ?? '';
}

function createTermSource(term: string): string {
  return term.replace(LETTER_GROUP_PATTERN, (group) => {
    const letters = [...group].map(
      (letter) => `[${letter}${getVariants(letter)}]${OPTIONAL_CHARACTERS}`,
    );
    return letters.length > 1
      ? `(?:${letters.join('')}|[${getVariants(group)}])`
      : letters.join('');
  });
}

/** The lookbehind follows `source`, so that it runs at each match and not at each character. */
function createWordStartPattern(source: string): RegExp {
  return new RegExp(`${source}(?<![${WORD_CHARACTERS}]${source})`);
}

/**
 * Compiles `query` to patterns that ignore case and accents, or undefined if it has no word.
 * Expanding the query lets the library be searched as it is stored, with no index to build.
 */
export function compileQuery(query: string): CompiledQuery | undefined {
  // Terms hold only letters and digits, so they need no escaping.
  const terms = splitWords(query);
  if (terms.length === 0) return undefined;
  const sources = terms.map(createTermSource);
  return {
    termPatterns: sources.map(createWordStartPattern),
    phrasePattern: createWordStartPattern(sources.join(`[^${WORD_CHARACTERS}]+`)),
    characterCount: terms.join('').length,
  };
}

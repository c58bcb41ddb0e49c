const WORD_START = String.raw`[\p{Alphabetic}\p{N}]`;
const APOSTROPHE = "['’‘´`]";
const LINE_END_HYPHEN = String.raw`[-\u2010\u00AD]\r?\n`;
const COMPOUND_HYPHEN = String.raw`${APOSTROPHE}?[-\u2010\u2011]${APOSTROPHE}?`;
const JOINER = `(?:${LINE_END_HYPHEN}|${COMPOUND_HYPHEN}|${APOSTROPHE})(?=${WORD_START})`;
const DIGIT_SEPARATOR = String.raw`[.,:](?=\d)`;
const WORD_CHARACTER = String.raw`[\p{Alphabetic}\p{N}\p{M}\u00AD\u200B-\u200F\u2060\uFEFF]`;

const WORD_PATTERN = new RegExp(
  `${WORD_START}(?:${JOINER}|${DIGIT_SEPARATOR}|${WORD_CHARACTER})*`,
  'gu',
);

/** Counts words exactly as the server does; both are tested against one fixture file. */
export function countWords(text: string): number {
  return text.match(WORD_PATTERN)?.length ?? 0;
}

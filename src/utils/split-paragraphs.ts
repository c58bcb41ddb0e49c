import type { TextRange } from './text-diff';

const LINE_PATTERN = /\S.*/g;
/** A shorter line that ends without punctuation is a title or a line of verse. */
const MIN_WRAPPED_LINE_LENGTH = 40;

function isHardWrap(line: string, separator: string, nextLine: string): boolean {
  if (separator.split('\n').length > 2) return false;
  const isUnfinished = line.length >= MIN_WRAPPED_LINE_LENGTH && /[\p{L},;]$/u.test(line);
  return isUnfinished || /^\p{Ll}/u.test(nextLine);
}

/** Splits `text` at its line breaks, except those that only wrap a sentence. */
export function splitParagraphs(text: string): TextRange[] {
  const paragraphs: TextRange[] = [];
  let previousLine = '';
  for (const { 0: untrimmedLine, index: start } of text.matchAll(LINE_PATTERN)) {
    const line = untrimmedLine.trimEnd();
    const end = start + line.length;
    const paragraph = paragraphs.at(-1);
    if (paragraph && isHardWrap(previousLine, text.slice(paragraph.end, start), line)) {
      paragraph.end = end;
    } else {
      paragraphs.push({ start, end });
    }
    previousLine = line;
  }
  return paragraphs;
}

/** The title's box, as fractions of the cover's width. */
export const TITLE_BOX = { width: 0.8, height: 0.6 };
export const TITLE_LINE_HEIGHT = 1.15;

const MAX_FONT_SIZE = 0.14;
const FONT_SIZE_STEP = 0.97;

/** Advance widths of Newsreader Medium in ems, rounded up by class of character. */
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[ ’',.]/, 0.25],
  [/[ijl]/, 0.3],
  [/[frstIJ]/, 0.41],
  [/[acez]/, 0.47],
  [/[mw]/, 0.83],
  [/[MW]/, 1.02],
  [/\p{Lu}/u, 0.74],
];
const DEFAULT_CHARACTER_WIDTH = 0.55;

export interface TitleLayout {
  lines: string[];
  /** A fraction of the cover's width. */
  fontSize: number;
}

function estimateWidth(text: string): number {
  return [...text].reduce((total, character) => {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    return total + (match?.[1] ?? DEFAULT_CHARACTER_WIDTH);
  }, 0);
}

function wrapWords(title: string, maxWidth: number): string[] {
  const lines: string[] = [];
  for (const word of title.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && estimateWidth(extendedLine) <= maxWidth) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

/** Breaks `title` between words only, at the largest size that fits TITLE_BOX. */
export function fitTitle(title: string, fontSize: number = MAX_FONT_SIZE): TitleLayout {
  const maxWidth = TITLE_BOX.width / fontSize;
  const lines = wrapWords(title, maxWidth);
  const isWithinBox =
    lines.length * fontSize * TITLE_LINE_HEIGHT <= TITLE_BOX.height &&
    lines.every((line) => estimateWidth(line) <= maxWidth);
  return isWithinBox ? { lines, fontSize } : fitTitle(title, fontSize * FONT_SIZE_STEP);
}

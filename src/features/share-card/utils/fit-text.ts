export const LINE_HEIGHT_RATIO = 1.32;
export const MAX_FONT_SIZE = 30;
/** Below this size, line breaks are dropped to make room. */
export const MIN_READABLE_FONT_SIZE = 13;
const FONT_SIZE_STEP = 0.5;

/** Upper bounds on the advance widths of Newsreader Italic, in ems. */
const WIDTH_CLASSES: [characters: string, width: number][] = [
  [" '.,‘’", 0.24],
  [':;!()|ijl', 0.29],
  ['-"[]{}fstI', 0.35],
  ['/“”cegrzJ', 0.425],
  ['?*–abdhkoqvxy', 0.5],
  ['0123456789npuFLS', 0.575],
  ['…—&wæœABCEKPRTVXYZ', 0.7],
  ['mDGHNOQU', 0.78],
  ['%@MW', 0.95],
];
const WIDTH_BY_CHARACTER = new Map(
  WIDTH_CLASSES.flatMap(([characters, width]) =>
    [...characters].map((character) => [character, width] as const),
  ),
);
/** Covers other scripts and emoji, which a system font draws. */
const FALLBACK_WIDTH = 1.4;

interface TextBox {
  width: number;
  height: number;
}

export interface FittedText {
  text: string;
  fontSize: number;
}

function measureWidth(text: string): number {
  const baseCharacters = [...text.normalize('NFD').replace(/[\u0300-\u036F]/g, '')];
  return baseCharacters.reduce(
    (width, character) => width + (WIDTH_BY_CHARACTER.get(character) ?? FALLBACK_WIDTH),
    0,
  );
}

/** An upper bound on the lines that greedy wrapping gives one paragraph. Widths are in ems. */
function countLines(wordWidths: number[], lineWidth: number): number {
  const spaceWidth = measureWidth(' ');
  let lineCount = 0;
  let usedWidth = Infinity;
  for (const wordWidth of wordWidths) {
    usedWidth += spaceWidth + wordWidth;
    if (usedWidth <= lineWidth) continue;
    // A word wider than the line breaks between characters, and may waste one on each line.
    lineCount += wordWidth <= lineWidth ? 1 : Math.ceil(wordWidth / (lineWidth - FALLBACK_WIDTH));
    usedWidth = wordWidth;
  }
  return lineCount;
}

function findFontSize(text: string, box: TextBox): number {
  const paragraphs = text.split('\n').map((paragraph) => paragraph.split(' ').map(measureWidth));
  const measureHeight = (fontSize: number): number =>
    paragraphs.reduce(
      (total, wordWidths) => total + countLines(wordWidths, box.width / fontSize),
      0,
    ) *
    fontSize *
    LINE_HEIGHT_RATIO;
  let fontSize = MAX_FONT_SIZE;
  while (fontSize > FONT_SIZE_STEP && measureHeight(fontSize) > box.height)
    fontSize -= FONT_SIZE_STEP;
  return fontSize;
}

/**
 * Finds the largest font size at which `text` fits `box`, without measuring on the device. Blank
 * lines, and then line breaks, are dropped only if keeping them would make the text too small.
 */
export function fitText(text: string, box: TextBox): FittedText {
  for (const candidate of [text, text.replace(/\n+/g, '\n')]) {
    const fontSize = findFontSize(candidate, box);
    if (fontSize >= MIN_READABLE_FONT_SIZE) return { text: candidate, fontSize };
  }
  const singleParagraph = text.replace(/\n+/g, ' ');
  return { text: singleParagraph, fontSize: findFontSize(singleParagraph, box) };
}

import { measureWords, wrapWords, type FontMetrics, type MeasuredText } from '@/utils/text-layout';

export const LINE_HEIGHT_RATIO = 1.32;
export const MAX_FONT_SIZE = 30;
/** Below this size, line breaks are dropped to make room. */
export const MIN_READABLE_FONT_SIZE = 13;
const FONT_SIZE_STEP = 0.5;
/** A line that ends no sentence and is too short to be hard-wrapped prose. */
const VERSE_LINE_PATTERN = /^(.{0,54}[^.!?…"”\n])\n+/gm;

const NEWSREADER_ITALIC: FontMetrics = {
  widthClasses: [
    [/[ '.,‘’]/, 0.24],
    [/[:;!()|ijl]/, 0.29],
    [/[-"[\]{}fstI]/, 0.35],
    [/[/“”cegrzJ]/, 0.425],
    [/[?*–abdhkoqvxy]/, 0.5],
    [/[0-9npuFLS]/, 0.575],
    [/[…—&wæœABCEKPRTVXYZ]/, 0.7],
    [/[mDGHNOQU]/, 0.78],
    [/[%@MW]/, 0.95],
  ],
  // Covers other scripts and emoji, which a system font draws.
  fallbackWidth: 1.4,
};

interface TextBox {
  width: number;
  height: number;
}

export interface FittedText {
  text: string;
  fontSize: number;
}

/** An upper bound on the number of lines of `paragraphs`. `maxWidth` is in ems. */
function countLines(paragraphs: MeasuredText[][], maxWidth: number): number {
  // A word wider than `maxWidth` breaks between characters, and may waste one on each line.
  const brokenLineWidth = maxWidth - NEWSREADER_ITALIC.fallbackWidth;
  return paragraphs
    .flatMap((words) => wrapWords(words, maxWidth, NEWSREADER_ITALIC))
    .reduce(
      (total, { width }) => total + (width <= maxWidth ? 1 : Math.ceil(width / brokenLineWidth)),
      0,
    );
}

function findFontSize(text: string, box: TextBox): number {
  const paragraphs = text.split('\n').map((line) => measureWords(line, NEWSREADER_ITALIC));
  for (let fontSize = MAX_FONT_SIZE; fontSize > FONT_SIZE_STEP; fontSize -= FONT_SIZE_STEP) {
    const height = countLines(paragraphs, box.width / fontSize) * fontSize * LINE_HEIGHT_RATIO;
    if (height <= box.height) return fontSize;
  }
  return FONT_SIZE_STEP;
}

/**
 * Finds the largest font size at which `text` fits `box`, without measuring on the device. Blank
 * lines, and then line breaks, are dropped only if keeping them would make the text too small.
 * Lines of verse are then separated by slashes.
 */
export function fitText(text: string, box: TextBox): FittedText {
  for (const candidate of [text, text.replace(/\n+/g, '\n')]) {
    const fontSize = findFontSize(candidate, box);
    if (fontSize >= MIN_READABLE_FONT_SIZE) return { text: candidate, fontSize };
  }
  const singleParagraph = text.replace(VERSE_LINE_PATTERN, '$1 / ').replace(/\n+/g, ' ');
  return { text: singleParagraph, fontSize: findFontSize(singleParagraph, box) };
}

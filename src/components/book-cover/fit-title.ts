import { measureWords, wrapWords, type FontMetrics } from '@/utils/text-layout';

/** The title's box, as fractions of the cover's width. */
export const TITLE_BOX = { width: 0.8, height: 0.6 };
export const TITLE_LINE_HEIGHT = 1.15;

const MAX_FONT_SIZE = 0.14;
const FONT_SIZE_STEP = 0.97;

const NEWSREADER_MEDIUM: FontMetrics = {
  widthClasses: [
    [/[ ’',.]/, 0.25],
    [/[ijl]/, 0.3],
    [/[frstIJ]/, 0.41],
    [/[acez]/, 0.47],
    [/[mw]/, 0.83],
    [/[MW]/, 1.02],
    [/\p{Lu}/u, 0.74],
  ],
  fallbackWidth: 0.55,
};

export interface TitleLayout {
  lines: string[];
  /** A fraction of the cover's width. */
  fontSize: number;
}

/** Breaks `title` between words only, at the largest size that fits TITLE_BOX. */
export function fitTitle(title: string, fontSize: number = MAX_FONT_SIZE): TitleLayout {
  const maxWidth = TITLE_BOX.width / fontSize;
  const lines = wrapWords(measureWords(title, NEWSREADER_MEDIUM), maxWidth, NEWSREADER_MEDIUM);
  const isWithinBox =
    lines.length * fontSize * TITLE_LINE_HEIGHT <= TITLE_BOX.height &&
    lines.every(({ width }) => width <= maxWidth);
  if (!isWithinBox) return fitTitle(title, fontSize * FONT_SIZE_STEP);
  return { lines: lines.map(({ text }) => text), fontSize };
}

/** Upper bounds on the advance widths of a font's characters, in ems. */
export interface FontMetrics {
  widthClasses: [pattern: RegExp, width: number][];
  fallbackWidth: number;
}

export interface MeasuredText {
  text: string;
  /** In ems. */
  width: number;
}

function estimateWidth(text: string, { widthClasses, fallbackWidth }: FontMetrics): number {
  const baseCharacters = [...text.normalize('NFD').replace(/[\u0300-\u036F]/g, '')];
  return baseCharacters.reduce((total, character) => {
    const widthClass = widthClasses.find(([pattern]) => pattern.test(character));
    return total + (widthClass?.[1] ?? fallbackWidth);
  }, 0);
}

export function measureWords(paragraph: string, metrics: FontMetrics): MeasuredText[] {
  return paragraph.split(' ').map((text) => ({ text, width: estimateWidth(text, metrics) }));
}

/** Joins `words` greedily into lines. A word wider than `maxWidth` takes a line of its own. */
export function wrapWords(
  words: MeasuredText[],
  maxWidth: number,
  metrics: FontMetrics,
): MeasuredText[] {
  const spaceWidth = estimateWidth(' ', metrics);
  const lines: MeasuredText[] = [];
  for (const word of words) {
    const line = lines.at(-1);
    if (line && line.width + spaceWidth + word.width <= maxWidth) {
      line.text += ` ${word.text}`;
      line.width += spaceWidth + word.width;
    } else {
      lines.push({ ...word });
    }
  }
  return lines;
}

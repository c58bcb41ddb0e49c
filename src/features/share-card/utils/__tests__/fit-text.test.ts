import { loadBundledPack } from '@/services/content/bundled-pack';

import { CARD_LAYOUT } from '../card-layout';
import { fitText, LINE_HEIGHT_RATIO, MAX_FONT_SIZE, MIN_READABLE_FONT_SIZE } from '../fit-text';

const { textBox } = CARD_LAYOUT;
const getFontSize = (text: string) => fitText(text, textBox).fontSize;

test('short text takes the maximum size', () => {
  expect(getFontSize('Call me Ishmael.')).toBe(MAX_FONT_SIZE);
});

test('every bundled line takes a readable size', () => {
  const fontSizes = loadBundledPack().lines.map(({ text = '' }) => getFontSize(text));

  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(MIN_READABLE_FONT_SIZE);
});

test('capitals take a smaller size than lower case', () => {
  const text = 'the moor was dark '.repeat(20);

  expect(getFontSize(text.toUpperCase())).toBeLessThan(getFontSize(text));
});

test('accents do not change the size', () => {
  expect(getFontSize('púca yūrei '.repeat(30))).toBe(getFontSize('puca yurei '.repeat(30)));
});

test('verse keeps its line breaks, at a size that fits them', () => {
  const verse = Array(10).fill('The wind').join('\n');

  const { text, fontSize } = fitText(verse, textBox);

  expect(text).toBe(verse);
  expect(10 * fontSize * LINE_HEIGHT_RATIO).toBeLessThanOrEqual(textBox.height);
});

test.each([
  ['blank lines become line breaks', 10, '\n'],
  ['line breaks become spaces', 40, ' '],
])('%s when they would make the text unreadable', (_name, lineCount, expectedSeparator) => {
  const lines = Array(lineCount).fill('Knock.');

  expect(fitText(lines.join('\n\n'), textBox).text).toBe(lines.join(expectedSeparator));
});

test('verse with too many lines is separated by slashes', () => {
  const lines = Array(20).fill('a coat, wet');

  expect(fitText(lines.join('\n'), textBox).text).toBe(lines.join(' / '));
});

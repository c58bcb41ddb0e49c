import { fitTitle, TITLE_BOX, TITLE_LINE_HEIGHT } from '../fit-title';

const LONG_TITLE = 'The Private Memoirs and Confessions of a Justified Sinner';

test('breaks a title only between words', () => {
  const { lines } = fitTitle(LONG_TITLE);
  expect(lines.length).toBeGreaterThan(1);
  expect(lines.join(' ')).toBe(LONG_TITLE);
});

test('reduces the font size for a word wider than the cover', () => {
  const layout = fitTitle('Hypnerotomachia');
  expect(layout.lines).toEqual(['Hypnerotomachia']);
  expect(layout.fontSize).toBeLessThan(fitTitle('Dracula').fontSize);
});

test('keeps a title of many lines within the height of its box', () => {
  const { lines, fontSize } = fitTitle(`${LONG_TITLE}, Written by Himself`);
  expect(lines.length * fontSize * TITLE_LINE_HEIGHT).toBeLessThanOrEqual(TITLE_BOX.height);
});

import { splitParagraphs } from '@/utils/split-paragraphs';

import { getVerticalRatio, splitSegments } from '../passage-layout';

describe('splitSegments', () => {
  test('orders highlights by position, whatever their rank', () => {
    const highlights = [
      { start: 8, end: 13 },
      { start: 0, end: 3 },
    ];

    expect(splitSegments('One two three.', { start: 0, end: 14 }, highlights)).toEqual([
      { start: 0, text: 'One', highlight: highlights[1] },
      { start: 3, text: ' two ' },
      { start: 8, text: 'three', highlight: highlights[0] },
      { start: 13, text: '.' },
    ]);
  });

  test('continues a highlight in the next paragraph', () => {
    const passage = 'Go. Run.\n\nHide. Wait.';

    const highlightedTexts = splitParagraphs(passage)
      .flatMap((paragraph) => splitSegments(passage, paragraph, [{ start: 4, end: 15 }]))
      .filter(({ highlight }) => highlight)
      .map(({ text }) => text);

    expect(highlightedTexts).toEqual(['Run.', 'Hide.']);
  });
});

test('getVerticalRatio gives the middle of the measured line that holds the offset', () => {
  expect(getVerticalRatio('One two three.', { start: 0, end: 14 }, 4, [4, 10])).toBe(0.75);
});

import { segmentText } from '../card-text';
import { getDefaultRange, toggleSegment } from '../text-selection';

/** A text of sentences that take 100 characters each. */
const createSource = (sentenceCount: number) =>
  segmentText(`It ${'rained '.repeat(13)}down. `.repeat(sentenceCount));

test('a text that fits a card is selected whole', () => {
  expect(getDefaultRange(createSource(4))).toEqual({ firstIndex: 0, lastIndex: 3 });
});

test('a longer text opens on its first sentences', () => {
  expect(getDefaultRange(createSource(5))).toEqual({ firstIndex: 0, lastIndex: 1 });
});

test.each([
  ['the previous sentence extends the range', 1, { firstIndex: 1, lastIndex: 4 }],
  ['the next sentence extends the range', 5, { firstIndex: 2, lastIndex: 5 }],
  ['the first selected sentence removes it', 2, { firstIndex: 3, lastIndex: 4 }],
  ['the last selected sentence removes it', 4, { firstIndex: 2, lastIndex: 3 }],
  ['a sentence inside the range selects it alone', 3, { firstIndex: 3, lastIndex: 3 }],
  ['a distant sentence selects it alone', 8, { firstIndex: 8, lastIndex: 8 }],
])('tapping %s', (_name, index, expectedRange) => {
  expect(toggleSegment(createSource(10), { firstIndex: 2, lastIndex: 4 }, index)).toEqual(
    expectedRange,
  );
});

test('the only selected sentence stays selected', () => {
  const range = { firstIndex: 2, lastIndex: 2 };

  expect(toggleSegment(createSource(10), range, 2)).toEqual(range);
});

test('a range cannot grow past the length limit', () => {
  expect(toggleSegment(createSource(10), { firstIndex: 0, lastIndex: 3 }, 4)).toBeNull();
});

import { createGridLayout } from '../grid-layout';

const ITEMS = [1, 2, 3, 4, 5, 6, 7];

test('fills the width of a small phone with three columns', () => {
  expect(createGridLayout(ITEMS, 312, 1)).toEqual({
    rows: [[1, 2, 3], [4, 5, 6], [7]],
    coverWidth: 96,
  });
});

test('uses five columns on a tablet', () => {
  expect(createGridLayout(ITEMS, 680, 1).rows[0]).toHaveLength(5);
});

test('uses two columns when text is doubled', () => {
  expect(createGridLayout(ITEMS, 312, 2).rows[0]).toHaveLength(2);
});

import { loadBundledPack } from '@/services/content/bundled-pack';

import { createCoverDesigns, MAX_GRID_COLUMN_COUNT, MOTIFS } from '../cover-designs';

const UNKNOWN_BOOKS = Array.from({ length: 200 }, (_, index) => ({ id: `book-${index}` }));

test('gives every book of the library a motif of its own', () => {
  const { books } = loadBundledPack();
  const paths = [...createCoverDesigns(books).values()].map(({ motif }) => MOTIFS[motif]());
  expect(new Set(paths).size).toBe(books.length);
});

test.each(['clothColor', 'motif'] as const)('never repeats a %s among touching covers', (field) => {
  const values = [...createCoverDesigns(UNKNOWN_BOOKS).values()].map((design) => design[field]);
  const repeatedValues = values.filter((value, index) =>
    values.slice(index + 1, index + MAX_GRID_COLUMN_COUNT + 2).includes(value),
  );
  expect(repeatedValues).toEqual([]);
});

test('keeps existing designs when a book is appended', () => {
  const designs = [...createCoverDesigns(UNKNOWN_BOOKS)];
  expect([...createCoverDesigns(UNKNOWN_BOOKS.slice(0, 30))]).toEqual(designs.slice(0, 30));
});

test('draws every motif with finite coordinates', () => {
  const pathData = Object.values(MOTIFS).map((drawMotif) => drawMotif());
  expect(pathData.join('')).not.toMatch(/NaN|Infinity|undefined/);
});

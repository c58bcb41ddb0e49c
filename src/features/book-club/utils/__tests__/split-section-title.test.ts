import { splitSectionTitle } from '../split-section-title';

test('separates the chapters from the name', () => {
  expect(splitSectionTitle('Chapters 5–8: Whitby')).toEqual({
    chapters: 'Chapters 5–8',
    name: 'Whitby',
  });
});

test('keeps a title without a colon whole', () => {
  expect(splitSectionTitle('Whitby')).toEqual({ name: 'Whitby' });
});

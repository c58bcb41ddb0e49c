import { getReadingProgress } from '../reading-progress';

test('continues at the first unread section', () => {
  expect(getReadingProgress(3, [2, 0])).toMatchObject({
    label: '2 of 3 sections read',
    nextSection: { index: 1 },
  });
});

test('has no next section once all are read', () => {
  expect(getReadingProgress(2, [0, 1])).toEqual({ readFlags: [true, true], label: 'Finished' });
});

test('ignores sections that the club no longer has', () => {
  expect(getReadingProgress(2, [5]).label).toBe('2 sections');
});

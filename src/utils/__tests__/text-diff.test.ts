import { STORY } from '@test/fixtures/story';

import { findEdit, isLargeDeletion } from '../text-diff';

test.each([
  ['an insertion', 'the door', 'the red door', { start: 4, previousEnd: 4, nextEnd: 8 }],
  ['a deletion', 'the red door', 'the door', { start: 4, previousEnd: 8, nextEnd: 4 }],
  ['a repeated character', 'aa', 'aaa', { start: 2, previousEnd: 2, nextEnd: 3 }],
  ['a full replacement', 'door', 'k', { start: 0, previousEnd: 4, nextEnd: 1 }],
])('finds %s', (_name, previousText, nextText, expectedEdit) => {
  expect(findEdit(previousText, nextText)).toEqual(expectedEdit);
});

test.each([
  ['200 code units of a long text', 'a'.repeat(5000), 'a'.repeat(4800)],
  ['a paste over a long text', 'a'.repeat(500), 'b'.repeat(900)],
  ['a rewrite that reuses the same words', STORY, STORY.split(' ').reverse().join(' ')],
  ['most of a short text', 'The latch lifted.', 'k'],
])('treats %s as a large deletion', (_name, previousText, nextText) => {
  expect(isLargeDeletion(previousText, nextText)).toBe(true);
});

test.each([
  ['a deleted word', 'The latch slowly lifted.', 'The latch lifted.'],
  ['a corrected first word', 'Teh', 'The'],
  ['two small edits far apart', `Teh ${STORY} edn`, `The ${STORY} end`],
  ['a long insertion', 'Salt.', `Salt. ${'a'.repeat(900)}`],
])('does not treat %s as a large deletion', (_name, previousText, nextText) => {
  expect(isLargeDeletion(previousText, nextText)).toBe(false);
});

import { splitParagraphs } from '../split-paragraphs';

test.each([
  ['blank lines with CRLF', 'He knocked.\r\n\r\nHe waited.', ['He knocked.', 'He waited.']],
  [
    'single line breaks',
    'She barred it.\n“Who?”\nNobody.',
    ['She barred it.', '“Who?”', 'Nobody.'],
  ],
  ['the end of a title', 'Low Water\nThe tide went out.', ['Low Water', 'The tide went out.']],
])('splits at %s', (_name, text, expected) => {
  expect(splitParagraphs(text).map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});

test('joins hard-wrapped lines', () => {
  const text =
    'Along the whole length of the ward an eerie\nsilence followed the matron as far as old\nOrme.';

  expect(splitParagraphs(text)).toEqual([{ start: 0, end: text.length }]);
});

import { getRangeText, MAX_CARD_LENGTH, segmentText } from '../card-text';

function listSegmentTexts(text: string) {
  const source = segmentText(text);
  return source.segments.map((_, index) =>
    getRangeText(source, { firstIndex: index, lastIndex: index }),
  );
}

test.each([
  ['closing punctuation', ['It knocked.', 'Who was there?', 'Nobody!']],
  ['closing quotation marks', ['“Go home.”', 'She stayed.']],
  ['a speech tag', ['“Who is it?” she asked.', 'No answer came.']],
  ['titles and initials', ['Mrs. Grose read M. R. James to Dr. Seward.', 'He slept.']],
  ['the pronoun I', ['So did I.', 'We left.']],
  ['a decimal number', ['It was 3.15 by then.', 'We left.']],
])('splits sentences with %s', (_name, sentences) => {
  expect(listSegmentTexts(sentences.join(' '))).toEqual(sentences);
});

test('a blank line ends a heading', () => {
  expect(listSegmentTexts('The house\n\nIt stood.\n\nit fell')).toEqual([
    'The house',
    'It stood.',
    'it fell',
  ]);
});

test('pasted whitespace gives the same result as clean text', () => {
  expect(segmentText('\uFEFF It\u00A0knocked.  \r\n \r\n\r\n\tNo\u00ADbody came. ')).toEqual(
    segmentText('It knocked.\n\nNobody came.'),
  );
});

test('blank text has no segments', () => {
  expect(listSegmentTexts(' \n\n ')).toEqual([]);
});

test('a sentence longer than a card is cut between words, with ellipses at the cut', () => {
  expect(listSegmentTexts(`It ${'rained '.repeat(80)}on.`)).toEqual([
    expect.stringMatching(/^It rained.* rained…$/),
    expect.stringMatching(/^…rained .* on\.$/),
  ]);
});

test.each(['word ', 'x', '🕯', '.'])(
  'a long run of %j is cut into parts that fit, losing nothing',
  (unit) => {
    const text = `a${unit.repeat(2000)}`;
    const listCodePoints = (value: string) => [...value.replace(/[…\s]/g, '')];

    const parts = listSegmentTexts(text);

    expect(parts.filter((part) => part.length > MAX_CARD_LENGTH)).toEqual([]);
    expect(parts.flatMap(listCodePoints)).toEqual(listCodePoints(text));
  },
);

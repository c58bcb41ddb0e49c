import { countWords } from '@/utils/count-words';
import { createLongBody } from '@test/drafts';

import { splitIntoPassages } from '../split-into-passages';

const getParagraphRanges = (body: string) =>
  splitIntoPassages(body).map((passage) => [
    passage.firstParagraphNumber,
    passage.lastParagraphNumber,
  ]);

test.each([
  ['blank lines', createLongBody(4000)],
  ['single line breaks', createLongBody(4000).replaceAll('\n\n', '\n')],
  [
    'CRLF and hard wraps',
    createLongBody(4000).replaceAll(' lamp ', ' lamp\n').replaceAll('\n', '\r\n'),
  ],
])('divides paragraphs written with %s into the longest runs that fit', (_name, body) => {
  expect(getParagraphRanges(body)).toEqual([
    [1, 30],
    [31, 60],
    [61, 80],
  ]);
});

test('divides an oversized paragraph at the end of a sentence', () => {
  const [firstPassage] = splitIntoPassages(
    `Listen. ${createLongBody(2000).replaceAll('\n\n', ' ')}`,
  );
  expect(firstPassage?.text).toMatch(/made the difference 31\.$/);
});

describe.each([
  ['a short last paragraph', `${createLongBody(1500)}\n\nThe end.`],
  ['a heading before an oversized paragraph', `One\n\n${'The bell rang. '.repeat(700)}`],
  ['no punctuation', 'and down '.repeat(1600)],
  ['scene separators', createLongBody(3100).replaceAll('\n\n', '\n\n* * *\n\n')],
  ['hyphenated line ends', createLongBody(3100).replaceAll('weather', 'wea-\nther')],
])('a draft with %s', (_name, body) => {
  test('yields only passages that an analysis accepts', () => {
    for (const { text, wordCount } of splitIntoPassages(body)) {
      expect(countWords(text)).toBe(wordCount);
      expect(wordCount).toBeGreaterThanOrEqual(50);
      expect(wordCount).toBeLessThanOrEqual(1500);
    }
  });

  test('has each word in exactly one passage', () => {
    expect(splitIntoPassages(body).flatMap(({ text }) => text.split(/\s+/))).toEqual(
      body.trim().split(/\s+/),
    );
  });
});

import { DRAFT_BODY } from '@test/drafts';

import { createPhraseAnchor, locatePhrase } from '../locate-phrase';

const QUOTE = 'eerie silence';
const OTHER_OCCURRENCE = 'The miller barred his door at dusk. An eerie silence hung over the weir.';

function createAnchor(text: string, start = text.indexOf(QUOTE)) {
  return createPhraseAnchor(text, getRange(start));
}

const getRange = (start: number) => ({ start, end: start + QUOTE.length });

test.each([
  ['no edit', DRAFT_BODY],
  ['an insertion at the start', `Prologue.\n\n${DRAFT_BODY}`],
  ['everything before it was cut', DRAFT_BODY.slice(DRAFT_BODY.indexOf(QUOTE))],
  ['everything after it was rewritten', DRAFT_BODY.replace(/ hung[^]*/, ' came.')],
  ['edits on both sides', DRAFT_BODY.replace('An eerie silence hung', 'That eerie silence lay')],
  ['the same words were added later', `${DRAFT_BODY} ${OTHER_OCCURRENCE}`],
])('finds the phrase after %s', (_name, text) => {
  expect(locatePhrase(text, createAnchor(DRAFT_BODY))).toEqual(getRange(text.indexOf(QUOTE)));
});

test('skips the same words added earlier in the draft', () => {
  const text = `${OTHER_OCCURRENCE} ${DRAFT_BODY}`;
  expect(locatePhrase(text, createAnchor(DRAFT_BODY))).toEqual(getRange(text.lastIndexOf(QUOTE)));
});

test.each([
  ['it was rewritten', DRAFT_BODY.replace(QUOTE, 'odour')],
  ['only another occurrence remains', `${DRAFT_BODY.replace(QUOTE, 'odour')} ${OTHER_OCCURRENCE}`],
  ['it became part of another word', DRAFT_BODY.replace(QUOTE, 'eerie silencer')],
])('finds nothing when %s', (_name, text) => {
  expect(locatePhrase(text, createAnchor(DRAFT_BODY))).toBeUndefined();
});

describe.each([
  [
    'in the next sentence',
    'He knocked twice at the vestry door. An eerie silence fell. An eerie silence answered it from the nave.',
  ],
  ['with its paragraphs as a refrain', `${DRAFT_BODY}\n\nA year passed.\n\n${DRAFT_BODY}`],
])('with the phrase repeated %s', (_name, text) => {
  test.each([text.indexOf(QUOTE), text.lastIndexOf(QUOTE)])(
    'finds the occurrence at %i',
    (start) => {
      expect(locatePhrase(text, createAnchor(text, start))).toEqual(getRange(start));
    },
  );

  test('does not take the repetition for a rewritten phrase', () => {
    expect(locatePhrase(text.replace(QUOTE, 'icicle'), createAnchor(text))).toBeUndefined();
  });
});

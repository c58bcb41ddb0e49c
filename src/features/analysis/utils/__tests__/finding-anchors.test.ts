import { matchAnchors } from '../finding-anchors';

const ANCHOR = {
  ruleId: 'stock_simile',
  prefix: 'The letter lay there ',
  quote: 'like a forgotten promise',
  suffix: ' until the thaw.',
};

test('a stored anchor matches its phrase after the phrase moves to another rule', () => {
  const stored = { ...ANCHOR, ruleId: 'removed_rule' };

  expect(matchAnchors([ANCHOR], [stored])).toEqual([stored]);
});

test('of two findings on one phrase, the one with the same rule takes the anchor', () => {
  const otherRuleAnchor = { ...ANCHOR, ruleId: 'stated_moral' };

  expect(matchAnchors([otherRuleAnchor, ANCHOR], [ANCHOR])).toEqual([undefined, ANCHOR]);
});

test('an anchor does not match another phrase of the same rule', () => {
  const stored = { ...ANCHOR, quote: 'silent as the grave' };

  expect(matchAnchors([ANCHOR], [stored])).toEqual([undefined]);
});

test('a stored anchor matches its phrase after the quote gains words at its end', () => {
  const stored = { ...ANCHOR, quote: 'like a forgotten', suffix: ' promise until the thaw.' };

  expect(matchAnchors([ANCHOR], [stored])).toEqual([stored]);
});

test('a stored anchor matches its phrase after the quote loses words at its start', () => {
  const stored = { ...ANCHOR, prefix: 'The letter ', quote: 'lay there like a forgotten promise' };

  expect(matchAnchors([ANCHOR], [stored])).toEqual([stored]);
});

test('an anchor does not match a shorter quote elsewhere in the passage', () => {
  const stored = { ...ANCHOR, prefix: 'He stood ', quote: 'like a forgotten', suffix: ' guest.' };

  expect(matchAnchors([ANCHOR], [stored])).toEqual([undefined]);
});

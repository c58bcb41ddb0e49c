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

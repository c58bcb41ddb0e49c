import { createAnalysis, createFinding } from '@test/fixtures/analysis';
import { STORY } from '@test/fixtures/story';

import { areComparable, compareAnalyses } from '../compare-analyses';

const FIRST_HALF = STORY.slice(0, STORY.indexOf('That night'));
const SECOND_HALF = STORY.slice(FIRST_HALF.length);
const EXCERPT = { isDraftExcerpt: true };
const FREE = { lockedFindingCounts: { voice: 1, tension: 0, rhythm: 0 } };
const VOICE_FINDING = createFinding(STORY, 'felt very sad', { dimension: 'voice' });

test('a finding remains when text is inserted before it and its case changes', () => {
  const revision = `Prologue.\n\n${STORY.replace('An eerie', 'Eerie')}`;

  const comparison = compareAnalyses(
    createAnalysis(STORY, ['eerie silence']),
    createAnalysis(revision, ['Eerie silence']),
    '',
  );

  expect(comparison).toMatchObject({ changes: ['remaining'], goneFindings: [] });
});

test('a replaced phrase is gone, and its replacement is new', () => {
  const previous = createAnalysis(STORY, ['eerie silence']);
  const current = createAnalysis(STORY.replace('eerie silence', 'awful hush'), ['awful hush']);

  expect(compareAnalyses(previous, current, '')).toMatchObject({
    changes: ['new'],
    goneFindings: previous.findings,
    isPartial: false,
  });
});

test('of two identical phrases, the one that was removed is gone', () => {
  const passage = 'At dusk shadows danced on the wall. By dawn shadows danced in the well.';
  const findings = [
    createFinding(passage, 'shadows danced'),
    createFinding(passage, 'shadows danced', { start: 30 }),
  ];
  const current = createAnalysis(passage.replace('shadows danced', 'salt dried'), [
    'shadows danced',
  ]);

  const comparison = compareAnalyses(createAnalysis(passage, [], { findings }), current, '');

  expect(comparison.goneFindings).toEqual([findings[0]]);
});

test('a finding in text that the later analysis omits is not gone', () => {
  const previous = createAnalysis(STORY, ['eerie silence', 'darkness swallowed']);
  const current = createAnalysis(FIRST_HALF, ['eerie silence'], EXCERPT);

  expect(compareAnalyses(previous, current, SECOND_HALF)).toMatchObject({
    goneFindings: [],
    isPartial: true,
  });
});

test('a finding in text that the earlier analysis omitted is not new', () => {
  const previous = createAnalysis(FIRST_HALF, ['eerie silence'], EXCERPT);
  const current = createAnalysis(STORY, ['eerie silence', 'darkness swallowed']);

  expect(compareAnalyses(previous, current, '')).toMatchObject({
    changes: ['remaining', 'uncompared'],
    isPartial: true,
  });
});

test('a finding just beyond the end of the earlier excerpt is not new', () => {
  const previous = createAnalysis(FIRST_HALF, [], EXCERPT);

  expect(compareAnalyses(previous, createAnalysis(STORY, ['That night']), '').changes).toEqual([
    'uncompared',
  ]);
});

test('a phrase written into the middle of the earlier excerpt is new', () => {
  const previous = createAnalysis(FIRST_HALF, [], EXCERPT);
  const current = createAnalysis(STORY.replace('eerie silence', 'awful hush'), ['awful hush']);

  expect(compareAnalyses(previous, current, '').changes).toEqual(['new']);
});

test('a finding in a dimension that is now locked is not gone', () => {
  const previous = createAnalysis(STORY, [], { findings: [VOICE_FINDING] });

  expect(compareAnalyses(previous, createAnalysis(STORY, [], FREE), '')).toMatchObject({
    dimensions: ['atmosphere'],
    goneFindings: [],
  });
});

test('a finding in a dimension that was locked is not new', () => {
  const current = createAnalysis(STORY, [], { findings: [VOICE_FINDING] });

  expect(compareAnalyses(createAnalysis(STORY, [], FREE), current, '').changes).toEqual([
    'uncompared',
  ]);
});

test('unchanged phrases that pass in or out of a rule’s limit are neither new nor gone', () => {
  const previous = createAnalysis(STORY, ['eerie silence', 'shadows danced', 'strange smell']);
  const current = createAnalysis(STORY, ['eerie silence', 'shadows danced', 'darkness swallowed']);

  expect(compareAnalyses(previous, current, '')).toMatchObject({
    changes: ['remaining', 'remaining', 'remaining'],
    goneFindings: [],
  });
});

test('analyses of separate parts of a draft are not comparable', () => {
  expect(
    areComparable(
      createAnalysis(FIRST_HALF, [], EXCERPT),
      createAnalysis(SECOND_HALF, [], EXCERPT),
    ),
  ).toBe(false);
});

test('analyses of a whole draft are comparable even after a complete rewrite', () => {
  expect(areComparable(createAnalysis(FIRST_HALF, []), createAnalysis(SECOND_HALF, []))).toBe(true);
});

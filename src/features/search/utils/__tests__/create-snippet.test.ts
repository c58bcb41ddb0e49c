import { createSnippet } from '../create-snippet';

test('splits a short text around the match, without its Markdown', () => {
  expect(createSnippet({ markdown: 'A *púca* waits.\n\nRun.', pattern: /púca/ })).toEqual({
    prefix: 'A ',
    match: 'púca',
    suffix: ' waits. Run.',
  });
});

test('truncates a long text at word boundaries on both sides', () => {
  const markdown = `${'before '.repeat(20)}salt${' afterwards'.repeat(20)}`;
  const { prefix, suffix } = createSnippet({ markdown, pattern: /salt/ });
  expect(prefix).toMatch(/^…(before )+$/);
  expect(suffix).toMatch(/^( afterwards)+…$/);
});

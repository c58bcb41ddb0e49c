import { removeMarkdown } from '../remove-markdown';

test.each([
  ['emphasis', 'Read *Dracula* **twice**.', 'Read Dracula twice.'],
  ['emphasis at the start of a line', '*Dull* comes first.', 'Dull comes first.'],
  ['headings and quotations', '## Fog\n\n> Fog everywhere.', 'Fog\n\nFog everywhere.'],
  ['list markers', '1. Salt.\n\n- Iron.', 'Salt.\n\nIron.'],
  ['a wrapped line', 'The tide\nturned.', 'The tide turned.'],
  [
    'the backslash of a hard break',
    '> Water, water,\\\n> every where',
    'Water, water,\nevery where',
  ],
  ['the backslash of an escape', 'The Marquis of \\*\\*\\*', 'The Marquis of ***'],
])('removes %s', (_name, markdown, expectedText) => {
  expect(removeMarkdown(markdown)).toBe(expectedText);
});

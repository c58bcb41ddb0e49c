import { countWords } from '@/utils/count-words';
import { createRandom } from '@/utils/create-random';

import { getWordCountDelta } from '../get-word-count-delta';

const FRAGMENTS = [
  ...['a', 'well', 'é', 'e\u0301', '7', '1,500', '幽', '\u{1D400}', '\u{1F987}'],
  ...[' ', ' ', '\n', '\r\n', '\t', '\u00A0', '\u200B', '\uFEFF', '\uFFFC', '\u00AD'],
  ...['-', '--', '-\n', '—', "'", '’', '.', ',', ':', '…', '*'],
];

test.each(['first', 'second', 'third', 'fourth'])(
  'keeps a running count equal to countWords through 5,000 random edits (seed %s)',
  (seed) => {
    const getRandom = createRandom(seed);
    const getInteger = (limit: number) => Math.floor(getRandom(0, limit));
    let text = '';
    let wordCount = 0;
    for (let editIndex = 0; editIndex < 5000; editIndex += 1) {
      const start = getInteger(text.length + 1);
      const end = start + getInteger(editIndex % 20 === 0 ? text.length * 2 : 3);
      const fragments = Array.from(
        { length: getInteger(5) },
        () => FRAGMENTS[getInteger(FRAGMENTS.length)],
      );
      const nextText = text.slice(0, start) + fragments.join('') + text.slice(end);
      wordCount += getWordCountDelta(text, nextText);
      text = nextText;
      expect({ text, wordCount }).toEqual({ text, wordCount: countWords(text) });
    }
  },
);

import cases from '../../../server/crates/analysis/tests/fixtures/word-counts.json';
import { countWords } from '../count-words';

test.each(cases)('agrees with the server on $name', ({ text, wordCount }) => {
  expect(countWords(text)).toBe(wordCount);
});

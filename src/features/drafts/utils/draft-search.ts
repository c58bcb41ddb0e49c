import type { Draft, DraftSummary } from '@/services/storage/records/draft';
import { createExcerpt } from '@/utils/create-excerpt';
import { normalizeForSearch } from '@/utils/normalize-for-search';

export type SearchIndex = Map<string, { body: string; normalizedText: string }>;

const SENTENCE_PATTERN = /[^.!?\n]+[.!?]*["'”’]?/g;
const LEADING_WORD_COUNT = 5;

export function createSearchIndex(drafts: Draft[]): SearchIndex {
  return new Map(
    drafts.map(({ id, title, body }) => [
      id,
      { body, normalizedText: normalizeForSearch(`${title} ${body}`) },
    ]),
  );
}

/** The drafts whose title and body together contain every term. */
export function filterDrafts(
  summaries: DraftSummary[],
  index: SearchIndex,
  terms: string[],
): DraftSummary[] {
  return summaries.filter(({ id }) =>
    terms.every((term) => index.get(id)?.normalizedText.includes(term)),
  );
}

/** An excerpt that starts shortly before the first match of the longest term, if `body` has one. */
export function findMatchExcerpt(body: string, terms: string[]): string | undefined {
  const [term] = [...terms].sort((left, right) => right.length - left.length);
  if (term === undefined) return undefined;
  const hasTerm = (text: string): boolean => normalizeForSearch(text).includes(term);
  const sentence = [...body.matchAll(SENTENCE_PATTERN)].find(([text]) => hasTerm(text));
  if (!sentence) return undefined;
  const words = [...sentence[0].matchAll(/\S+/g)];
  const offset = words[words.findIndex(([word]) => hasTerm(word)) - LEADING_WORD_COUNT]?.index ?? 0;
  return `${offset > 0 ? '…' : ''}${createExcerpt(body.slice(sentence.index + offset))}`;
}

import type { Library } from '@/services/content/library';

import { compileQuery, type CompiledQuery } from './compile-query';
import { listSearchDocuments, type SearchDocument, type SearchTarget } from './search-documents';

/** A shorter query would match nearly every body, so it searches names and details only. */
const MIN_TEXT_QUERY_LENGTH = 3;
const OPTIONAL_ARTICLE_PATTERN = /^(?:The |An? )?$/;

const RANK = { nameStart: 0, name: 1, details: 2, textPhrase: 3, textTerms: 4 };

export interface TextMatch {
  markdown: string;
  pattern: RegExp;
}

interface Match {
  rank: number;
  /** Present when only a body matches. */
  textMatch?: TextMatch;
}

export type SearchResult = SearchTarget & Match;

function hasAllTerms(text: string, { termPatterns }: CompiledQuery): boolean {
  return termPatterns.every((pattern) => pattern.test(text));
}

function startsWithPhrase(name: string, { phrasePattern }: CompiledQuery): boolean {
  const index = name.search(phrasePattern);
  return index >= 0 && OPTIONAL_ARTICLE_PATTERN.test(name.slice(0, index));
}

function matchHeading({ names, details }: SearchDocument, query: CompiledQuery): Match | undefined {
  if (!hasAllTerms([...names, ...details].join(' '), query)) return undefined;
  if (names.some((name) => startsWithPhrase(name, query))) return { rank: RANK.nameStart };
  return { rank: names.some((name) => hasAllTerms(name, query)) ? RANK.name : RANK.details };
}

function matchText({ texts }: SearchDocument, query: CompiledQuery): Match | undefined {
  if (query.characterCount < MIN_TEXT_QUERY_LENGTH) return undefined;
  const { phrasePattern, termPatterns } = query;
  const candidates = texts.filter((text = '') => hasAllTerms(text, query));
  const phraseText = candidates.find((text = '') => phrasePattern.test(text));
  if (phraseText) {
    return { rank: RANK.textPhrase, textMatch: { markdown: phraseText, pattern: phrasePattern } };
  }
  const [markdown] = candidates;
  const [pattern] = termPatterns;
  if (!markdown || !pattern) return undefined;
  return { rank: RANK.textTerms, textMatch: { markdown, pattern } };
}

/** Every item that has each word of `queryText` at the start of a word, best match first. */
export function searchLibrary(library: Library, queryText: string): SearchResult[] {
  const query = compileQuery(queryText);
  if (!query) return [];
  return listSearchDocuments(library)
    .flatMap((document) => {
      const match = matchHeading(document, query) ?? matchText(document, query);
      return match ? [{ ...document.target, ...match }] : [];
    })
    .sort((left, right) => left.rank - right.rank);
}

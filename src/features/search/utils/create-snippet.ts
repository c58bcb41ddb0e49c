import { removeMarkdown } from '@/utils/remove-markdown';

import type { TextMatch } from './search-library';

const MAX_PREFIX_LENGTH = 36;
const MAX_SUFFIX_LENGTH = 56;

export interface Snippet {
  prefix: string;
  match: string;
  suffix: string;
}

function truncateStart(text: string): string {
  if (text.length <= MAX_PREFIX_LENGTH) return text;
  return `…${text.slice(-MAX_PREFIX_LENGTH).replace(/^\S* /, '')}`;
}

function truncateEnd(text: string): string {
  if (text.length <= MAX_SUFFIX_LENGTH) return text;
  return `${text.slice(0, MAX_SUFFIX_LENGTH).replace(/[.,;:]? \S*$/, '')}…`;
}

/** The first match of `pattern` as plain text, with a few whole words on either side. */
export function createSnippet({ markdown, pattern }: TextMatch): Snippet {
  const text = removeMarkdown(markdown).replace(/\n+/g, ' ');
  const result = pattern.exec(text);
  const startIndex = result?.index ?? 0;
  const match = result?.[0] ?? '';
  return {
    prefix: truncateStart(text.slice(0, startIndex)),
    match,
    suffix: truncateEnd(text.slice(startIndex + match.length)),
  };
}

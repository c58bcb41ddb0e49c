const BLOCK_MARKER_PATTERN = /^(?:> ?)+|^(?:#{1,6}|[-*+]|\d+\.) +/gm;
const SOFT_BREAK_PATTERN = /([^\n\\])\n(?!\n)/g;
const ESCAPE_OR_EMPHASIS_PATTERN = /\\([^\w ])|\*/g;

/** The plain text of the library's Markdown. Paragraph breaks and hard line breaks remain. */
export function removeMarkdown(markdown: string): string {
  return markdown
    .replace(BLOCK_MARKER_PATTERN, '')
    .replace(SOFT_BREAK_PATTERN, '$1 ')
    .replace(ESCAPE_OR_EMPHASIS_PATTERN, '$1')
    .trim();
}

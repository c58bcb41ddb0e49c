/** The start of `text` on one line, cut at a word boundary to at most `maxLength` code units. */
export function createExcerpt(text: string, maxLength: number = 160): string {
  const trimmedText = text.trim();
  const prefix = trimmedText.slice(0, maxLength).replace(/\s+/g, ' ');
  if (trimmedText.length <= maxLength) return prefix;
  return `${prefix.replace(/[.,;:]? \S*$|\S$/u, '')}…`;
}

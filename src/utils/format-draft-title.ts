export function formatDraftTitle(title: string | undefined): string {
  return title?.trim() || 'Untitled';
}

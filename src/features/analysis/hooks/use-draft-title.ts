import { useDraftsStore } from '@/stores/stores-context';
import { formatDraftTitle } from '@/utils/format-draft-title';

/** The title to show for a draft, or undefined if no such draft exists. */
export function useDraftTitle(draftId: string | undefined): string | undefined {
  return useDraftsStore((state) => {
    const summary = state.summaries.find(({ id }) => id === draftId);
    return summary && formatDraftTitle(summary.title);
  });
}

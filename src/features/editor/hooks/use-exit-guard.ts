import { useShowToast } from '@/components/ui/toast';
import { useExitCheck, type ExitCheck } from '@/hooks/use-exit-check';

import { getContentStatus } from '../utils/editor-status';
import { useDraftDeletion } from './use-draft-deletion';
import type { Editor } from './use-editor';

type BlockReason = 'cleared' | 'title_only' | 'save_failed';

export interface ExitGuard extends Omit<ExitCheck<BlockReason>, 'copyTextAndExit'> {
  keepSavedTextAndExit(): void;
  deleteDraftAndExit(): void;
  copyDraftAndExit(): void;
}

/** Saves before the editor closes, and asks first if closing would lose text. */
export function useExitGuard(
  { store, status, flushChanges }: Editor,
  isInputFocused: boolean,
): ExitGuard {
  const showToast = useShowToast();

  async function findBlockReason(): Promise<BlockReason | undefined> {
    const isSaved = await flushChanges();
    const contentStatus = getContentStatus(store.getState());
    if (store.getState().isDeleted || contentStatus === 'blank') return undefined;
    if (contentStatus !== 'written') return contentStatus;
    return isSaved ? undefined : 'save_failed';
  }

  // Toggling the check renders the navigator, so it stays on while an input is focused. It is off
  // when nothing can be lost, because it makes the swipe-back gesture of iOS non-interactive.
  const isEnabled = isInputFocused || (status !== 'saved' && status !== 'blank');
  const { copyTextAndExit, ...exitCheck } = useExitCheck(isEnabled, findBlockReason);

  function keepSavedTextAndExit(): void {
    showToast('The last saved text was kept.', 'info');
    exitCheck.confirmExit();
  }

  function copyDraftAndExit(): void {
    const { title, body } = store.getState();
    void copyTextAndExit(`${title}\n\n${body}`.trim());
  }

  return {
    ...exitCheck,
    keepSavedTextAndExit,
    deleteDraftAndExit: useDraftDeletion(store.getState().deleteDraft, exitCheck.confirmExit),
    copyDraftAndExit,
  };
}

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import { useRef, useState } from 'react';

import { useShowToast } from '@/components/ui/toast';

import { getContentStatus } from '../utils/editor-status';
import { useDraftDeletion } from './use-draft-deletion';
import type { Editor } from './use-editor';

type BlockReason = 'cleared' | 'title_only' | 'save_failed';

export interface ExitGuard {
  /** Why the editor stayed open, until the user answers. */
  blockReason: BlockReason | undefined;
  cancelExit(): void;
  confirmExit(): void;
  keepSavedTextAndExit(): void;
  deleteDraftAndExit(): void;
  copyTextAndExit(): void;
}

/** Saves before the editor closes, and asks first if closing would lose text. */
export function useExitGuard(
  { store, status, flushChanges }: Editor,
  isInputFocused: boolean,
): ExitGuard {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [blockedExit, setBlockedExit] = useState<{
    reason: BlockReason;
    action: NavigationAction;
  }>();
  const isFlushingRef = useRef(false);

  async function handleExit(action: NavigationAction): Promise<void> {
    // A second press during the write would otherwise close the screen beneath too.
    if (isFlushingRef.current) return;
    isFlushingRef.current = true;
    const isSaved = await flushChanges();
    isFlushingRef.current = false;

    const contentStatus = getContentStatus(store.getState());
    if (store.getState().isDeleted || contentStatus === 'blank') navigation.dispatch(action);
    else if (contentStatus !== 'written') setBlockedExit({ reason: contentStatus, action });
    else if (isSaved) navigation.dispatch(action);
    else setBlockedExit({ reason: 'save_failed', action });
  }

  // Toggling the guard renders the navigator, so it stays on while an input is focused. It is off
  // when nothing can be lost, because it makes the swipe-back gesture of iOS non-interactive.
  const isEnabled = isInputFocused || (status !== 'saved' && status !== 'blank');
  usePreventRemove(isEnabled, ({ data }) => void handleExit(data.action));

  function confirmExit(): void {
    setBlockedExit(undefined);
    if (blockedExit) navigation.dispatch(blockedExit.action);
  }

  function keepSavedTextAndExit(): void {
    showToast('The last saved text was kept.', 'info');
    confirmExit();
  }

  async function copyTextAndExit(): Promise<void> {
    const { title, body } = store.getState();
    const isCopied = await Clipboard.setStringAsync(`${title}\n\n${body}`.trim()).catch(
      () => false,
    );
    if (!isCopied) return showToast('The text could not be copied.', 'failure');
    showToast('Text copied. Paste it somewhere safe.', 'info');
    confirmExit();
  }

  return {
    blockReason: blockedExit?.reason,
    cancelExit: () => setBlockedExit(undefined),
    confirmExit,
    keepSavedTextAndExit,
    deleteDraftAndExit: useDraftDeletion(store.getState().deleteDraft, confirmExit),
    copyTextAndExit: () => void copyTextAndExit(),
  };
}

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import { useRef, useState } from 'react';

import { useShowToast } from '@/components/ui/toast';

export interface ExitCheck<Reason> {
  /** Why the screen stayed open, until the user answers. */
  blockReason: Reason | undefined;
  cancelExit(): void;
  confirmExit(): void;
  /** Exits only if `text` reaches the clipboard. */
  copyTextAndExit(text: string): Promise<void>;
}

/** While `isEnabled`, the screen closes only after `findBlockReason` resolves to undefined. */
export function useExitCheck<Reason>(
  isEnabled: boolean,
  findBlockReason: () => Promise<Reason | undefined>,
): ExitCheck<Reason> {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [blockedExit, setBlockedExit] = useState<{ reason: Reason; action: NavigationAction }>();
  const isCheckingRef = useRef(false);

  async function handleExit(action: NavigationAction): Promise<void> {
    // A second press during the check would otherwise close the screen beneath too.
    if (isCheckingRef.current) return;
    isCheckingRef.current = true;
    const reason = await findBlockReason();
    isCheckingRef.current = false;
    if (reason === undefined) navigation.dispatch(action);
    else setBlockedExit({ reason, action });
  }

  usePreventRemove(isEnabled, ({ data }) => void handleExit(data.action));

  function confirmExit(): void {
    setBlockedExit(undefined);
    if (blockedExit) navigation.dispatch(blockedExit.action);
  }

  async function copyTextAndExit(text: string): Promise<void> {
    const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
    if (!isCopied) return showToast('The text could not be copied.', 'failure');
    showToast('Text copied. Paste it somewhere safe.', 'info');
    confirmExit();
  }

  return {
    blockReason: blockedExit?.reason,
    cancelExit: () => setBlockedExit(undefined),
    confirmExit,
    copyTextAndExit,
  };
}

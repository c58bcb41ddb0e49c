import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { UnsavedTextSheet } from '@/components/unsaved-text-sheet';

import type { ExitGuard } from '../hooks/use-exit-guard';

/** The question that the editor asks when closing it would lose text. */
export function ExitSheet({ guard }: { guard: ExitGuard }): ReactElement {
  return (
    <>
      <ConfirmationSheet
        isOpen={guard.blockReason === 'cleared'}
        title="This draft is now empty"
        message="Delete it for good, or keep the text as it was last saved."
        confirmLabel="Delete draft"
        onConfirm={guard.deleteDraftAndExit}
        alternative={{ label: 'Keep last saved text', onPress: guard.keepSavedTextAndExit }}
        onClose={guard.cancelExit}
      />
      <ConfirmationSheet
        isOpen={guard.blockReason === 'title_only'}
        title="A title alone is not saved"
        message="Write a line beneath it to keep this draft."
        confirmLabel="Discard title"
        onConfirm={guard.confirmExit}
        alternative={{ label: 'Keep writing', onPress: guard.cancelExit }}
        onClose={guard.cancelExit}
      />
      <UnsavedTextSheet
        isOpen={guard.blockReason === 'save_failed'}
        title="This draft is not saved"
        onCopyAndExit={guard.copyDraftAndExit}
        onClose={guard.cancelExit}
      />
    </>
  );
}

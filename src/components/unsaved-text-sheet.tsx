import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/confirmation-sheet';

interface UnsavedTextSheetProps {
  isOpen: boolean;
  title: string;
  onCopyAndExit: () => void;
  onClose: () => void;
}

/** Asks before a screen closes on text that storage could not hold. */
export function UnsavedTextSheet({ onCopyAndExit, ...props }: UnsavedTextSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      message="Saving is tried again every few seconds while you stay. If you leave, paste the copied text somewhere safe."
      confirmLabel="Copy text and leave"
      onConfirm={onCopyAndExit}
      alternative={{ label: 'Keep writing', onPress: props.onClose }}
      {...props}
    />
  );
}

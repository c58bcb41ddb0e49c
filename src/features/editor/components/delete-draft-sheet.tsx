import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/confirmation-sheet';

interface DeleteDraftSheetProps {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteDraftSheet(props: DeleteDraftSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      title="Delete this draft?"
      message="Its earlier versions go with it, and its analyses are kept. This cannot be undone."
      confirmLabel="Delete draft"
      {...props}
    />
  );
}

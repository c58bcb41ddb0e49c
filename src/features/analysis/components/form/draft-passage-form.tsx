import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { Text } from '@/components/ui/text';
import { useExitCheck } from '@/hooks/use-exit-check';
import { formatDraftTitle } from '@/utils/format-draft-title';

import { useDraftTitle } from '../../hooks/use-draft-title';
import { usePassageInput } from '../../hooks/use-passage-input';
import { useSubmission } from '../../hooks/use-submission';
import { PassageForm } from './passage-form';

interface DraftPassageFormProps {
  draftId: string;
  passage: string;
}

/** Text carried from the editor. It never touches the saved paste box. */
export function DraftPassageForm({ draftId, passage }: DraftPassageFormProps): ReactElement {
  const title = formatDraftTitle(useDraftTitle(draftId));
  const input = usePassageInput(passage);
  const submission = useSubmission({ draftId, passage: input.text });
  const isEdited = input.text !== passage;
  const hasUnstoredEdits = isEdited && input.text !== submission.submittedPassage;
  const exit = useExitCheck(hasUnstoredEdits, async () => 'edited');
  return (
    <>
      <PassageForm label={`Draft: ${title}`} input={input} submission={submission}>
        {isEdited && (
          <Text variant="caption" tone="muted">
            Changes made here do not alter the draft.
          </Text>
        )}
      </PassageForm>
      <ConfirmationSheet
        title="Discard these changes?"
        message="What you changed here is not in the draft."
        confirmLabel="Discard"
        isOpen={exit.blockReason !== undefined}
        onConfirm={exit.confirmExit}
        onClose={exit.cancelExit}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { UnsavedTextSheet } from '@/components/unsaved-text-sheet';

import type { NoteSubject } from '../hooks/use-club-section';
import { useNoteEditor } from '../hooks/use-note-editor';
import { NOTE_STATUS_LABELS } from '../utils/note-status';

export function NoteEditor({ subject }: { subject: NoteSubject }): ReactElement {
  const { body, status, exitCheck, changeBody, deleteNoteAndExit } = useNoteEditor(subject);
  const { blockReason, cancelExit, confirmExit, copyTextAndExit } = exitCheck;
  const hasFailed = status === 'failed' || status === 'too_large';
  return (
    <View className="gap-2">
      <TextInput
        multiline
        aria-label="Your notes"
        placeholder="What did you notice?"
        variant="reading"
        scrollEnabled={false}
        value={body}
        onChangeText={changeBody}
        className="min-h-52 border border-border bg-card p-4"
      />
      <Text
        role={hasFailed ? 'alert' : undefined}
        variant="caption"
        tone={hasFailed ? 'destructive' : 'muted'}
      >
        {NOTE_STATUS_LABELS[status]}
      </Text>
      <ConfirmationSheet
        isOpen={blockReason === 'cleared'}
        title="Delete this note?"
        message="You have cleared its text. Deleting cannot be undone."
        confirmLabel="Delete note"
        onConfirm={deleteNoteAndExit}
        onClose={cancelExit}
        alternative={{ label: 'Keep last saved text', onPress: confirmExit }}
      />
      <UnsavedTextSheet
        isOpen={blockReason === 'save_failed'}
        title="This note is not saved"
        onCopyAndExit={() => void copyTextAndExit(body)}
        onClose={cancelExit}
      />
    </View>
  );
}

import { useRef, useState } from 'react';

import { useShowToast } from '@/components/ui/toast';
import { useAutosave } from '@/hooks/use-autosave';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { useExitCheck, type ExitCheck } from '@/hooks/use-exit-check';
import { findNote } from '@/stores/club-notes-store';
import { useClubNotesStore } from '@/stores/stores-context';

import { getNoteStatus, type NoteStatus } from '../utils/note-status';
import type { NoteSubject } from './use-club-section';

type BlockReason = 'cleared' | 'save_failed';

export interface NoteEditorModel {
  body: string;
  status: NoteStatus;
  exitCheck: ExitCheck<BlockReason>;
  changeBody(body: string): void;
  deleteNoteAndExit(): void;
}

export function useNoteEditor(subject: NoteSubject): NoteEditorModel {
  const showToast = useShowToast();
  const saveNote = useClubNotesStore((state) => state.saveNote);
  const storedBody = useClubNotesStore((state) => findNote(state.notes, subject)?.body);
  const [body, setBody] = useState(storedBody ?? '');
  // A save can start before the render that follows a keystroke.
  const bodyRef = useRef(body);
  const { saveState, markChanged, flushChanges } = useAutosave(async () => {
    if (bodyRef.current.trim() !== '') await saveNote({ ...subject, body: bodyRef.current });
  });
  const status = getNoteStatus(body, storedBody !== undefined, saveState);

  async function findBlockReason(): Promise<BlockReason | undefined> {
    if (status === 'cleared') return 'cleared';
    return (await flushChanges()) ? undefined : 'save_failed';
  }

  const exitCheck = useExitCheck(status !== 'saved' && status !== 'blank', findBlockReason);

  function changeBody(newBody: string): void {
    bodyRef.current = newBody;
    setBody(newBody);
    markChanged();
  }

  const deleteNoteAndExit = useExclusiveTask(() =>
    saveNote({ ...subject, body: '' }).then(exitCheck.confirmExit, () =>
      showToast('The note could not be deleted.', 'failure'),
    ),
  );

  return { body, status, exitCheck, changeBody, deleteNoteAndExit };
}

import type { SaveState } from '@/hooks/use-autosave';

/** `cleared`: the input is blank, and the stored note remains until the user deletes it. */
export type NoteStatus = SaveState | 'blank' | 'cleared';

export const NOTE_STATUS_LABELS: Record<NoteStatus, string> = {
  blank: 'Only you can see these notes.',
  cleared: 'The last saved text is kept until you leave.',
  saved: 'Saved on this phone',
  unsaved: 'Saving',
  failed: 'Not saved. Free some space on this phone. Your text is still here.',
  too_large: 'Too long to save. Shorten the note.',
};

export function getNoteStatus(
  body: string,
  hasStoredNote: boolean,
  saveState: SaveState,
): NoteStatus {
  if (body.trim() !== '') return saveState;
  return hasStoredNote ? 'cleared' : 'blank';
}

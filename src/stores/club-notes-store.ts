import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { RecordStorage } from '@/services/storage/record-storage';
import { CLUB_NOTE_RECORD, type ClubNote } from '@/services/storage/records/club-note';
import { createTaskQueue } from '@/utils/create-task-queue';

import type { LoadStatus } from './load-status';

export type ClubNoteInput = Omit<ClubNote, 'id' | 'updatedAt'>;

export interface ClubNotesState {
  notes: ClubNote[];
  loadStatus: LoadStatus;
  loadNotes(): Promise<void>;
  /** Creates or replaces a section's note; a blank body deletes it. Rejects when the write fails. */
  saveNote(input: ClubNoteInput): Promise<void>;
}

export function createClubNotesStore(records: RecordStorage): StoreApi<ClubNotesState> {
  const enqueueTask = createTaskQueue();

  return createStore((set, get) => ({
    notes: [],
    loadStatus: 'loading',

    loadNotes: () =>
      enqueueTask(async () => {
        set({ notes: await records.readAllRecords(CLUB_NOTE_RECORD), loadStatus: 'loaded' });
      }).catch(() => set({ loadStatus: 'failed' })),

    saveNote: (input) =>
      enqueueTask(async () => {
        const existingNote = get().notes.find(
          ({ clubId, sectionIndex }) =>
            clubId === input.clubId && sectionIndex === input.sectionIndex,
        );
        const otherNotes = get().notes.filter((note) => note !== existingNote);
        const id = existingNote?.id ?? randomUUID();
        if (input.body.trim() === '') {
          await records.deleteRecords(CLUB_NOTE_RECORD, [id]);
          set({ notes: otherNotes });
          return;
        }
        const note = { ...input, id, updatedAt: new Date().toISOString() };
        await records.writeRecord(CLUB_NOTE_RECORD, id, note);
        set({ notes: [...otherNotes, note] });
      }),
  }));
}

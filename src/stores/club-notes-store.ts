import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { RecordStorage } from '@/services/storage/record-storage';
import { CLUB_NOTE_RECORD, type ClubNote } from '@/services/storage/records/club-note';
import { CLUB_PROGRESS_RECORD, type ClubProgress } from '@/services/storage/records/club-progress';
import { createTaskQueue } from '@/utils/create-task-queue';

import type { LoadStatus } from './load-status';

export type SectionKey = Pick<ClubNote, 'clubId' | 'sectionIndex'>;
export type ClubNoteInput = Omit<ClubNote, 'id' | 'updatedAt'>;

export interface ClubNotesState {
  notes: ClubNote[];
  progress: ClubProgress[];
  loadStatus: LoadStatus;
  /** Loads `notes` and `progress`. */
  loadNotes(): Promise<void>;
  /** Creates or replaces a section's note; a blank body deletes it. Rejects when the write fails. */
  saveNote(input: ClubNoteInput): Promise<void>;
  /** Rejects when the write fails. */
  setSectionRead(section: SectionKey, isRead: boolean): Promise<void>;
}

export function findNote(notes: ClubNote[], section: SectionKey): ClubNote | undefined {
  return notes.find(
    ({ clubId, sectionIndex }) =>
      clubId === section.clubId && sectionIndex === section.sectionIndex,
  );
}

export function createClubNotesStore(records: RecordStorage): StoreApi<ClubNotesState> {
  const enqueueTask = createTaskQueue();

  return createStore((set, get) => ({
    notes: [],
    progress: [],
    loadStatus: 'loading',

    loadNotes: () =>
      enqueueTask(async () => {
        const notes = await records.readAllRecords(CLUB_NOTE_RECORD);
        const progress = await records.readAllRecords(CLUB_PROGRESS_RECORD);
        set({ notes, progress, loadStatus: 'loaded' });
      }).catch(() => set({ notes: [], progress: [], loadStatus: 'failed' })),

    saveNote: (input) =>
      enqueueTask(async () => {
        const existingNote = findNote(get().notes, input);
        const otherNotes = get().notes.filter((note) => note !== existingNote);
        const id = existingNote?.id ?? randomUUID();
        if (input.body.trim() === '') {
          await records.deleteRecords(CLUB_NOTE_RECORD, [id]);
          set({ notes: otherNotes });
          return;
        }
        const note = { ...input, id, updatedAt: new Date().toISOString() };
        await records.writeRecord(CLUB_NOTE_RECORD, id, note);
        // A section has a second note if the first was unreadable when it was written. The saved
        // note stays first, so that `findNote` never directs the next save at the other.
        set({ notes: [note, ...otherNotes] });
      }),

    setSectionRead: ({ clubId, sectionIndex }, isRead) =>
      enqueueTask(async () => {
        const { value: storedProgress } = await records.readRecord(CLUB_PROGRESS_RECORD, clubId);
        const indexes = new Set(storedProgress?.readSectionIndexes);
        if (isRead) indexes.add(sectionIndex);
        else indexes.delete(sectionIndex);
        const clubProgress = { clubId, readSectionIndexes: [...indexes] };
        await records.writeRecord(CLUB_PROGRESS_RECORD, clubId, clubProgress);
        const otherProgress = get().progress.filter((entry) => entry.clubId !== clubId);
        set({ progress: [...otherProgress, clubProgress] });
      }),
  }));
}

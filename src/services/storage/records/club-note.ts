import { z } from 'zod';

import type { RecordType } from '../record-type';

const clubNoteSchema = z.object({
  id: z.string(),
  clubId: z.string(),
  sectionIndex: z.int(),
  // The titles are copied because a free install's pack has no club sections.
  bookTitle: z.string(),
  sectionTitle: z.string(),
  body: z.string(),
  updatedAt: z.iso.datetime(),
});

export type ClubNote = z.infer<typeof clubNoteSchema>;

export const CLUB_NOTE_RECORD: RecordType<ClubNote> = {
  scope: 'user',
  name: 'club-note',
  schemaVersion: 1,
  schema: clubNoteSchema,
};

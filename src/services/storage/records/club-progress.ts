import { z } from 'zod';

import type { RecordType } from '../record-type';

const clubProgressSchema = z.object({
  clubId: z.string(),
  readSectionIndexes: z.array(z.int()),
});

export type ClubProgress = z.infer<typeof clubProgressSchema>;

/** One record for each club, under the club's id. */
export const CLUB_PROGRESS_RECORD: RecordType<ClubProgress> = {
  scope: 'user',
  name: 'club-progress',
  schemaVersion: 1,
  schema: clubProgressSchema,
};

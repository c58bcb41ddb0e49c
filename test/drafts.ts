import { getRecordKey, serializeRecord } from '@/services/storage/record-type';
import { DRAFT_COLLECTION, type Draft } from '@/services/storage/records/draft';
import { countWords } from '@/utils/count-words';

export const DRAFT_BODY =
  'By Friday the boats lay on their sides in the mud and nobody went down to them. An eerie ' +
  'silence hung over the harbour. The priest rang for Mass at the usual hour.\n\nMrs Keane still ' +
  'set out the crab pots. She baited each one, carried it to the end of the slip, and lowered it ' +
  'by its rope on to the dry stones.';

export function createDraft(overrides: Partial<Draft> = {}): Draft {
  const { body = DRAFT_BODY, updatedAt = new Date().toISOString() } = overrides;
  return {
    id: 'low-water',
    title: 'Low Water',
    body,
    createdAt: updatedAt,
    updatedAt,
    wordCount: countWords(body),
    ...overrides,
  };
}

/** Numbered paragraphs of 50 words each. `wordCount` must be a multiple of 50. */
export function createLongBody(wordCount: number) {
  return Array.from(
    { length: wordCount / 50 },
    (_, index) =>
      `On day ${index + 1} the keeper climbed the tower, trimmed the lamp and wrote the weather ` +
      'in the book. He counted the steps going down, as he had counted them going up, and made ' +
      `the difference ${index + 2}. Then he laid the table for two and ate his own supper standing up.`,
  ).join('\n\n');
}

/** The storage entries that saving `drafts` would leave. */
export function createDraftEntries(drafts: Draft[]): Record<string, string> {
  const { record, summary, createSummary } = DRAFT_COLLECTION;
  return Object.fromEntries(
    drafts.flatMap((draft) => [
      [getRecordKey(record, draft.id), serializeRecord(record, draft)],
      [getRecordKey(summary, draft.id), serializeRecord(summary, createSummary(draft))],
    ]),
  );
}

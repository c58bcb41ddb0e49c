import { createStore, type StoreApi } from 'zustand';

import type { ReadResult, RecordStorage } from '@/services/storage/record-storage';
import { DRAFT_COLLECTION, type Draft, type DraftSummary } from '@/services/storage/records/draft';
import { SummarizedCollection } from '@/services/storage/summarized-collection';
import { countWords } from '@/utils/count-words';
import { createTaskQueue } from '@/utils/create-task-queue';

import type { LoadStatus } from './load-status';

export type DraftInput = Omit<Draft, 'updatedAt' | 'wordCount'>;

export interface DraftsState {
  /** Most recently updated first. */
  summaries: DraftSummary[];
  loadStatus: LoadStatus;
  loadSummaries(): Promise<void>;
  readDraft(id: string): Promise<ReadResult<Draft>>;
  readAllDrafts(): Promise<Draft[]>;
  /** Creates or replaces a draft. Rejects when the write fails. */
  saveDraft(input: DraftInput): Promise<void>;
  deleteDraft(id: string): Promise<void>;
}

export function createDraftsStore(
  records: RecordStorage,
  onDraftDeleted: (id: string) => Promise<void>,
): StoreApi<DraftsState> {
  const collection = new SummarizedCollection(records, DRAFT_COLLECTION);
  const enqueueTask = createTaskQueue();

  return createStore((set, get) => ({
    summaries: [],
    loadStatus: 'loading',

    loadSummaries: () =>
      enqueueTask(async () => {
        const summaries = await collection.readSummaries();
        summaries.sort((left, right) => (left.updatedAt < right.updatedAt ? 1 : -1));
        set({ summaries, loadStatus: 'loaded' });
      }).catch(() => set({ loadStatus: 'failed' })),

    readDraft: (id) => enqueueTask(() => collection.readValue(id)),

    readAllDrafts: () => enqueueTask(() => collection.readAllValues()),

    saveDraft: (input) =>
      enqueueTask(async () => {
        const summary = await collection.writeValue({
          ...input,
          updatedAt: new Date().toISOString(),
          wordCount: countWords(input.body),
        });
        set({ summaries: [summary, ...get().summaries.filter(({ id }) => id !== input.id)] });
      }),

    deleteDraft: (id) =>
      enqueueTask(async () => {
        await collection.deleteValue(id);
        set({ summaries: get().summaries.filter((summary) => summary.id !== id) });
        await onDraftDeleted(id);
      }),
  }));
}

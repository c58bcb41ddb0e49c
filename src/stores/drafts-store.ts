import { createStore, type StoreApi } from 'zustand';

import { DraftHistory } from '@/services/storage/draft-history';
import type { ReadResult, RecordStorage } from '@/services/storage/record-storage';
import {
  DRAFT_COLLECTION,
  type Draft,
  type DraftSummary,
  type DraftVersion,
} from '@/services/storage/records/draft';
import { SummarizedCollection } from '@/services/storage/summarized-collection';
import { countWords } from '@/utils/count-words';
import { createTaskQueue } from '@/utils/create-task-queue';

import type { LoadStatus } from './load-status';

export type DraftInput = Omit<Draft, 'updatedAt' | 'wordCount'>;

export interface DraftsState {
  /** Most recently updated first. */
  summaries: DraftSummary[];
  loadStatus: LoadStatus;
  /** Restores since launch, by draft id. An open editor reloads when its count changes. */
  restoreCounts: Record<string, number>;
  loadSummaries(): Promise<void>;
  readDraft(id: string): Promise<ReadResult<Draft>>;
  readAllDrafts(): Promise<Draft[]>;
  /** Creates or replaces a draft. Rejects when the write fails. */
  saveDraft(input: DraftInput): Promise<void>;
  /** Deletes a draft and its versions. */
  deleteDraft(id: string): Promise<void>;
  /** Newest first. */
  readVersions(draftId: string): Promise<DraftVersion[]>;
  /**
   * Replaces the draft's body, and keeps the replaced body as a version. An unreadable draft is
   * rebuilt from `version`.
   */
  restoreVersion(version: DraftVersion): Promise<void>;
}

function createDraftRecord(input: DraftInput): Draft {
  return { ...input, updatedAt: new Date().toISOString(), wordCount: countWords(input.body) };
}

export function createDraftsStore(
  records: RecordStorage,
  onDraftDeleted: (id: string) => Promise<void>,
): StoreApi<DraftsState> {
  const collection = new SummarizedCollection(records, DRAFT_COLLECTION);
  const history = new DraftHistory(records);
  const enqueueTask = createTaskQueue();

  return createStore((set, get) => {
    async function writeDraft(draft: Draft): Promise<void> {
      const summary = await collection.writeValue(draft);
      set({ summaries: [summary, ...get().summaries.filter(({ id }) => id !== draft.id)] });
    }

    return {
      summaries: [],
      loadStatus: 'loading',
      restoreCounts: {},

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
          const draft = createDraftRecord(input);
          const { value: previousDraft } = await collection.readValue(draft.id);
          if (previousDraft) await history.recordChange(previousDraft, draft);
          await writeDraft(draft);
        }),

      deleteDraft: (id) =>
        enqueueTask(async () => {
          // Versions go first, so that an interrupted deletion leaves no unreachable text.
          await history.deleteVersions(id);
          await collection.deleteValues([id]);
          set({ summaries: get().summaries.filter((summary) => summary.id !== id) });
          // The draft is deleted even if this fails; the editor reports a stale link as missing.
          await onDraftDeleted(id).catch(() => undefined);
        }),

      readVersions: (draftId) => enqueueTask(() => history.readVersions(draftId)),

      restoreVersion: ({ draftId, title, body, updatedAt }) =>
        enqueueTask(async () => {
          const { status, value: draft } = await collection.readValue(draftId);
          if (status === 'missing') throw new Error(`Cannot restore missing draft ${draftId}.`);
          if (draft && draft.body !== body) await history.addVersion(draft, 'restore');
          const fields = draft ?? { id: draftId, title, createdAt: updatedAt };
          await writeDraft(createDraftRecord({ ...fields, body }));
          const { restoreCounts } = get();
          set({
            restoreCounts: { ...restoreCounts, [draftId]: (restoreCounts[draftId] ?? 0) + 1 },
          });
        }),
    };
  });
}

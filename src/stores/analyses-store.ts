import { createStore, type StoreApi } from 'zustand';

import type { RecordStorage } from '@/services/storage/record-storage';
import {
  ANALYSIS_COLLECTION,
  type Analysis,
  type AnalysisSummary,
} from '@/services/storage/records/analysis';
import { SummarizedCollection } from '@/services/storage/summarized-collection';
import { createTaskQueue } from '@/utils/create-task-queue';

export interface AnalysesState {
  /** Newest first. */
  summaries: AnalysisSummary[];
  /** The analyses opened or created since launch. */
  analysesById: Record<string, Analysis>;
  /** The analyses whose last write failed, and which therefore last only until the app closes. */
  unsavedIds: string[];
  /** Never rejects: after a failed read, `summaries` is unchanged. */
  loadSummaries(): Promise<void>;
  /** Resolves to undefined when the record is missing or unreadable. */
  loadAnalysis(id: string): Promise<Analysis | undefined>;
  /** Never rejects: a failed write adds the analysis to `unsavedIds`. */
  saveAnalysis(analysis: Analysis): Promise<void>;
  /** Like `saveAnalysis`. Does nothing if the analysis has been deleted. */
  updateAnalysis(id: string, changes: Partial<Analysis>): Promise<void>;
  deleteAnalysis(id: string): Promise<void>;
  deleteAllAnalyses(): Promise<void>;
  /** Detaches a deleted draft's analyses, and keeps them. */
  unlinkDraft(draftId: string): Promise<void>;
}

/** A running analysis is always in memory, so a pending one read from storage was interrupted. */
function failIfPending<Value extends Pick<Analysis, 'status'>>(value: Value): Value {
  return value.status === 'pending' ? { ...value, status: 'failed' } : value;
}

function compareNewestFirst(left: AnalysisSummary, right: AnalysisSummary): number {
  return (
    (right.sequenceNumber ?? 0) - (left.sequenceNumber ?? 0) ||
    Date.parse(right.createdAt) - Date.parse(left.createdAt)
  );
}

function mergeSummaries(summaries: AnalysisSummary[], analyses: Analysis[]): AnalysisSummary[] {
  const replacedIds = new Set(analyses.map(({ id }) => id));
  return [
    ...analyses.map(ANALYSIS_COLLECTION.createSummary),
    ...summaries.filter(({ id }) => !replacedIds.has(id)),
  ].sort(compareNewestFirst);
}

export function createAnalysesStore(
  records: RecordStorage,
  deleteDismissals: (ownerId: string) => Promise<void>,
): StoreApi<AnalysesState> {
  const collection = new SummarizedCollection(records, ANALYSIS_COLLECTION);
  const enqueueTask = createTaskQueue();

  return createStore((set, get) => ({
    summaries: [],
    analysesById: {},
    unsavedIds: [],

    loadSummaries: () =>
      enqueueTask(async () => {
        const storedSummaries = (await collection.readSummaries()).map(failIfPending);
        set({ summaries: mergeSummaries(storedSummaries, Object.values(get().analysesById)) });
      }).catch(() => undefined),

    loadAnalysis: (id) =>
      enqueueTask(async () => {
        if (!get().analysesById[id]) {
          const { value } = await collection.readValue(id);
          if (value) set({ analysesById: { [id]: failIfPending(value), ...get().analysesById } });
        }
        return get().analysesById[id];
      }),

    saveAnalysis: async (analysis) => {
      set({
        analysesById: { ...get().analysesById, [analysis.id]: analysis },
        summaries: mergeSummaries(get().summaries, [analysis]),
      });
      const failedIds = await enqueueTask(async () => {
        // A deletion may have been ahead in the queue.
        if (get().analysesById[analysis.id]) await collection.writeValue(analysis);
      }).then(
        () => [],
        () => [analysis.id],
      );
      set({ unsavedIds: [...get().unsavedIds.filter((id) => id !== analysis.id), ...failedIds] });
    },

    updateAnalysis: async (id, changes) => {
      await get().loadAnalysis(id);
      const analysis = get().analysesById[id];
      if (analysis) await get().saveAnalysis({ ...analysis, ...changes });
    },

    deleteAnalysis: (id) =>
      enqueueTask(async () => {
        await deleteDismissals(id);
        await collection.deleteValues([id]);
        const { [id]: deletedAnalysis, ...analysesById } = get().analysesById;
        set({ analysesById, summaries: get().summaries.filter((summary) => summary.id !== id) });
      }),

    deleteAllAnalyses: () =>
      enqueueTask(async () => {
        await collection.deleteValues(await records.listIds(ANALYSIS_COLLECTION.record));
        set({ summaries: [], analysesById: {}, unsavedIds: [] });
      }),

    unlinkDraft: async (draftId) => {
      for (const { id } of get().summaries.filter((summary) => summary.draftId === draftId)) {
        await get().updateAnalysis(id, { draftId: undefined });
      }
      await deleteDismissals(draftId);
    },
  }));
}

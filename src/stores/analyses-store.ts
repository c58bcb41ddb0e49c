import { createStore, type StoreApi } from 'zustand';

import { ANALYSIS_COLLECTION, type AnalysisSummary } from '@/services/storage/records/analysis';
import { SummarizedCollection } from '@/services/storage/summarized-collection';

import type { LoadStatus } from './load-status';
import type { StoreDependencies } from './store-dependencies';

export interface AnalysesState {
  /** Newest first. */
  summaries: AnalysisSummary[];
  loadStatus: LoadStatus;
  loadSummaries(): Promise<void>;
  /** Detaches a deleted draft's analyses, and keeps them. */
  unlinkDraft(draftId: string): Promise<void>;
}

export function createAnalysesStore({ records }: StoreDependencies): StoreApi<AnalysesState> {
  const collection = new SummarizedCollection(records, ANALYSIS_COLLECTION);

  return createStore((set, get) => ({
    summaries: [],
    loadStatus: 'loading',

    loadSummaries: async () => {
      try {
        const summaries = await collection.readSummaries();
        summaries.sort((left, right) => (left.createdAt < right.createdAt ? 1 : -1));
        set({ summaries, loadStatus: 'loaded' });
      } catch {
        set({ loadStatus: 'failed' });
      }
    },

    unlinkDraft: async (draftId) => {
      for (const { id } of get().summaries.filter((summary) => summary.draftId === draftId)) {
        const { value } = await collection.readValue(id);
        if (value) await collection.writeValue({ ...value, draftId: undefined });
      }
      await get().loadSummaries();
    },
  }));
}

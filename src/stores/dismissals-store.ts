import { createStore, type StoreApi } from 'zustand';

import type { RecordStorage } from '@/services/storage/record-storage';
import { DISMISSALS_RECORD, type FindingAnchor } from '@/services/storage/records/analysis';
import { createTaskQueue } from '@/utils/create-task-queue';

/** The findings marked "I meant this". An owner is a draft, or an analysis that has no draft. */
export interface DismissalsState {
  dismissalsByOwnerId: Record<string, FindingAnchor[]>;
  clearCache(): void;
  loadDismissals(ownerId: string): Promise<FindingAnchor[]>;
  /** Rejects, and changes nothing, when the write fails. */
  updateDismissals(
    ownerId: string,
    getNext: (current: FindingAnchor[]) => FindingAnchor[],
  ): Promise<void>;
  deleteDismissals(ownerId: string): Promise<void>;
}

export function createDismissalsStore(records: RecordStorage): StoreApi<DismissalsState> {
  const enqueueTask = createTaskQueue();

  return createStore((set, get) => {
    function cacheDismissals(ownerId: string, dismissals: FindingAnchor[]): void {
      set({ dismissalsByOwnerId: { ...get().dismissalsByOwnerId, [ownerId]: dismissals } });
    }

    async function readDismissals(ownerId: string): Promise<FindingAnchor[]> {
      const cachedDismissals = get().dismissalsByOwnerId[ownerId];
      if (cachedDismissals) return cachedDismissals;
      const { value = [] } = await records.readRecord(DISMISSALS_RECORD, ownerId);
      cacheDismissals(ownerId, value);
      return value;
    }

    return {
      dismissalsByOwnerId: {},
      clearCache: () => set({ dismissalsByOwnerId: {} }),
      loadDismissals: (ownerId) => enqueueTask(() => readDismissals(ownerId)),
      updateDismissals: (ownerId, getNext) =>
        enqueueTask(async () => {
          const dismissals = getNext(await readDismissals(ownerId));
          if (dismissals.length === 0) await records.deleteRecords(DISMISSALS_RECORD, [ownerId]);
          else await records.writeRecord(DISMISSALS_RECORD, ownerId, dismissals);
          cacheDismissals(ownerId, dismissals);
        }),
      deleteDismissals: (ownerId) => get().updateDismissals(ownerId, () => []),
    };
  });
}

import { createStore, type StoreApi } from 'zustand';

import type { RecordStorage } from '@/services/storage/record-storage';
import { SINGLETON_ID } from '@/services/storage/record-type';
import { PASTE_BOX_RECORD } from '@/services/storage/records/analysis';

export interface PasteBoxState {
  /** Undefined until loaded. */
  text: string | undefined;
  /** True if the last write failed, so that `text` is only in memory. */
  isUnsaved: boolean;
  /** Increases when `discardText` empties the box, so that an open form starts again. */
  discardCount: number;
  /** Keeps unsaved text. */
  loadText(): Promise<void>;
  /** Rejects when the write fails; `text` is then still kept until the app closes. */
  saveText(text: string): Promise<void>;
  /** Empties the box if it holds `text`. Never rejects. */
  discardText(text: string): Promise<void>;
  clearCache(): void;
}

export function createPasteBoxStore(records: RecordStorage): StoreApi<PasteBoxState> {
  return createStore((set, get) => ({
    text: undefined,
    isUnsaved: false,
    discardCount: 0,

    loadText: async () => {
      const { value = '' } = await records.readRecord(PASTE_BOX_RECORD, SINGLETON_ID);
      if (!get().isUnsaved) set({ text: value });
    },

    saveText: async (text) => {
      set({ text, isUnsaved: false });
      await records.writeRecord(PASTE_BOX_RECORD, SINGLETON_ID, text).catch((error: unknown) => {
        set({ isUnsaved: true });
        throw error;
      });
    },

    discardText: async (text) => {
      if (get().text !== text) return;
      set({ text: '', isUnsaved: false, discardCount: get().discardCount + 1 });
      await records.deleteRecords(PASTE_BOX_RECORD, [SINGLETON_ID]).catch(() => undefined);
    },

    clearCache: () => set({ text: undefined, isUnsaved: false }),
  }));
}

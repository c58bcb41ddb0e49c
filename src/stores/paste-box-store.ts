import { createStore, type StoreApi } from 'zustand';

import type { RecordStorage } from '@/services/storage/record-storage';
import { SINGLETON_ID } from '@/services/storage/record-type';
import { PASTE_BOX_RECORD } from '@/services/storage/records/analysis';

export interface PasteBoxState {
  /** Undefined until loaded. */
  text: string | undefined;
  /** True if the last write failed, so that `text` is only in memory. */
  isUnsaved: boolean;
  /** Keeps unsaved text. */
  loadText(): Promise<void>;
  /** Rejects when the write fails; `text` is then still kept until the app closes. */
  saveText(text: string): Promise<void>;
  clearCache(): void;
}

export function createPasteBoxStore(records: RecordStorage): StoreApi<PasteBoxState> {
  return createStore((set, get) => ({
    text: undefined,
    isUnsaved: false,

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

    clearCache: () => set({ text: undefined, isUnsaved: false }),
  }));
}

import { createStore, type StoreApi } from 'zustand';

import type { RecordStorage } from '@/services/storage/record-storage';
import { SINGLETON_ID } from '@/services/storage/record-type';
import { PASTE_BOX_RECORD } from '@/services/storage/records/analysis';

export interface PasteBoxState {
  /** Undefined until loaded. */
  text: string | undefined;
  loadText(): Promise<void>;
  /** Rejects when the write fails; `text` is then still kept until the app closes. */
  saveText(text: string): Promise<void>;
}

export function createPasteBoxStore(records: RecordStorage): StoreApi<PasteBoxState> {
  return createStore((set) => ({
    text: undefined,
    loadText: async () => {
      const { value = '' } = await records.readRecord(PASTE_BOX_RECORD, SINGLETON_ID);
      set({ text: value });
    },
    saveText: (text) => {
      set({ text });
      return records.writeRecord(PASTE_BOX_RECORD, SINGLETON_ID, text);
    },
  }));
}

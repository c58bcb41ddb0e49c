import { createStore, type StoreApi } from 'zustand';

import type { RecordStorage } from '@/services/storage/record-storage';
import { SINGLETON_ID } from '@/services/storage/record-type';
import {
  DEFAULT_SETTINGS,
  SETTINGS_RECORD,
  type Settings,
} from '@/services/storage/records/settings';

export interface SettingsState {
  settings: Settings;
  loadSettings(): Promise<void>;
  /** Applies `changes` at once, and rejects if they could not be stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(records: RecordStorage): StoreApi<SettingsState> {
  return createStore((set, get) => ({
    settings: DEFAULT_SETTINGS,

    loadSettings: async () => {
      const { value } = await records.readRecord(SETTINGS_RECORD, SINGLETON_ID);
      set({ settings: value ?? DEFAULT_SETTINGS });
    },

    updateSettings: async (changes) => {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      await records.writeRecord(SETTINGS_RECORD, SINGLETON_ID, settings);
    },
  }));
}

import type { StoreApi } from 'zustand';

import type { Adapters } from '@/services/adapters';
import { RecordStorage } from '@/services/storage/record-storage';

import { createAnalysesStore, type AnalysesState } from './analyses-store';
import { createClubNotesStore, type ClubNotesState } from './club-notes-store';
import { createContentStore, type ContentState } from './content-store';
import { createDeviceStore, type DeviceState } from './device-store';
import { createDismissalsStore, type DismissalsState } from './dismissals-store';
import { createDraftsStore, type DraftsState } from './drafts-store';
import { createEntitlementStore, type EntitlementState } from './entitlement-store';
import { createPasteBoxStore, type PasteBoxState } from './paste-box-store';
import { createQuotaStore, type QuotaState } from './quota-store';
import { createSettingsStore, type SettingsState } from './settings-store';

export interface Stores {
  records: RecordStorage;
  analyses: StoreApi<AnalysesState>;
  clubNotes: StoreApi<ClubNotesState>;
  content: StoreApi<ContentState>;
  device: StoreApi<DeviceState>;
  dismissals: StoreApi<DismissalsState>;
  drafts: StoreApi<DraftsState>;
  entitlement: StoreApi<EntitlementState>;
  pasteBox: StoreApi<PasteBoxState>;
  quota: StoreApi<QuotaState>;
  settings: StoreApi<SettingsState>;
}

export function createStores(adapters: Adapters): Stores {
  const device = createDeviceStore();
  const records = new RecordStorage(adapters.storage, (unreadableKeys) =>
    device.setState({ unreadableKeys }),
  );
  const dependencies = { ...adapters, records };
  const dismissals = createDismissalsStore(records);
  const analyses = createAnalysesStore(records, dismissals.getState().deleteDismissals);
  const entitlement = createEntitlementStore(dependencies);
  return {
    records,
    analyses,
    clubNotes: createClubNotesStore(records),
    content: createContentStore(dependencies, () => entitlement.getState().tier),
    device,
    dismissals,
    drafts: createDraftsStore(records, analyses.getState().unlinkDraft),
    entitlement,
    pasteBox: createPasteBoxStore(records),
    quota: createQuotaStore(records),
    settings: createSettingsStore(records),
  };
}

/** Loads what the first screen needs. None of it grows with the user's writing or the library. */
export async function loadLaunchState({ settings, entitlement, content }: Stores): Promise<void> {
  await Promise.all([settings.getState().loadSettings(), entitlement.getState().loadEntitlement()]);
  await content.getState().enforceTier();
  await content.getState().loadCalendar();
}

/** Loads the remaining stores. Calling it again retries failed reads and keeps unsaved state. */
export async function loadUserState(stores: Stores): Promise<void> {
  const { analyses, clubNotes, drafts, pasteBox, quota } = stores;
  await Promise.all([
    drafts.getState().loadSummaries(),
    analyses.getState().loadSummaries(),
    clubNotes.getState().loadNotes(),
    pasteBox.getState().loadText(),
    quota.getState().loadUsage(),
  ]);
}

/** Deletes every `user` record from storage and from the stores. Rejects if any remains. */
export async function deleteUserData(stores: Stores): Promise<void> {
  try {
    // Analyses go first, so that a response that arrives meanwhile has no record to update.
    await stores.analyses.getState().deleteAllAnalyses();
    await stores.records.deleteUserRecords();
    stores.dismissals.getState().clearCache();
    stores.pasteBox.getState().clearCache();
  } finally {
    await loadUserState(stores);
  }
}

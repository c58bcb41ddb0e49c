import type { StoreApi } from 'zustand';

import type { Adapters } from '@/services/adapters';
import { RecordStorage } from '@/services/storage/record-storage';

import { createAnalysesStore, type AnalysesState } from './analyses-store';
import { createClubNotesStore, type ClubNotesState } from './club-notes-store';
import { createContentStore, type ContentState } from './content-store';
import { createDeviceStore, type DeviceState } from './device-store';
import { createDraftsStore, type DraftsState } from './drafts-store';
import { createEntitlementStore, type EntitlementState } from './entitlement-store';
import { createSettingsStore, type SettingsState } from './settings-store';

export interface Stores {
  records: RecordStorage;
  analyses: StoreApi<AnalysesState>;
  clubNotes: StoreApi<ClubNotesState>;
  content: StoreApi<ContentState>;
  device: StoreApi<DeviceState>;
  drafts: StoreApi<DraftsState>;
  entitlement: StoreApi<EntitlementState>;
  settings: StoreApi<SettingsState>;
}

export function createStores(adapters: Adapters): Stores {
  const device = createDeviceStore();
  const records = new RecordStorage(adapters.storage, (unreadableKeys) =>
    device.setState({ unreadableKeys }),
  );
  const dependencies = { ...adapters, records };
  const analyses = createAnalysesStore(dependencies);
  const entitlement = createEntitlementStore(dependencies);
  return {
    records,
    analyses,
    clubNotes: createClubNotesStore(records),
    content: createContentStore(dependencies, () => entitlement.getState().tier),
    device,
    drafts: createDraftsStore(records, analyses.getState().unlinkDraft),
    entitlement,
    settings: createSettingsStore(records),
  };
}

/** Loads what the first screen needs. None of it grows with the user's writing or the library. */
export async function loadLaunchState({ settings, entitlement, content }: Stores): Promise<void> {
  await Promise.all([settings.getState().loadSettings(), entitlement.getState().loadEntitlement()]);
  await content.getState().enforceTier();
  await content.getState().loadCalendar();
}

/** Loads every store of `user` records: after launch, and again after they are deleted. */
export async function loadUserState({ drafts, analyses, clubNotes }: Stores): Promise<void> {
  await Promise.all([
    drafts.getState().loadSummaries(),
    analyses.getState().loadSummaries(),
    clubNotes.getState().loadNotes(),
  ]);
}

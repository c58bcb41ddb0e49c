import { createStore, type StoreApi } from 'zustand';

import type { ContentPack, Tier } from '@/services/api/types';
import { getMonth, selectCalendar, type Calendar } from '@/services/content/calendar';
import {
  EMPTY_LIBRARY,
  removePremiumBodies,
  selectLibrary,
  type Library,
} from '@/services/content/library';
import { PackCache } from '@/services/content/pack-cache';
import {
  createCacheSource,
  createMemorySource,
  type PackSource,
} from '@/services/content/pack-source';
import { createTaskQueue } from '@/utils/create-task-queue';
import { getLocalDate } from '@/utils/format-date';

import type { StoreDependencies } from './store-dependencies';

export interface ContentState {
  /** The current month's prompts and events. */
  calendar: Calendar;
  /** Empty until `isLibraryLoaded`. */
  library: Library;
  isLibraryLoaded: boolean;
  loadCalendar(): Promise<void>;
  loadLibrary(): Promise<void>;
  /** Fetches a newer pack. Never rejects: any failure leaves the current pack in use. */
  refreshPack(): Promise<void>;
  /** Discards premium bodies if the install is no longer premium. Needs no connection. */
  enforceTier(): Promise<void>;
  /** Deletes what an interrupted update left in the cache, which may include premium bodies. */
  deleteUnlistedChunks(): Promise<void>;
}

export function createContentStore(
  { api, loadBundledPack, records }: StoreDependencies,
  getTier: () => Tier,
): StoreApi<ContentState> {
  const cache = new PackCache(records);
  // Separate queues, so that a slow request never delays reading the cache.
  const enqueueCacheTask = createTaskQueue();
  const enqueueRequest = createTaskQueue();
  let source: PackSource | undefined;

  async function getSource(): Promise<PackSource> {
    if (source) return source;
    const manifest = await cache.readManifest();
    source = manifest ? createCacheSource(cache, manifest) : createMemorySource(loadBundledPack());
    return source;
  }

  return createStore((set, get) => {
    /** If the cache is damaged, uses the bundled pack and requests a replacement. */
    async function readFromSource<Value>(
      readValue: (source: PackSource) => Promise<Value>,
    ): Promise<Value> {
      try {
        return await readValue(await getSource());
      } catch {
        source = createMemorySource(loadBundledPack());
        void get().refreshPack();
        return readValue(source);
      }
    }

    async function installPack(receivedPack: ContentPack): Promise<void> {
      const pack =
        getTier() === 'free'
          ? { ...receivedPack, ...removePremiumBodies(receivedPack) }
          : receivedPack;
      source = createMemorySource(pack);
      set({
        calendar: selectCalendar(pack, getMonth(getLocalDate())),
        library: selectLibrary(pack),
        isLibraryLoaded: true,
      });
      await cache.writePack(pack);
    }

    return {
      calendar: { prompts: [], events: [] },
      library: EMPTY_LIBRARY,
      isLibraryLoaded: false,

      loadCalendar: () =>
        enqueueCacheTask(async () => {
          const month = getMonth(getLocalDate());
          set({ calendar: await readFromSource((pack) => pack.readCalendar(month)) });
        }),

      loadLibrary: () =>
        enqueueCacheTask(async () => {
          if (get().isLibraryLoaded) return;
          set({
            library: await readFromSource((pack) => pack.readLibrary()),
            isLibraryLoaded: true,
          });
        }),

      refreshPack: () =>
        enqueueRequest(async () => {
          const { version, tier } = await enqueueCacheTask(getSource);
          const pack = await api.fetchPack({ version, tier });
          if (pack) await enqueueCacheTask(() => installPack(pack));
        }).catch(() => undefined),

      enforceTier: () =>
        enqueueCacheTask(async () => {
          if (getTier() === 'premium' || (await getSource()).tier === 'free') return;
          const premiumPack = await readFromSource((pack) => pack.readPack());
          // If the free pack cannot be stored, the premium one still must not remain.
          await installPack(premiumPack).catch(() => cache.deletePack());
        }).catch(() => undefined),

      deleteUnlistedChunks: () => enqueueCacheTask(() => cache.deleteUnlistedChunks()),
    };
  });
}

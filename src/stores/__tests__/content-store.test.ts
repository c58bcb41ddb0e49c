import { ApiError } from '@/services/api/api-client';
import type { Tier } from '@/services/api/types';
import { RecordStorage } from '@/services/storage/record-storage';
import { createEnvironment, type EnvironmentOptions } from '@test/create-environment';
import { PREMIUM_TEXT } from '@test/fakes/packs';

import { createContentStore } from '../content-store';

async function launchStore(options: EnvironmentOptions = {}, tier: Tier = 'free') {
  const environment = createEnvironment(options);
  const records = new RecordStorage(environment.storage, () => {});
  const store = createContentStore({ ...environment.adapters, records }, () => tier);
  await store.getState().enforceTier();
  await store.getState().loadLibrary();
  return { ...environment, store, getLibrary: () => store.getState().library };
}

async function launchWithCachedPack(tier: Tier = 'free') {
  const launch = await launchStore({}, tier);
  if (tier === 'premium') {
    await launch.server.submitPurchase({
      store: 'app_store',
      purchaseToken: 'dev:a:monthly:active',
    });
  }
  await launch.store.getState().refreshPack();
  return launch;
}

test('uses the bundled pack before anything is cached', async () => {
  const { getLibrary } = await launchStore();
  expect(getLibrary().version).toBe(0);
  expect(getLibrary().folklore).not.toHaveLength(0);
});

test('reads the cached pack whole after a restart', async () => {
  const { storage, getLibrary } = await launchWithCachedPack();
  expect((await launchStore({ storage })).getLibrary()).toEqual({ ...getLibrary(), version: 1 });
});

test('sends the cached version and tier with a refresh', async () => {
  const { storage } = await launchWithCachedPack('premium');
  const { store, server } = await launchStore({ storage }, 'premium');
  await store.getState().refreshPack();
  expect(server.fetchPack).toHaveBeenCalledWith({ version: 1, tier: 'premium' });
});

test.each(['timeout', 'forbidden', 'invalid_response'] as const)(
  'keeps the cached pack after a %s failure',
  async (code) => {
    const { store, server, getLibrary } = await launchWithCachedPack();
    server.fetchPack.mockRejectedValue(new ApiError(code));
    await store.getState().refreshPack();
    expect(getLibrary().version).toBe(1);
  },
);

test('leaves the old pack or the new one when killed at any write of an update', async () => {
  const { storage: cachedStorage, server } = await launchWithCachedPack();
  server.publishPack({});
  const versions = new Set<number>();
  for (let changeCount = 0; changeCount < 20; changeCount += 1) {
    const { store, storage } = await launchStore({
      storage: cachedStorage.createSnapshot(),
      server,
    });
    storage.remainingChangeCount = changeCount;
    await store.getState().refreshPack();
    versions.add((await launchStore({ storage: storage.createSnapshot() })).getLibrary().version);
  }
  expect([...versions]).toEqual([1, 2]);
});

test('caches a library larger than one storage row', async () => {
  const { store, storage, server, getLibrary } = await launchStore();
  const essays = [{ ...getLibrary().essays[0]!, body: '霧🕯'.repeat(400_000) }];
  server.publishPack({ essays });
  await store.getState().refreshPack();
  expect((await launchStore({ storage })).getLibrary().essays).toEqual(essays);
});

test('deletes the chunks of a replaced pack', async () => {
  const { store, storage, server } = await launchWithCachedPack();
  server.publishPack({});
  await store.getState().refreshPack();
  expect(storage.listKeys('cache:pack-chunk:1-')).toEqual([]);
});

test('shows a new pack even when it cannot be cached', async () => {
  const { store, storage, getLibrary } = await launchStore();
  storage.isFull = true;
  await store.getState().refreshPack();
  expect(getLibrary().version).toBe(1);
});

test('falls back to the bundled pack when the cache is damaged', async () => {
  const { storage } = await launchWithCachedPack();
  storage.listKeys('cache:pack-chunk:').forEach((key) => storage.entries.set(key, '{'));
  const { getLibrary } = await launchStore({ storage, scenario: { isOnline: false } });
  expect(getLibrary().version).toBe(0);
});

test.each([false, true])(
  'discards premium bodies after an offline downgrade (storage full: %s)',
  async (isFull) => {
    const { storage } = await launchWithCachedPack('premium');
    expect([...storage.entries.values()].join()).toContain(PREMIUM_TEXT);
    storage.isFull = isFull;
    await launchStore({ storage, scenario: { isOnline: false } }, 'free');
    expect([...storage.entries.values()].join()).not.toContain(PREMIUM_TEXT);
  },
);

test('derives the same free library that the server sends', async () => {
  const { storage } = await launchWithCachedPack('premium');
  const downgradedLaunch = await launchStore({ storage }, 'free');
  expect(downgradedLaunch.getLibrary()).toEqual((await launchWithCachedPack()).getLibrary());
});

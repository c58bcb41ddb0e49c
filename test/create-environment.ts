import { createStore } from 'zustand';

import type { Adapters } from '@/services/adapters';
import { loadBundledPack } from '@/services/content/bundled-pack';
import type { Sharing } from '@/services/sharing/sharing';
import { createScenarioApi } from '@dev/fakes/api';
import { createFakeBilling } from '@dev/fakes/billing';
import { createScenarioConnectivity } from '@dev/fakes/connectivity';
import { DEFAULT_SCENARIO, type Scenario } from '@dev/scenario';

import { MemoryStorage } from './fakes/memory-storage';
import { createRecordingNotifier } from './fakes/notifier';
import { FakeServer } from './fakes/server';

export const PREMIUM_SCENARIO: Partial<Scenario> = {
  subscription: { id: 'test', plan: 'monthly', state: 'active' },
};

export interface EnvironmentOptions {
  scenario?: Partial<Scenario>;
  storage?: MemoryStorage;
  server?: FakeServer;
  adapters?: Partial<Adapters>;
}

export type Environment = ReturnType<typeof createEnvironment>;

/** A fake phone and server, and the adapters that connect the app to them. */
export function createEnvironment(options: EnvironmentOptions = {}) {
  const { storage = new MemoryStorage(), server = new FakeServer() } = options;
  const scenario = createStore<Scenario>(() => ({ ...DEFAULT_SCENARIO, ...options.scenario }));
  const notifier = createRecordingNotifier(scenario);
  const openUrl = jest.fn(async (_url: string) => {});
  const sharing: jest.Mocked<Sharing> = {
    shareViewAsPng: jest.fn().mockResolvedValue(undefined),
    shareTextFile: jest.fn().mockResolvedValue(undefined),
    deleteSharedFiles: jest.fn().mockResolvedValue(undefined),
  };
  const adapters: Adapters = {
    api: createScenarioApi(server, scenario),
    billing: createFakeBilling(scenario),
    connectivity: createScenarioConnectivity({ subscribe: () => () => {} }, scenario),
    notifier,
    sharing,
    storage,
    loadBundledPack,
    openUrl,
    TimePicker: () => null,
    ...options.adapters,
  };
  return { adapters, notifier, openUrl, scenario, server, sharing, storage };
}

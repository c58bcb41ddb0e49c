import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore, type ReactElement } from 'react';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { App } from '@/app';

import { createDevelopmentAdapters } from './create-adapters';
import { DevelopmentMenu } from './menu/development-menu';
import { DEFAULT_SCENARIO, SCENARIO_STORAGE_KEY } from './scenario';

const scenario = createStore(
  persist(() => DEFAULT_SCENARIO, {
    name: SCENARIO_STORAGE_KEY,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
const adapters = createDevelopmentAdapters(scenario);

export function DevelopmentApp(): ReactElement | null {
  const isScenarioLoaded = useSyncExternalStore(
    scenario.persist.onFinishHydration,
    scenario.persist.hasHydrated,
  );
  if (!isScenarioLoaded) return null;
  return (
    <App adapters={adapters}>
      <DevelopmentMenu scenario={scenario} />
    </App>
  );
}

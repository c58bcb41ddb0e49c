import type { StoreApi } from 'zustand';

import type { Connectivity } from '@/services/connectivity';

import type { Scenario } from '../scenario';

/** Reports offline when either `connectivity` or `scenario` does. */
export function createScenarioConnectivity(
  connectivity: Connectivity,
  scenario: StoreApi<Scenario>,
): Connectivity {
  return {
    subscribe: (listener) => {
      let isDeviceOnline = true;
      const notifyListener = (): void => listener(isDeviceOnline && scenario.getState().isOnline);
      const unsubscribeFromScenario = scenario.subscribe(notifyListener);
      const unsubscribeFromDevice = connectivity.subscribe((isOnline) => {
        isDeviceOnline = isOnline;
        notifyListener();
      });
      notifyListener();
      return () => {
        unsubscribeFromScenario();
        unsubscribeFromDevice();
      };
    },
  };
}

import type { StoreApi } from 'zustand';

import type { Notifier } from '@/services/notifier/notifier';
import type { Scenario } from '@dev/scenario';

/** Records every call, and answers permission requests from `scenario`. */
export function createRecordingNotifier(scenario: StoreApi<Scenario>) {
  const tapListeners = new Set<() => void>();
  const getPermission: Notifier['getPermission'] = async () =>
    scenario.getState().permissionResponse;
  return {
    getPermission: jest.fn(getPermission),
    requestPermission: jest.fn(getPermission),
    openSettings: jest.fn(async () => {}),
    schedule: jest.fn(async (_time: string) => {}),
    cancel: jest.fn(async () => {}),
    subscribeToTaps: (listener: () => void) => {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    tapNotification: () => tapListeners.forEach((listener) => listener()),
  };
}

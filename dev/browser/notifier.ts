import type { StoreApi } from 'zustand';

import type { NotificationPermission, Notifier } from '@/services/notifier/notifier';

import type { Scenario } from '../scenario';

/** Answers permission requests from `scenario`. A browser schedules nothing. */
export function createBrowserNotifier(scenario: StoreApi<Scenario>): Notifier {
  const getPermission = async (): Promise<NotificationPermission> =>
    scenario.getState().permissionResponse;
  return {
    getPermission,
    requestPermission: getPermission,
    openSettings: async () => undefined,
    schedule: async () => undefined,
    cancel: async () => undefined,
    subscribeToTaps: () => () => undefined,
  };
}

import { createStore, type StoreApi } from 'zustand';

import type { NotificationPermission } from '@/services/notifier/notifier';
import { getLocalDate } from '@/utils/format-date';

export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** The device's calendar date, as YYYY-MM-DD. */
  localDate: string;
  /** Absent until it has been read. */
  notificationPermission?: NotificationPermission;
  /** The keys of stored records that could not be read. They remain in storage. */
  unreadableKeys: string[];
}

export function createDeviceStore(): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({
    isOnline: true,
    isForeground: true,
    localDate: getLocalDate(),
    unreadableKeys: [],
  }));
}

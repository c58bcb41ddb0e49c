import { createStore, type StoreApi } from 'zustand';

import { getLocalDate } from '@/utils/format-date';

export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** The device's calendar date, as YYYY-MM-DD. */
  localDate: string;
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

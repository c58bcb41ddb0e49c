import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createAppStoreBilling } from './app-store-billing';
import type { Billing } from './billing';
import { createGooglePlayBilling } from './google-play-billing';

const MODULE_NAME = 'StoreBilling';

export function createDeviceBilling(): Billing {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(requireNativeModule(MODULE_NAME))
    : createGooglePlayBilling(requireNativeModule(MODULE_NAME));
}

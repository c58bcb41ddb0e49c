import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openBrowserAsync } from 'expo-web-browser';
import { createElement, type ReactElement } from 'react';

import { App } from '@/app';
import type { Adapters } from '@/services/adapters';
import { createHttpApiClient } from '@/services/api/http-api-client';
import { parseApiUrl } from '@/services/api/parse-api-url';
import { secureTokenStorage } from '@/services/api/token-storage';
import { createDeviceBilling } from '@/services/billing/device-billing';
import { createDeviceConnectivity } from '@/services/connectivity';
import { loadBundledPack } from '@/services/content/bundled-pack';
import { deviceNotifier } from '@/services/notifier/device-notifier';
import { deviceSharing } from '@/services/sharing/device-sharing';
import { DeviceTimePicker } from '@/services/time-picker/device-time-picker';

const baseUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
const billing = createDeviceBilling();

const adapters: Adapters = {
  api: createHttpApiClient({ baseUrl, tokenStorage: secureTokenStorage, billing }),
  billing,
  connectivity: createDeviceConnectivity(),
  notifier: deviceNotifier,
  sharing: deviceSharing,
  storage: AsyncStorage,
  loadBundledPack,
  openUrl: openBrowserAsync,
  TimePicker: DeviceTimePicker,
};

function ProductionApp(): ReactElement {
  return createElement(App, { adapters });
}

registerRootComponent(ProductionApp);

import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { StoreApi } from 'zustand';

import type { Adapters } from '@/services/adapters';
import { createHttpApiClient } from '@/services/api/http-api-client';
import { secureTokenStorage } from '@/services/api/token-storage';
import { createDeviceConnectivity } from '@/services/connectivity';
import { loadBundledPack } from '@/services/content/bundled-pack';
import { deviceNotifier } from '@/services/notifier/device-notifier';
import { deviceSharing } from '@/services/sharing/device-sharing';
import { DeviceTimePicker } from '@/services/time-picker/device-time-picker';

import { createBrowserNotifier } from './browser/notifier';
import { browserSharing } from './browser/sharing';
import { BrowserTimePicker } from './browser/time-picker';
import { browserTokenStorage } from './browser/token-storage';
import { createScenarioApi } from './fakes/api';
import { createFakeBilling } from './fakes/billing';
import { createScenarioConnectivity } from './fakes/connectivity';
import type { Scenario } from './scenario';

const DEFAULT_SERVER_PORT = 8080;
const IS_BROWSER = Platform.OS === 'web';

/** The server runs on the host that served the bundle. In a browser, `?serverPort=` picks its port. */
function getServerUrl(): string {
  const bundleUrl = new URL(IS_BROWSER ? location.href : `http://${Constants.expoConfig?.hostUri}`);
  const port = bundleUrl.searchParams.get('serverPort') ?? DEFAULT_SERVER_PORT;
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleUrl.hostname}:${port}`;
}

export function createDevelopmentAdapters(scenario: StoreApi<Scenario>): Adapters {
  const billing = createFakeBilling(scenario);
  const tokenStorage = IS_BROWSER ? browserTokenStorage : secureTokenStorage;
  const api = createHttpApiClient({ baseUrl: getServerUrl(), tokenStorage, billing });
  return {
    api: createScenarioApi(api, scenario),
    billing,
    connectivity: createScenarioConnectivity(createDeviceConnectivity(), scenario),
    notifier: IS_BROWSER ? createBrowserNotifier(scenario) : deviceNotifier,
    sharing: IS_BROWSER ? browserSharing : deviceSharing,
    storage: AsyncStorage,
    loadBundledPack,
    openUrl: openBrowserAsync,
    TimePicker: IS_BROWSER ? BrowserTimePicker : DeviceTimePicker,
  };
}

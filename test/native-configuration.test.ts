import { execSync } from 'node:child_process';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

interface ModResults {
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
  };
  ios: { infoPlist: InfoPlist };
}

function runTool(command: string, env: Record<string, string> = {}) {
  return execSync(`npx --no -- ${command}`, {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

function resolveBillingPackage(platform: string) {
  const output = runTool(`expo-modules-autolinking resolve --platform ${platform} --json`);
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(output);
  return modules.find(({ packageName }) => packageName === 'store-billing');
}

let modResults: ModResults;

beforeAll(() => {
  modResults = JSON.parse(runTool('expo config --type introspect --json'))._internal.modResults;
});

test('Android cloud backup is off', () => {
  const [application] = modResults.android.manifest.manifest.application ?? [];
  expect(application?.$['android:allowBackup']).toBe('false');
});

test('AsyncStorage is excluded from iCloud backup', () => {
  expect(modResults.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('AsyncStorage holds 512 MB on Android', () => {
  expect(modResults.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('the Android manifest removes both location permissions', () => {
  const permissions = modResults.android.manifest.manifest['uses-permission'] ?? [];
  expect(permissions.filter(({ $ }) => $['android:name'].includes('LOCATION'))).toEqual([
    { $: { 'android:name': 'android.permission.ACCESS_COARSE_LOCATION', 'tools:node': 'remove' } },
    { $: { 'android:name': 'android.permission.ACCESS_FINE_LOCATION', 'tools:node': 'remove' } },
  ]);
});

test('Info.plist describes no use of location', () => {
  expect(Object.keys(modResults.ios.infoPlist).filter((key) => /Location/.test(key))).toEqual([]);
});

test('the billing module autolinks on iOS', () => {
  expect(resolveBillingPackage('apple')).toMatchObject({
    pods: [{ podName: 'StoreBilling' }],
    modules: [{ class: 'StoreBillingModule' }],
  });
});

test('the billing module autolinks on Android', () => {
  expect(resolveBillingPackage('android')).toMatchObject({
    projects: [{ modules: [{ classifier: 'app.irongall.storebilling.StoreBillingModule' }] }],
  });
});

test.each(['', 'http://127.0.0.1'])('a production bundle rejects the API URL %p', (apiUrl) => {
  const command = 'expo export --platform ios --output-dir .expo/rejected-export';
  expect(() => runTool(command, { EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
    'EXPO_PUBLIC_API_URL must be an https URL',
  );
});

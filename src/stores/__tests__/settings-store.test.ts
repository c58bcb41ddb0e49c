import { RecordStorage } from '@/services/storage/record-storage';
import { DEFAULT_SETTINGS } from '@/services/storage/records/settings';
import { createFixtureStorage } from '@test/create-fixture-storage';
import fixture from '@test/fixtures/stored-formats/settings.v1.json';

import { createSettingsStore } from '../settings-store';

async function loadSettings(entries: Record<string, unknown>) {
  const store = createSettingsStore(new RecordStorage(createFixtureStorage(entries), () => {}));
  await store.getState().loadSettings();
  return store.getState().settings;
}

test('opens version 1 of the stored settings', async () => {
  expect(await loadSettings(fixture)).toEqual(fixture['app:settings:current'].data);
});

test('unreadable settings give the defaults', async () => {
  expect(await loadSettings({ 'app:settings:current': null })).toEqual(DEFAULT_SETTINGS);
});

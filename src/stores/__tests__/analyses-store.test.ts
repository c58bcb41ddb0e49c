import { createEnvironment } from '@test/create-environment';
import { createFixtureStorage } from '@test/create-fixture-storage';
import fixture from '@test/fixtures/stored-formats/analysis.v1.json';

import { createStores, loadUserState } from '../create-stores';

async function loadStores(storage = createFixtureStorage(fixture)) {
  const stores = createStores(createEnvironment({ storage }).adapters);
  await loadUserState(stores);
  return stores;
}

describe('version 1 of the stored formats', () => {
  test.each(['revised', 'refused'] as const)('opens the %s analysis whole', async (id) => {
    const { analyses } = await loadStores();

    expect(await analyses.getState().loadAnalysis(id)).toEqual(fixture[`user:analysis:${id}`].data);
  });

  test('opens the dismissals, the paste box and the daily count', async () => {
    const { dismissals, pasteBox, quota } = await loadStores();

    expect(await dismissals.getState().loadDismissals('low-water')).toEqual(
      fixture['user:dismissed-findings:low-water'].data,
    );
    expect(pasteBox.getState().text).toBe('The latch lifted.');
    expect(quota.getState().usage).toEqual({ date: '2027-01-18', usedCount: 2 });
  });
});

test('an unreadable analysis hides no other', async () => {
  const storage = createFixtureStorage(fixture);
  storage.entries.set('user:analysis:damaged', '{"schemaVersion":1,"da');

  const { analyses } = await loadStores(storage);

  expect(analyses.getState().summaries.map(({ id }) => id)).toEqual(['revised', 'refused']);
});

test('deleting a draft unlinks its analyses and deletes its dismissals', async () => {
  const storage = createFixtureStorage(fixture);

  await (await loadStores(storage)).drafts.getState().deleteDraft('low-water');

  const { analyses } = await loadStores(storage);
  expect(await analyses.getState().loadAnalysis('revised')).toEqual({
    ...fixture['user:analysis:revised'].data,
    draftId: undefined,
  });
  expect(storage.listKeys('user:dismissed-findings:')).toEqual([]);
});

test('deleting all user records keeps only the daily count', async () => {
  const storage = createFixtureStorage(fixture);
  const stores = await loadStores(storage);
  await stores.analyses.getState().loadAnalysis('revised');
  await stores.dismissals.getState().loadDismissals('low-water');

  await stores.records.deleteUserRecords();
  await loadUserState(stores);

  expect(storage.listKeys('')).toEqual(['app:quota-usage:current']);
  expect(stores.analyses.getState().summaries).toEqual([]);
  expect(await stores.dismissals.getState().loadDismissals('low-water')).toEqual([]);
  expect(stores.pasteBox.getState().text).toBe('');
});

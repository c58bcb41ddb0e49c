import { createEnvironment } from '@test/create-environment';
import { createFixtureStorage } from '@test/create-fixture-storage';
import { MemoryStorage } from '@test/fakes/memory-storage';
import { createAnalysis } from '@test/fixtures/analysis';
import fixture from '@test/fixtures/stored-formats/analysis.v1.json';

import { createStores, deleteUserData, loadUserState } from '../create-stores';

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

test('an update does not bring back an analysis that is being deleted', async () => {
  const storage = createFixtureStorage(fixture);
  const { updateAnalysis, deleteAnalysis } = (await loadStores(storage)).analyses.getState();
  await Promise.all([updateAnalysis('refused', { status: 'done' }), deleteAnalysis('refused')]);
  expect(storage.listKeys('user:analysis:')).toEqual(['user:analysis:revised']);
});

describe('loading again', () => {
  test('leaves a running analysis pending', async () => {
    const stores = await loadStores(new MemoryStorage());
    await stores.analyses
      .getState()
      .saveAnalysis(createAnalysis('Salt.', [], { status: 'pending' }));
    await loadUserState(stores);
    expect(stores.analyses.getState().summaries).toMatchObject([{ status: 'pending' }]);
  });

  test('keeps an analysis and paste box text that storage could not hold', async () => {
    const storage = new MemoryStorage();
    const stores = await loadStores(storage);
    storage.isFull = true;
    await Promise.allSettled([
      stores.analyses.getState().saveAnalysis(createAnalysis('Salt.', [])),
      stores.pasteBox.getState().saveText('Iron.'),
    ]);
    await loadUserState(stores);
    expect(stores.analyses.getState().summaries).toMatchObject([{ excerpt: 'Salt.' }]);
    expect(stores.pasteBox.getState().text).toBe('Iron.');
  });
});

describe('deleting all user data', () => {
  test('leaves only the daily count in storage', async () => {
    const storage = createFixtureStorage(fixture);
    await deleteUserData(await loadStores(storage));
    expect(storage.listKeys('')).toEqual(['app:quota-usage:current']);
  });

  test('leaves nothing in memory', async () => {
    const stores = await loadStores();
    await stores.analyses.getState().loadAnalysis('revised');
    await stores.dismissals.getState().loadDismissals('low-water');
    await deleteUserData(stores);
    expect(stores.analyses.getState().summaries).toEqual([]);
    expect(await stores.dismissals.getState().loadDismissals('low-water')).toEqual([]);
    expect(stores.pasteBox.getState().text).toBe('');
  });

  test('discards a response that arrives meanwhile', async () => {
    const storage = createFixtureStorage(fixture);
    const stores = await loadStores(storage);
    await Promise.all([
      deleteUserData(stores),
      stores.analyses.getState().updateAnalysis('refused', { status: 'done' }),
    ]);
    expect(storage.listKeys('user:')).toEqual([]);
  });
});

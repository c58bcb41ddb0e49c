import {
  MAX_VERSION_COUNT_PER_REASON,
  VERSION_INTERVAL_MS,
} from '@/services/storage/draft-history';
import { RecordStorage } from '@/services/storage/record-storage';
import { createExcerpt } from '@/utils/create-excerpt';
import { createFixtureStorage } from '@test/create-fixture-storage';
import { createDraft, createLongBody, DRAFT_BODY } from '@test/drafts';
import { MemoryStorage } from '@test/fakes/memory-storage';
import fixture from '@test/fixtures/stored-formats/draft.v1.json';

import { createDraftsStore, type DraftsState } from '../drafts-store';

const DRAFT_ID = createDraft().id;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-19T12:00:00Z') }));

async function loadDrafts(
  storage = new MemoryStorage(),
  onDraftDeleted = async (_id: string) => {},
) {
  const store = createDraftsStore(new RecordStorage(storage, () => {}), onDraftDeleted);
  await store.getState().loadSummaries();
  return store.getState();
}

async function saveBodies(drafts: DraftsState, bodies: string[], intervalMs = 0) {
  for (const body of bodies) {
    jest.advanceTimersByTime(intervalMs);
    await drafts.saveDraft(createDraft({ body }));
  }
}

const readBody = async (drafts: DraftsState) => (await drafts.readDraft(DRAFT_ID)).value?.body;
const readVersionBodies = async (drafts: DraftsState) =>
  (await drafts.readVersions(DRAFT_ID)).map(({ body }) => body);

test('opens the version 1 formats of a draft, its summary and its versions', async () => {
  const [draft, summary, version] = Object.values(fixture).map(({ data }) => data);
  const drafts = await loadDrafts(createFixtureStorage(fixture));
  expect(await drafts.readAllDrafts()).toEqual([draft]);
  expect(drafts.summaries).toEqual([summary]);
  expect(await drafts.readVersions(draft!.id)).toEqual([version]);
});

test('storage_row_size_limit: reopens 150 drafts of 3,000 words', async () => {
  const storage = new MemoryStorage();
  const body = createLongBody(3000);
  const { saveDraft } = await loadDrafts(storage);
  await Promise.all(
    Array.from({ length: 150 }, (_, index) => saveDraft(createDraft({ id: `${index}`, body }))),
  );

  const { summaries, readDraft } = await loadDrafts(storage);
  const results = await Promise.all(summaries.map(({ id }) => readDraft(id)));
  expect(results.filter(({ value }) => value?.body === body)).toHaveLength(150);
});

describe('versions', () => {
  test('keeps none for additions within one interval', async () => {
    const drafts = await loadDrafts();
    await saveBodies(drafts, ['Salt.', 'Salt. Iron.'], 5000);
    expect(await readVersionBodies(drafts)).toEqual([]);
  });

  test('keeps one for each interval, newest first', async () => {
    const drafts = await loadDrafts();
    await saveBodies(drafts, ['Salt.', 'Salt. Iron.', 'Salt. Iron. Ash.'], VERSION_INTERVAL_MS);
    expect(await readVersionBodies(drafts)).toEqual(['Salt. Iron.', 'Salt.']);
  });

  test('keeps their order when the clock moves backwards', async () => {
    const drafts = await loadDrafts();
    await saveBodies(drafts, ['Salt.']);
    jest.setSystemTime(new Date('2020-01-01T00:00:00Z'));
    await saveBodies(drafts, ['Salt. Iron.', 'Salt. Iron. Ash.'], VERSION_INTERVAL_MS);
    expect(await readVersionBodies(drafts)).toEqual(['Salt. Iron.', 'Salt.']);
  });

  test('evicts old periodic versions, but not the one before a deletion', async () => {
    const drafts = await loadDrafts();
    const bodies = Array.from({ length: 30 }, (_, index) => 'k'.repeat(index + 1));
    await saveBodies(drafts, [DRAFT_BODY, ...bodies], VERSION_INTERVAL_MS);
    const newestBodies = bodies.slice(-MAX_VERSION_COUNT_PER_REASON - 1, -1).reverse();
    expect(await readVersionBodies(drafts)).toEqual([...newestBodies, DRAFT_BODY]);
  });

  test('keeps the body that a restore replaces', async () => {
    const drafts = await loadDrafts();
    await saveBodies(drafts, [DRAFT_BODY, 'k']);
    await drafts.restoreVersion((await drafts.readVersions(DRAFT_ID))[0]!);
    expect(await readVersionBodies(drafts)).toEqual(['k', DRAFT_BODY]);
  });
});

describe('deleting a draft', () => {
  test('removes its summary and versions, and nothing of a draft with a longer id', async () => {
    const storage = new MemoryStorage();
    const drafts = await loadDrafts(storage);
    await drafts.saveDraft(createDraft({ id: `${DRAFT_ID}-2` }));
    await drafts.saveDraft(createDraft({ id: `${DRAFT_ID}-2`, body: 'k' }));
    const expectedKeys = storage.listKeys('user:');
    await saveBodies(drafts, [DRAFT_BODY, 'k']);
    await drafts.deleteDraft(DRAFT_ID);
    expect(storage.listKeys('user:')).toEqual(expectedKeys);
  });

  test('succeeds when its analyses cannot be unlinked', async () => {
    const drafts = await loadDrafts(undefined, () =>
      Promise.reject(new Error('The disk is full.')),
    );
    await saveBodies(drafts, [DRAFT_BODY]);
    await expect(drafts.deleteDraft(DRAFT_ID)).resolves.toBeUndefined();
  });
});

describe('a kill between any two writes', () => {
  /** Interrupts `runOperation` after 0, 1, 2… writes, and returns what each next launch finds. */
  async function listOutcomes(
    bodies: string[],
    runOperation: (drafts: DraftsState) => Promise<void>,
  ) {
    const outcomes = [];
    for (let writeCount = 0; ; writeCount += 1) {
      const storage = new MemoryStorage();
      const drafts = await loadDrafts(storage);
      await saveBodies(drafts, bodies);
      storage.remainingChangeCount = writeCount;
      await runOperation(drafts).catch(() => undefined);
      const reloadedDrafts = await loadDrafts(storage.createSnapshot());
      outcomes.push({
        body: await readBody(reloadedDrafts),
        excerpt: reloadedDrafts.summaries[0]?.excerpt,
        versionBodies: await readVersionBodies(reloadedDrafts),
      });
      if (storage.remainingChangeCount > 0) return outcomes;
    }
  }

  const listOverwriteOutcomes = () =>
    listOutcomes([DRAFT_BODY], (drafts) => saveBodies(drafts, ['k']));

  test('of an overwrite leaves the prior text as the draft or as a version', async () => {
    const outcomes = await listOverwriteOutcomes();
    for (const { body, versionBodies } of outcomes)
      expect([body, ...versionBodies]).toContain(DRAFT_BODY);
    expect(outcomes.at(-1)?.body).toBe('k');
  });

  test('of a save leaves a list row that matches the draft', async () => {
    for (const { body, excerpt } of await listOverwriteOutcomes())
      expect(excerpt).toBe(createExcerpt(body!));
  });

  test('of a restore leaves both texts', async () => {
    const outcomes = await listOutcomes([DRAFT_BODY, 'k'], async (drafts) =>
      drafts.restoreVersion((await drafts.readVersions(DRAFT_ID))[0]!),
    );
    for (const { body, versionBodies } of outcomes) {
      expect(new Set([body, ...versionBodies])).toEqual(new Set([DRAFT_BODY, 'k']));
    }
    expect(outcomes.at(-1)?.body).toBe(DRAFT_BODY);
  });

  test('of a deletion leaves no version without its draft', async () => {
    const outcomes = await listOutcomes([DRAFT_BODY, 'k'], (drafts) =>
      drafts.deleteDraft(DRAFT_ID),
    );
    expect(
      outcomes
        .filter(({ body }) => body === undefined)
        .flatMap(({ versionBodies }) => versionBodies),
    ).toEqual([]);
    expect(outcomes.at(-1)?.body).toBeUndefined();
  });
});

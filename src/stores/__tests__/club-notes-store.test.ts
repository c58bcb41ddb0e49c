import { RecordStorage } from '@/services/storage/record-storage';
import { createFixtureStorage } from '@test/create-fixture-storage';
import { MemoryStorage } from '@test/fakes/memory-storage';
import storedNotes from '@test/fixtures/stored-formats/club-note.v1.json';
import storedProgress from '@test/fixtures/stored-formats/club-progress.v1.json';

import { createClubNotesStore } from '../club-notes-store';

const SECTION = {
  clubId: 'dracula',
  sectionIndex: 0,
  bookTitle: 'Dracula',
  sectionTitle: 'Chapters 1 to 4',
};

async function saveAndReload(bodies: string[]) {
  const records = new RecordStorage(new MemoryStorage(), () => {});
  const { saveNote } = createClubNotesStore(records).getState();
  await Promise.all(bodies.map((body) => saveNote({ ...SECTION, body })));
  const reloadedStore = createClubNotesStore(records);
  await reloadedStore.getState().loadNotes();
  return reloadedStore.getState().notes;
}

test('keeps one note for a section, with the latest text', async () => {
  expect(await saveAndReload(['First.', 'Second.'])).toMatchObject([
    { ...SECTION, body: 'Second.' },
  ]);
});

test('deletes a note that is saved blank', async () => {
  expect(await saveAndReload(['First.', ' \n'])).toEqual([]);
});

test('leaves a second note of the same section unchanged', async () => {
  const records = new RecordStorage(new MemoryStorage(), () => {});
  for (const body of ['First.', 'Second.']) {
    await createClubNotesStore(records)
      .getState()
      .saveNote({ ...SECTION, body });
  }
  const { getState } = createClubNotesStore(records);
  await getState().loadNotes();
  await getState().saveNote({ ...SECTION, body: 'First, edited.' });
  await getState().saveNote({ ...SECTION, body: 'First, edited again.' });
  expect(getState().notes.map(({ body }) => body)).toEqual(['First, edited again.', 'Second.']);
});

test.each([
  ['notes', storedNotes],
  ['progress', storedProgress],
] as const)('opens %s stored in version 1', async (field, fixture) => {
  const storage = createFixtureStorage(fixture);
  const store = createClubNotesStore(new RecordStorage(storage, () => {}));
  await store.getState().loadNotes();
  expect(store.getState()[field]).toEqual(Object.values(fixture).map(({ data }) => data));
});

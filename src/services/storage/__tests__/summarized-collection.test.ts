import { z } from 'zod';

import { MemoryStorage } from '@test/fakes/memory-storage';

import { RecordStorage } from '../record-storage';
import { SummarizedCollection } from '../summarized-collection';

const schema = z.object({ id: z.string(), text: z.string() });

function createCollection(storage: MemoryStorage) {
  return new SummarizedCollection(new RecordStorage(storage, () => {}), {
    record: { scope: 'user', name: 'note', schemaVersion: 1, schema },
    summary: { scope: 'user', name: 'note-summary', schemaVersion: 1, schema, isDerived: true },
    createSummary: ({ id, text }) => ({ id, text: text.slice(0, 3) }),
  });
}

test('lists summaries without reading any record', async () => {
  const storage = new MemoryStorage();
  await createCollection(storage).writeValue({ id: 'a', text: 'Old text' });
  const multiGet = jest.spyOn(storage, 'multiGet');
  await createCollection(storage).readSummaries();
  expect(multiGet.mock.calls).toEqual([[['user:note-summary:a']]]);
});

test.each([
  [0, 'Old'],
  [1, 'Old'],
  [2, 'New'],
])(
  'keeps summary and record in agreement when killed after %i changes',
  async (changeCount, expected) => {
    const storage = new MemoryStorage();
    await createCollection(storage).writeValue({ id: 'a', text: 'Old text' });
    storage.remainingChangeCount = changeCount;
    await Promise.allSettled([createCollection(storage).writeValue({ id: 'a', text: 'New text' })]);

    const collection = createCollection(storage.createSnapshot());
    expect(await collection.readSummaries()).toEqual([{ id: 'a', text: expected }]);
    expect(await collection.readAllValues()).toEqual([{ id: 'a', text: `${expected} text` }]);
  },
);

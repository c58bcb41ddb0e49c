import { z } from 'zod';

import { MemoryStorage } from '@test/fakes/memory-storage';

import { RecordStorage } from '../record-storage';
import { MAX_RECORD_LENGTH, RecordTooLargeError, type RecordType } from '../record-type';

const NOTE: RecordType<string> = {
  scope: 'user',
  name: 'note',
  schemaVersion: 1,
  schema: z.string(),
};
const PREFERENCE: RecordType<string> = { ...NOTE, scope: 'app' };

function createRecords(entries: Record<string, string> = {}) {
  const storage = new MemoryStorage(new Map(Object.entries(entries)));
  const onUnreadableKeysChange = jest.fn();
  return {
    storage,
    onUnreadableKeysChange,
    records: new RecordStorage(storage, onUnreadableKeysChange),
  };
}

test('stores each record under its own key with its schema version', async () => {
  const { records, storage } = createRecords();
  await records.writeRecord(NOTE, 'a', 'Salt.');
  expect(storage.entries.get('user:note:a')).toBe('{"schemaVersion":1,"data":"Salt."}');
});

describe.each([
  ['malformed JSON', '{"schemaVersion":1,"da'],
  ['a value that fails its schema', '{"schemaVersion":1,"data":7}'],
  ['a later schema version', '{"schemaVersion":2,"data":"Later."}'],
  ['a row too large to read', 'x'.repeat(3_000_000)],
])('a record with %s', (_description, json) => {
  test('does not hide the other records', async () => {
    const { records } = createRecords({ 'user:note:a': json });
    await records.writeRecord(NOTE, 'b', 'Salt.');
    expect(await records.readAllRecords(NOTE)).toEqual(['Salt.']);
  });

  test('is reported and kept', async () => {
    const { records, storage, onUnreadableKeysChange } = createRecords({ 'user:note:a': json });
    await records.readAllRecords(NOTE);
    expect(onUnreadableKeysChange).toHaveBeenLastCalledWith(['user:note:a']);
    expect(storage.entries.get('user:note:a')).toBe(json);
  });
});

test('backs up an unreadable value before writing to its key', async () => {
  const { records, storage } = createRecords({ 'user:note:a': 'truncated' });
  await records.readRecord(NOTE, 'a');
  await records.writeRecord(NOTE, 'a', 'Salt.');
  expect([...storage.entries.values()]).toContain('truncated');
});

test('rejects a record that Android could not read back, and keeps the previous one', async () => {
  const { records } = createRecords();
  await records.writeRecord(NOTE, 'a', 'Salt.');
  await expect(records.writeRecord(NOTE, 'a', 'x'.repeat(MAX_RECORD_LENGTH))).rejects.toThrow(
    RecordTooLargeError,
  );
  expect(await records.readAllRecords(NOTE)).toEqual(['Salt.']);
});

test('accepts writes again after one fails', async () => {
  const { records, storage } = createRecords();
  storage.isFull = true;
  await expect(records.writeRecord(NOTE, 'a', 'Salt.')).rejects.toThrow();
  storage.isFull = false;
  await records.writeRecord(NOTE, 'a', 'Salt.');
  expect(await records.readAllRecords(NOTE)).toEqual(['Salt.']);
});

test('deletes user records and keeps app records', async () => {
  const { records, storage } = createRecords({ 'user:note:a': 'truncated' });
  await records.writeRecord(NOTE, 'b', 'Salt.');
  await records.writeRecord(PREFERENCE, 'c', 'dark');
  await records.deleteUserRecords();
  expect(storage.listKeys('')).toEqual(['app:note:c']);
});

import { createTaskQueue } from '@/utils/create-task-queue';

import type { KeyValueStorage } from './key-value-storage';
import { getRecordKey, parseRecord, serializeRecord, type RecordType } from './record-type';

export type ReadResult<Value> =
  { status: 'found'; value: Value } | { status: 'missing' | 'unreadable'; value?: undefined };

const USER_KEY_PREFIX = 'user:';
const BACKUP_KEY_PREFIX = 'user:unreadable:';

/** Versioned, validated records, one to a key. An unreadable record affects no other. */
export class RecordStorage {
  private readonly unreadableKeys = new Set<string>();
  private readonly enqueueWrite = createTaskQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onUnreadableKeysChange: (keys: string[]) => void,
  ) {}

  async listIds(type: RecordType<unknown>): Promise<string[]> {
    const prefix = getRecordKey(type, '');
    return (await this.listKeys(prefix)).map((key) => key.slice(prefix.length));
  }

  async readRecord<Value>(type: RecordType<Value>, id: string): Promise<ReadResult<Value>> {
    const key = getRecordKey(type, id);
    return this.storage.getItem(key).then(
      (json) => this.parseEntry(type, key, json),
      () => this.reportUnreadable(type, key),
    );
  }

  /** Returns the readable records among `ids`. */
  async readRecords<Value>(type: RecordType<Value>, ids: string[]): Promise<Value[]> {
    if (ids.length === 0) return [];
    const results = await this.storage.multiGet(ids.map((id) => getRecordKey(type, id))).then(
      (entries) => entries.map(([key, json]) => this.parseEntry(type, key, json)),
      // One unreadable row fails the whole batch, so isolate it.
      () => Promise.all(ids.map((id) => this.readRecord(type, id))),
    );
    return results.flatMap((result) => (result.status === 'found' ? [result.value] : []));
  }

  async readAllRecords<Value>(type: RecordType<Value>): Promise<Value[]> {
    return this.readRecords(type, await this.listIds(type));
  }

  /** Whether the last read of this record failed. */
  isUnreadable(type: RecordType<unknown>, id: string): boolean {
    return this.unreadableKeys.has(getRecordKey(type, id));
  }

  /** Rejects when the write fails. An unreadable value under the same key is backed up first. */
  writeRecord<Value>(type: RecordType<Value>, id: string, value: Value): Promise<void> {
    const key = getRecordKey(type, id);
    return this.enqueueWrite(async () => {
      const json = serializeRecord(type, value);
      if (this.unreadableKeys.has(key)) await this.backUpValue(key);
      await this.storage.setItem(key, json);
      this.clearReport(key);
    });
  }

  deleteRecords(type: RecordType<unknown>, ids: string[]): Promise<void> {
    return this.enqueueWrite(() => this.deleteKeys(ids.map((id) => getRecordKey(type, id))));
  }

  /** Deletes every `user` record, every unreadable record and every backup of one. */
  deleteUserRecords(): Promise<void> {
    return this.enqueueWrite(async () =>
      this.deleteKeys([...(await this.listKeys(USER_KEY_PREFIX)), ...this.unreadableKeys]),
    );
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  private async deleteKeys(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.storage.multiRemove(keys);
    keys.forEach((key) => this.clearReport(key));
  }

  private async backUpValue(key: string): Promise<void> {
    const json = await this.storage.getItem(key);
    if (json !== null) await this.storage.setItem(`${BACKUP_KEY_PREFIX}${Date.now()}:${key}`, json);
  }

  private parseEntry<Value>(
    type: RecordType<Value>,
    key: string,
    json: string | null,
  ): ReadResult<Value> {
    if (json === null) return { status: 'missing' };
    try {
      const value = parseRecord(type, json);
      this.clearReport(key);
      return { status: 'found', value };
    } catch {
      return this.reportUnreadable(type, key);
    }
  }

  private reportUnreadable(type: RecordType<unknown>, key: string): ReadResult<never> {
    if (!type.isDerived) this.onUnreadableKeysChange([...this.unreadableKeys.add(key)]);
    return { status: 'unreadable' };
  }

  private clearReport(key: string): void {
    if (this.unreadableKeys.delete(key)) this.onUnreadableKeysChange([...this.unreadableKeys]);
  }
}

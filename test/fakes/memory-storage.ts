import type { KeyValueStorage } from '@/services/storage/key-value-storage';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

/** AsyncStorage in memory. Like Android's, it cannot read a value over 2 MB. */
export class MemoryStorage implements KeyValueStorage {
  /** While true, writes fail and deletions succeed. */
  isFull = false;
  /** Once this many changes have been made, every change fails, as if the app had been killed. */
  remainingChangeCount = Infinity;

  constructor(readonly entries = new Map<string, string>()) {}

  /** A copy of what is stored now: what the next launch would find after a kill. */
  createSnapshot() {
    return new MemoryStorage(new Map(this.entries));
  }

  listKeys(prefix: string) {
    return [...this.entries.keys()].filter((key) => key.startsWith(prefix));
  }

  async getItem(key: string) {
    return this.readValue(key);
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.readValue(key)] as const);
  }

  async setItem(key: string, value: string) {
    if (this.isFull) throw new Error('The database or disk is full.');
    this.countChange();
    this.entries.set(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    this.countChange();
    keys.forEach((key) => this.entries.delete(key));
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  private readValue(key: string) {
    const value = this.entries.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_ROW_LIMIT_BYTES) {
      throw new Error(`The row for ${key} does not fit into the cursor window.`);
    }
    return value;
  }

  private countChange() {
    if (this.remainingChangeCount <= 0) throw new Error('The process was terminated.');
    this.remainingChangeCount -= 1;
  }
}

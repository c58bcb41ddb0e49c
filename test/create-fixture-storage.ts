import { MemoryStorage } from './fakes/memory-storage';

/** Storage that holds `fixture`, an object of storage key to parsed value. */
export function createFixtureStorage(fixture: Record<string, unknown>) {
  return new MemoryStorage(
    new Map(Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

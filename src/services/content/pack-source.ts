import type { PackIdentity } from '@/services/api/api-client';
import type { ContentPack } from '@/services/api/types';

import { selectCalendar, type Calendar } from './calendar';
import { selectLibrary, type Library } from './library';
import type { PackCache, PackManifest } from './pack-cache';

/** The pack in use, whether it is held in memory or read from the cache on demand. */
export interface PackSource extends PackIdentity {
  readCalendar(month: string): Promise<Calendar>;
  readLibrary(): Promise<Library>;
  readPack(): Promise<ContentPack>;
}

export function createMemorySource(pack: ContentPack): PackSource {
  return {
    version: pack.version,
    tier: pack.tier,
    readCalendar: async (month) => selectCalendar(pack, month),
    readLibrary: async () => selectLibrary(pack),
    readPack: async () => pack,
  };
}

export function createCacheSource(cache: PackCache, manifest: PackManifest): PackSource {
  return {
    version: manifest.version,
    tier: manifest.tier,
    readCalendar: (month) => cache.readCalendar(manifest, month),
    readLibrary: () => cache.readLibrary(manifest),
    readPack: () => cache.readPack(manifest),
  };
}

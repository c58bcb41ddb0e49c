import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { PackIdentity } from '@/services/api/api-client';
import { contentPackSchema } from '@/services/api/schemas/content';
import type { ContentPack } from '@/services/api/types';
import type { RecordStorage } from '@/services/storage/record-storage';
import { SINGLETON_ID, type RecordType } from '@/services/storage/record-type';

import { selectCalendar, type Calendar } from './calendar';
import { selectLibrary, type Library } from './library';

/** At most 3 bytes a code unit, so a chunk stays under 1 MB. */
const CHUNK_LENGTH = 300_000;
const LIBRARY_SECTION = 'library';
const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

const calendarSchema = contentPackSchema.pick({ prompts: true, events: true });
const librarySchema = contentPackSchema.omit({ prompts: true, events: true });
const manifestSchema = contentPackSchema.pick({ version: true, tier: true }).extend({
  fetchedAt: z.iso.datetime(),
  chunkIdsBySection: z.record(z.string(), z.array(z.string())),
});

export type PackManifest = z.infer<typeof manifestSchema>;

const CACHE_RECORD = { scope: 'cache', schemaVersion: 1, isDerived: true } as const;
const MANIFEST_RECORD: RecordType<PackManifest> = {
  ...CACHE_RECORD,
  name: 'pack-manifest',
  schema: manifestSchema,
};
const CHUNK_RECORD: RecordType<string> = {
  ...CACHE_RECORD,
  name: 'pack-chunk',
  schema: z.string(),
};

/**
 * Stores a pack as sections (the library, and one calendar a month), each split into chunks.
 * Chunks are never overwritten and the manifest that lists them is written last, so an
 * interrupted update leaves the previous pack whole. Reading a damaged section rejects.
 */
export class PackCache {
  constructor(private readonly records: RecordStorage) {}

  async readManifest(): Promise<PackManifest | undefined> {
    return (await this.records.readRecord(MANIFEST_RECORD, SINGLETON_ID)).value;
  }

  readCalendar(manifest: PackManifest, month: string): Promise<Calendar> {
    return this.readSection(manifest, month, calendarSchema);
  }

  readLibrary(manifest: PackManifest): Promise<Library> {
    return this.readSection(manifest, LIBRARY_SECTION, librarySchema);
  }

  async writePack(pack: ContentPack): Promise<void> {
    try {
      const chunkIdsBySection: PackManifest['chunkIdsBySection'] = {
        [LIBRARY_SECTION]: await this.writeSection(pack, selectLibrary(pack)),
      };
      for (const month of MONTHS) {
        chunkIdsBySection[month] = await this.writeSection(pack, selectCalendar(pack, month));
      }
      const { version, tier } = pack;
      const manifest = { version, tier, fetchedAt: new Date().toISOString(), chunkIdsBySection };
      await this.records.writeRecord(MANIFEST_RECORD, SINGLETON_ID, manifest);
    } finally {
      await this.deleteUnlistedChunks();
    }
  }

  async readPack(manifest: PackManifest): Promise<ContentPack> {
    const calendars = await Promise.all(MONTHS.map((month) => this.readCalendar(manifest, month)));
    return {
      ...(await this.readLibrary(manifest)),
      prompts: calendars.flatMap((calendar) => calendar.prompts),
      events: calendars.flatMap((calendar) => calendar.events),
    };
  }

  async deletePack(): Promise<void> {
    await this.records.deleteRecords(MANIFEST_RECORD, [SINGLETON_ID]);
    await this.deleteUnlistedChunks();
  }

  /** Never rejects: a failure leaves the chunks for the next call. */
  async deleteUnlistedChunks(): Promise<void> {
    const manifest = await this.readManifest();
    const listedIds = new Set(Object.values(manifest?.chunkIdsBySection ?? {}).flat());
    const storedIds = await this.records.listIds(CHUNK_RECORD).catch(() => []);
    const unlistedIds = storedIds.filter((id) => !listedIds.has(id));
    await this.records.deleteRecords(CHUNK_RECORD, unlistedIds).catch(() => undefined);
  }

  private async readSection<Value>(
    manifest: PackManifest,
    section: string,
    schema: z.ZodType<Value>,
  ): Promise<Value> {
    const chunkIds = manifest.chunkIdsBySection[section] ?? [];
    const chunks = await this.records.readRecords(CHUNK_RECORD, chunkIds);
    return schema.parse(JSON.parse(chunks.join('')));
  }

  private async writeSection({ version, tier }: PackIdentity, value: unknown): Promise<string[]> {
    const json = JSON.stringify(value);
    const chunkIds: string[] = [];
    for (let offset = 0; offset < json.length; offset += CHUNK_LENGTH) {
      const chunkId = `${version}-${tier}-${randomUUID()}`;
      await this.records.writeRecord(
        CHUNK_RECORD,
        chunkId,
        json.slice(offset, offset + CHUNK_LENGTH),
      );
      chunkIds.push(chunkId);
    }
    return chunkIds;
  }
}

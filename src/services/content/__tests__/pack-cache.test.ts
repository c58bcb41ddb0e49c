import { RecordStorage } from '@/services/storage/record-storage';
import { createFixtureStorage } from '@test/create-fixture-storage';
import packFixture from '@test/fixtures/stored-formats/pack.v1.json';

import { PackCache } from '../pack-cache';

test('opens a pack stored in version 1', async () => {
  const cache = new PackCache(new RecordStorage(createFixtureStorage(packFixture), () => {}));
  const manifest = await cache.readManifest();
  expect(await cache.readPack(manifest!)).toMatchObject({
    version: 7,
    tier: 'premium',
    prompts: [{ date: '2027-01-19', text: 'Prompt.' }],
    events: [{ monthDay: '01-19', text: 'Event.' }],
    folklore: [{ name: 'Púca', body: 'Body.' }],
    bookClub: [{ sections: [{ questions: ['Question?'] }] }],
  });
});

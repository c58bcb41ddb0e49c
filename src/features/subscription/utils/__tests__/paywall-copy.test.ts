import { loadBundledPack } from '@/services/content/bundled-pack';

import { getPaywallCopy } from '../paywall-copy';

const library = loadBundledPack();

test('takes the artwork of the item that was tapped', () => {
  const essay = library.essays.find(({ scene }) => scene !== 'fog')!;
  const destination = { name: 'EssayDetail', params: { essayId: essay.id } } as const;
  expect(getPaywallCopy({ reason: 'essay', destination }, library)).toMatchObject({
    scene: essay.scene,
    artworkSeed: essay.id,
  });
});

test('lists the benefit that was tapped first', () => {
  expect(getPaywallCopy({ reason: 'club' }, library).benefits[0]).toMatch(/^The book club/);
});

import type { FolkloreEntry } from '@/services/api/types';

import { createFolkloreRows } from '../folklore-rows';

const ENTRIES = [
  { id: 'kappa', region: 'japan', premium: false },
  { id: 'fetch', region: 'ireland', premium: true },
  { id: 'merrow', region: 'ireland', premium: false },
] as FolkloreEntry[];

const isLocked = ({ premium }: FolkloreEntry) => premium;

test('groups entries under their regions, with locked entries last', () => {
  const ids = createFolkloreRows(ENTRIES, 'all', isLocked).map(({ id }) => id);
  expect(ids).toEqual(['ireland', 'merrow', 'fetch', 'japan', 'kappa']);
});

test('counts the open and total entries of a region', () => {
  const [header] = createFolkloreRows(ENTRIES, 'ireland', isLocked);
  expect(header).toMatchObject({ countLabel: '1 of 2 open' });
});

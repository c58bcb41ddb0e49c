import type { FolkloreEntry } from '@/services/api/types';
import { loadBundledPack } from '@/services/content/bundled-pack';
import { EMPTY_LIBRARY } from '@/services/content/library';
import { normalizeForSearch } from '@/utils/normalize-for-search';

import { listSearchDocuments } from '../search-documents';
import { searchLibrary } from '../search-library';

const BLANK_ENTRY = {
  name: '',
  subtitle: '',
  region: 'other',
  tradition: '',
  otherSpellings: [],
  scene: 'fog',
  premium: false,
} satisfies Partial<FolkloreEntry>;

/** The indexes of the matching `entries`, best match first. */
function searchEntries(query: string, entries: Partial<FolkloreEntry>[]) {
  const folklore = entries.map((entry, index) => ({ ...BLANK_ENTRY, id: `${index}`, ...entry }));
  return searchLibrary({ ...EMPTY_LIBRARY, folklore }, query).map(({ item }) => Number(item.id));
}

test.each([
  ['puca', 'Púca'],
  ['puca', 'Pu\u0301ca'],
  ['PÚCA', 'Puca'],
  ['yurei', 'Yūrei'],
  ['osun', 'Ọ̀ṣun'],
  ['poludnica', 'Południca'],
  ['aesir', 'Æsir'],
  ['yuki onna', 'Yuki-onna'],
  ['yukionna', 'Yuki-onna'],
  ["fisher's ghost", 'Fisher’s Ghost'],
  ['fishers ghost', 'Fisher’s Ghost'],
  ['  “Dr.\u00A0Jekyll” ', 'Dr Jekyll'],
  ['huakai', 'Huakaʻi Pō'],
  ["huaka'i", 'Huaka‘i Pō'],
  ['nighe bean', 'Bean Nighe'],
  ['bans', 'Banshee'],
])('the query %j matches %j in a name and in a body', (query, text) => {
  expect(searchEntries(query, [{ name: text }, { body: `Of the *${text}*.` }, {}])).toEqual([0, 1]);
});

test('matches another spelling', () => {
  expect(searchEntries('pooka', [{ name: 'Púca', otherSpellings: ['Pooka'] }])).toEqual([0]);
});

test('does not match inside a word', () => {
  expect(searchEntries('ash', [{ name: 'The washer' }, { body: 'A flash.' }])).toEqual([]);
});

test('requires every word of the query', () => {
  expect(searchEntries('black dog', [{ name: 'Black Shuck' }])).toEqual([]);
});

test('ranks the start of a name, a name, details, a phrase and scattered words in that order', () => {
  const entries = [
    { body: 'A dog, and black.' },
    { body: 'A black dog.' },
    { subtitle: 'A black dog' },
    { name: 'Old Black Dog' },
    { name: 'The Black Dog' },
  ];
  expect(searchEntries('black dog', entries)).toEqual([4, 3, 2, 1, 0]);
});

test('searches no body for a query of two letters', () => {
  expect(searchEntries('ba', [{ body: 'A barrow.' }, { name: 'Banshee' }])).toEqual([1]);
});

test.each(['', ' ', '.*', '([\\', '🕯️'])('finds nothing for the wordless query %j', (query) => {
  expect(searchEntries(query, [{ name: 'Banshee' }])).toEqual([]);
});

test('finds every item of the library by each of its names, as written and without accents', () => {
  const library = loadBundledPack();
  const missedQueries = listSearchDocuments(library).flatMap(({ target, names }) => {
    const isFound = (query: string) => searchEntries(query, [{ otherSpellings: names }]).length > 0;
    const queries = [...names, ...names.map(normalizeForSearch)];
    return queries.filter((query) => !isFound(query)).map((query) => `${target.item.id}: ${query}`);
  });
  expect(missedQueries).toEqual([]);
});

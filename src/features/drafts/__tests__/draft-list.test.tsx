import { screen } from '@testing-library/react-native';

import { createDraft, createLongBody, DRAFT_BODY } from '@test/drafts';
import { createDraftStorage, getBodyInput, openDraft } from '@test/editor';
import type { MemoryStorage } from '@test/fakes/memory-storage';
import { advanceTime, enterText, pressButton, pressTab, renderApp } from '@test/render-app';

const createStorage = () =>
  createDraftStorage([
    createDraft({
      id: 'names',
      title: 'Names',
      body: `${createLongBody(200)} She wrote púca yūrei Ọ̀ṣun Południca.`,
      updatedAt: new Date(2026, 10, 2, 12).toISOString(),
    }),
    createDraft(),
  ]);

async function renderWriteTab(storage: MemoryStorage = createStorage()) {
  await renderApp({ storage });
  await pressTab('Write');
}

const listTitles = () =>
  screen
    .queryAllByRole('button', { name: /words? · / })
    .map((row) => (row.props['aria-label'] ?? row.props.accessibilityLabel).split('.')[0]);

test('lists drafts newest first, with their word counts and dates', async () => {
  await renderWriteTab();
  expect(listTitles()).toEqual(['Low Water', 'Names']);
  expect(screen.getByText('206 words · 2 November 2026')).toBeOnTheScreen();
});

test('shows an edit on returning to the list', async () => {
  await renderWriteTab();
  await openDraft('Names');
  await enterText('Draft text', 'No names remain.');
  await pressButton('Back');
  expect(
    screen.getByRole('button', { name: 'Names. 3 words · Today. No names remain.' }),
  ).toBeOnTheScreen();
});

test('lists 1,000 drafts without reading a body or rendering every row', async () => {
  const storage = createDraftStorage(
    Array.from({ length: 1000 }, (_, index) => createDraft({ id: `${index}` })),
  );
  const readSpies = [jest.spyOn(storage, 'multiGet'), jest.spyOn(storage, 'getItem')];
  await renderWriteTab(storage);
  expect(screen.getByText('1,000 drafts')).toBeOnTheScreen();
  expect(listTitles().length).toBeLessThan(30);
  expect(
    readSpies
      .flatMap((spy) => spy.mock.calls.flat(2))
      .filter((key) => key.startsWith('user:draft:')),
  ).toEqual([]);
});

describe('search', () => {
  beforeEach(() => renderWriteTab());

  test.each(['puca', 'yurei', 'osun', 'poludnica', 'PÚCA'])(
    'search_ignores_diacritics: %s matches',
    async (query) => {
      await enterText('Search drafts', query);
      expect(listTitles()).toEqual(['Names']);
    },
  );

  test('matches words from the title and the body in any order', async () => {
    await enterText('Search drafts', 'crab, water');
    expect(listTitles()).toEqual(['Low Water']);
  });

  test('shows the matching sentence as the excerpt', async () => {
    await enterText('Search drafts', 'yurei');
    expect(screen.getByText(/^She wrote púca/)).toBeOnTheScreen();
  });

  test('reflects an edit to a draft opened from the results', async () => {
    await enterText('Search drafts', 'puca');
    await openDraft('Names');
    await enterText('Draft text', 'No names remain.');
    await pressButton('Back');
    expect(screen.getByText('No draft matches')).toBeOnTheScreen();
  });

  test('offers the full list when nothing matches', async () => {
    await enterText('Search drafts', '(zeppelin.*');
    await pressButton('Show all drafts');
    expect(listTitles()).toEqual(['Low Water', 'Names']);
  });
});

describe('a failed read', () => {
  test('of one draft is reported, and hides no other', async () => {
    const storage = createStorage();
    storage.entries.set('user:draft:damaged', '{');
    await renderWriteTab(storage);
    expect(screen.getByText('1 saved item would not open')).toBeOnTheScreen();
    expect(listTitles()).toEqual(['Low Water', 'Names']);
  });

  test('of the only draft does not show the empty state', async () => {
    const storage = createDraftStorage([]);
    storage.entries.set('user:draft:oversized', 'a'.repeat(3_000_000));
    await renderWriteTab(storage);
    expect(screen.getByText('Drafts would not open')).toBeOnTheScreen();
    expect(screen.queryByText('No drafts yet')).toBeNull();
  });

  test('of the key list can be retried', async () => {
    const storage = createStorage();
    const getAllKeys = jest
      .spyOn(storage, 'getAllKeys')
      .mockRejectedValue(new Error('The database is locked.'));
    await renderWriteTab(storage);
    expect(screen.queryByText('No drafts yet')).toBeNull();
    getAllKeys.mockRestore();
    await pressButton('Try again');
    expect(listTitles()).toEqual(['Low Water', 'Names']);
  });

  test('in the editor never leads to an overwrite', async () => {
    const storage = createStorage();
    storage.entries.set('user:draft:low-water', '{');
    await renderWriteTab(storage);
    await openDraft();
    expect(screen.getByText('This draft would not open')).toBeOnTheScreen();
    await advanceTime(6000);
    await pressButton('Back');
    expect(storage.entries.get('user:draft:low-water')).toBe('{');
  });

  test('that does not recur is no longer reported after "Check again"', async () => {
    const storage = createStorage();
    await renderWriteTab(storage);
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('The database is locked.'));
    await openDraft();
    await pressButton('Back');
    await pressButton('Check again');
    expect(screen.queryByText('1 saved item would not open')).toBeNull();
  });

  test('in the editor can be retried', async () => {
    const storage = createStorage();
    await renderWriteTab(storage);
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('The database is locked.'));
    await openDraft();
    await pressButton('Try again');
    expect(getBodyInput().props.value).toBe(DRAFT_BODY);
  });
});

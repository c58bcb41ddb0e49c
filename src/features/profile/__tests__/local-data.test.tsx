import { screen } from '@testing-library/react-native';

import { openAnalyse } from '@test/analysis';
import { PREMIUM_SCENARIO } from '@test/create-environment';
import { createFixtureStorage } from '@test/create-fixture-storage';
import { createDraft, DRAFT_BODY } from '@test/drafts';
import analysisFixture from '@test/fixtures/stored-formats/analysis.v1.json';
import { pressButton, pressTab, renderApp, restartApp } from '@test/render-app';

const DRAFT_ENTRY = { 'user:draft:low-water': { schemaVersion: 1, data: createDraft() } };
const UNREADABLE_ENTRY = { 'user:draft:unreadable': { schemaVersion: 1 } };
const NOTE = {
  id: 'note',
  clubId: 'dracula',
  sectionIndex: 1,
  bookTitle: 'Dracula',
  sectionTitle: 'Whitby',
  body: 'Nobody describes the dog twice.',
  updatedAt: '2027-01-18T09:00:00.000Z',
};
const NOTE_ENTRY = { 'user:club-note:note': { schemaVersion: 1, data: NOTE } };

async function openProfile(entries: Record<string, unknown> = {}, scenario = {}) {
  const environment = await renderApp({ storage: createFixtureStorage(entries), scenario });
  await pressTab('Profile');
  return environment;
}

describe('the export', () => {
  const exportWriting = () => pressButton('Export drafts and notes');

  test('shares drafts and notes as one text file, on the free tier too', async () => {
    const { sharing } = await openProfile({ ...DRAFT_ENTRY, ...NOTE_ENTRY });
    await exportWriting();
    const [fileName, text] = sharing.shareTextFile.mock.lastCall!;
    expect(fileName).toBe('irongall-2027-01-19.txt');
    expect(text).toContain(DRAFT_BODY);
    expect(text).toContain(NOTE.body);
  });

  test('says, on screen and in the file, that a draft could not be read', async () => {
    const { sharing } = await openProfile({ ...DRAFT_ENTRY, ...UNREADABLE_ENTRY });
    await exportWriting();
    const message = '1 draft or note could not be read, and was not exported.';
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(sharing.shareTextFile.mock.lastCall?.[1]).toContain(message);
  });

  test('shares no empty file', async () => {
    const { sharing } = await openProfile();
    await exportWriting();
    expect(screen.getByText('There is nothing to export yet.')).toBeOnTheScreen();
    expect(sharing.shareTextFile).not.toHaveBeenCalled();
  });

  test('reports a file that could not be written', async () => {
    const { sharing } = await openProfile(DRAFT_ENTRY);
    sharing.shareTextFile.mockRejectedValue(new Error('The disk is full.'));
    await exportWriting();
    expect(screen.getByText(/^The export failed/)).toBeOnTheScreen();
  });
});

describe('Delete all local data', () => {
  async function deleteLocalData() {
    await pressButton('Delete all local data');
    await pressButton('Delete everything');
  }

  test('deletes nothing when it is cancelled', async () => {
    const { storage } = await openProfile(DRAFT_ENTRY);
    await pressButton('Delete all local data');
    await pressButton('Cancel');
    expect(storage.listKeys('user:draft:')).toHaveLength(1);
  });

  test('removes dismissals, unreadable records and shared files too', async () => {
    const { storage, sharing } = await openProfile({ ...analysisFixture, ...UNREADABLE_ENTRY });
    await deleteLocalData();
    expect(storage.listKeys('user:')).toEqual([]);
    expect(sharing.deleteSharedFiles).toHaveBeenCalled();
  });

  test('empties the paste box', async () => {
    await openProfile(analysisFixture);
    await deleteLocalData();
    await openAnalyse();
    expect(screen.getByLabelText('Passage')).toHaveDisplayValue('');
  });

  test('keeps the day’s count and the entitlement', async () => {
    const { storage } = await openProfile(analysisFixture, PREMIUM_SCENARIO);
    await deleteLocalData();
    expect(storage.listKeys('app:')).toEqual(
      expect.arrayContaining(['app:quota-usage:current', 'app:entitlement:current']),
    );
  });

  test('reports a deletion that failed', async () => {
    const { storage } = await openProfile(DRAFT_ENTRY);
    storage.remainingChangeCount = 0;
    await deleteLocalData();
    expect(screen.getByText(/^Some of your data could not be deleted/)).toBeOnTheScreen();
  });
});

describe('the theme', () => {
  test('is kept across a restart', async () => {
    const environment = await openProfile();
    await pressTab('Light');
    await restartApp(environment);
    await pressTab('Profile');
    expect(screen.getByRole('tab', { name: 'Light' })).toBeSelected();
  });

  test('reports a choice that could not be stored', async () => {
    const { storage } = await openProfile();
    storage.isFull = true;
    await pressTab('Light');
    expect(screen.getByText(/^That setting could not be saved/)).toBeOnTheScreen();
  });
});

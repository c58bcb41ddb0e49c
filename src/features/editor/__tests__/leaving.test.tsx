import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { analyzeStory } from '@test/analysis';
import { doubleTapButton } from '@test/double-tap';
import { DRAFT_BODY } from '@test/drafts';
import {
  getBodyInput,
  openDraft,
  pressMenuItem,
  readStoredDrafts,
  renderNewDraft,
  renderStoredDraft,
} from '@test/editor';
import { advanceTime, enterText, pressButton, renderApp } from '@test/render-app';

jest.mock('expo-clipboard');

test('a new draft with a blank body closes without being saved', async () => {
  const { storage } = await renderNewDraft();
  await enterText('Draft text', ' \n\u200B');
  await pressButton('Back');
  expect(screen.getByText('No drafts yet')).toBeOnTheScreen();
  expect(readStoredDrafts(storage)).toEqual([]);
});

test('a draft that was only read keeps its date', async () => {
  const updatedAt = '2026-03-01T10:00:00.000Z';
  const { storage } = await renderStoredDraft({ updatedAt });
  await pressButton('Back');
  expect(readStoredDrafts(storage)).toMatchObject([{ updatedAt }]);
});

test('a tap on the reminder saves the draft and opens Today', async () => {
  const { storage, notifier } = await renderNewDraft();
  await enterText('Draft text', 'The latch lifted.');
  await act(async () => notifier.tapNotification());
  await advanceTime();
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(readStoredDrafts(storage)).toMatchObject([{ body: 'The latch lifted.' }]);
});

describe('prompts_before_discarding_cleared_draft', () => {
  async function clearAndLeave() {
    await enterText('Draft text', '');
    await advanceTime(6000);
    await pressButton('Back');
  }

  test('keeps the last saved text on request, and says so', async () => {
    await renderStoredDraft();
    await clearAndLeave();
    await pressButton('Keep last saved text');
    expect(screen.getByText('The last saved text was kept.')).toBeOnTheScreen();
    await openDraft();
    expect(getBodyInput().props.value).toBe(DRAFT_BODY);
  });

  test('keeps a title and words typed just before clearing', async () => {
    const { storage } = await renderStoredDraft();
    await enterText('Title', 'Dry Stones');
    await enterText('Draft text', `${DRAFT_BODY} Amen.`);
    await clearAndLeave();
    await pressButton('Keep last saved text');
    expect(readStoredDrafts(storage)).toMatchObject([
      { title: 'Dry Stones', body: `${DRAFT_BODY} Amen.` },
    ]);
  });

  test('closes only the editor when the deletion is tapped twice', async () => {
    const { storage } = await renderApp();
    await analyzeStory();
    await pressButton('Fix in draft: By Friday the');
    await clearAndLeave();
    await doubleTapButton('Delete draft', storage);
    expect(screen.getByRole('button', { name: 'Save as a draft' })).toBeVisible();
  });

  test('deletes the draft on request', async () => {
    const { storage } = await renderStoredDraft();
    await clearAndLeave();
    await pressButton('Delete draft');
    expect(screen.getByText('No drafts yet')).toBeOnTheScreen();
    expect(storage.listKeys('user:draft')).toEqual([]);
  });
});

describe('a title without a body', () => {
  beforeEach(async () => {
    await renderNewDraft();
    await enterText('Title', 'The Latch');
    await pressButton('Back');
  });

  test('stays in the editor on request', async () => {
    await pressButton('Keep writing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('The Latch');
  });

  test('is discarded on request', async () => {
    await pressButton('Discard title');
    expect(screen.getByText('No drafts yet')).toBeOnTheScreen();
  });
});

describe('when the save on leaving fails', () => {
  beforeEach(async () => {
    const { storage } = await renderNewDraft();
    await enterText('Draft text', 'The latch lifted.');
    storage.isFull = true;
    await pressButton('Back');
  });

  test('the editor stays open with the text', async () => {
    await pressButton('Keep writing');
    expect(getBodyInput()).toHaveDisplayValue('The latch lifted.');
  });

  test('the editor closes once the text is on the clipboard', async () => {
    jest.mocked(Clipboard.setStringAsync).mockResolvedValue(true);
    await pressButton('Copy text and leave');
    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('The latch lifted.');
    expect(screen.queryByLabelText('Draft text')).toBeNull();
  });

  test('the editor stays open if copying fails too', async () => {
    jest.mocked(Clipboard.setStringAsync).mockRejectedValue(new Error('The clip is too large.'));
    await pressButton('Copy text and leave');
    await pressButton('Keep writing');
    expect(getBodyInput()).toHaveDisplayValue('The latch lifted.');
  });
});

describe('Delete', () => {
  test('does nothing when cancelled', async () => {
    const { storage } = await renderStoredDraft();
    await pressMenuItem('Delete');
    await pressButton('Cancel');
    expect(readStoredDrafts(storage)).toHaveLength(1);
  });

  test('is not undone by a pending save', async () => {
    const { storage } = await renderStoredDraft();
    await enterText('Draft text', 'The tide came back.');
    await pressMenuItem('Delete');
    await pressButton('Delete draft');
    await advanceTime(6000);
    expect(screen.getByText('No drafts yet')).toBeOnTheScreen();
    expect(storage.listKeys('user:draft')).toEqual([]);
  });
});

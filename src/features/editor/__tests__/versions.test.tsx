import { screen } from '@testing-library/react-native';

import { createLongBody, DRAFT_BODY } from '@test/drafts';
import {
  getBodyInput,
  openDraft,
  pressMenuItem,
  readStoredDrafts,
  renderNewDraft,
  renderStoredDraft,
} from '@test/editor';
import { advanceTime, enterText, pressButton, restartApp } from '@test/render-app';

async function previewDeletedText() {
  await pressMenuItem('Earlier versions');
  await pressButton(/^Before a large cut/);
}

test('says when a draft has no earlier versions', async () => {
  await renderStoredDraft();
  await pressMenuItem('Earlier versions');
  expect(screen.getByText('No earlier versions')).toBeOnTheScreen();
});

test('overwrite_recovery: a free user restores 3,000 overwritten words after a restart', async () => {
  const body = createLongBody(3000);
  const environment = await renderStoredDraft({ body });
  await enterText('Draft text', 'k');
  await advanceTime(6000);
  await restartApp(environment);
  await openDraft();
  expect(getBodyInput()).toHaveDisplayValue('k');

  await previewDeletedText();
  await pressButton('Restore');
  expect(getBodyInput().props.value).toBe(body);
});

test('restores text that was overwritten before its first save', async () => {
  const { storage } = await renderNewDraft();
  await enterText('Draft text', DRAFT_BODY);
  await enterText('Draft text', 'k');
  await previewDeletedText();
  await pressButton('Restore');
  await advanceTime(6000);
  expect(getBodyInput().props.value).toBe(DRAFT_BODY);
  expect(readStoredDrafts(storage)).toMatchObject([{ body: DRAFT_BODY }]);
});

test('rebuilds a corrupt draft from an earlier version', async () => {
  const { storage } = await renderStoredDraft();
  await enterText('Draft text', 'k');
  await pressButton('Back');
  storage.entries.set('user:draft:low-water', '{');
  await openDraft();
  await pressButton('Earlier versions');
  await pressButton(/^Before a large cut/);
  await pressButton('Restore');
  expect(getBodyInput().props.value).toBe(DRAFT_BODY);
});

describe('a preview', () => {
  async function renderPreview() {
    const { storage } = await renderStoredDraft();
    await enterText('Draft text', 'k');
    await previewDeletedText();
    return storage;
  }

  test('shows the text of the version', async () => {
    await renderPreview();
    expect(screen.getByText(/^Mrs Keane .* dry stones\.$/)).toBeOnTheScreen();
  });

  test('goes back to the list and leaves the draft unchanged', async () => {
    const storage = await renderPreview();
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Earlier versions' })).toBeOnTheScreen();
    expect(readStoredDrafts(storage)).toMatchObject([{ body: 'k' }]);
  });

  test('reports a restore that fails', async () => {
    const storage = await renderPreview();
    storage.isFull = true;
    await pressButton('Restore');
    expect(screen.getByText(/^That version could not be restored/)).toBeOnTheScreen();
    expect(readStoredDrafts(storage)).toMatchObject([{ body: 'k' }]);
  });
});

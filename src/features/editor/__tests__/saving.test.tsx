import { screen } from '@testing-library/react-native';

import { MAX_RECORD_LENGTH } from '@/services/storage/record-type';
import { addDelay } from '@test/add-delay';
import { PREMIUM_SCENARIO } from '@test/create-environment';
import { createLongBody, DRAFT_BODY } from '@test/drafts';
import {
  getBodyInput,
  openDraft,
  readStoredDrafts,
  renderNewDraft,
  renderStoredDraft,
  typeCharacters,
} from '@test/editor';
import { MemoryStorage } from '@test/fakes/memory-storage';
import { FakeServer } from '@test/fakes/server';
import {
  advanceTime,
  enterText,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  setAppState,
  updateScenario,
} from '@test/render-app';

test('saves the title and body within five seconds', async () => {
  const { storage } = await renderNewDraft();
  await enterText('Title', 'The Latch');
  await enterText('Draft text', 'The latch lifted.');
  expect(screen.getByText('3 words · Editing')).toBeOnTheScreen();
  await advanceTime(5000);
  expect(screen.getByText('3 words · Saved')).toBeOnTheScreen();
  expect(readStoredDrafts(storage)).toMatchObject([
    { title: 'The Latch', body: 'The latch lifted.' },
  ]);
});

test('flush_on_background: text typed just before a kill is there on reopening', async () => {
  const environment = await renderNewDraft();
  await enterText('Draft text', 'The latch lifted.');
  await setAppState('background');
  await restartApp(environment);
  await openDraft('Untitled');
  expect(getBodyInput()).toHaveDisplayValue('The latch lifted.');
});

test('autosave_preserves_selection: three saves neither remount the input nor set its selection', async () => {
  const body = createLongBody(1000);
  const { storage } = await renderStoredDraft({ body });
  const input = getBodyInput();
  for (const word of ['Salt. ', 'Iron. ', 'Ash. ']) {
    await typeCharacters(word, input.props.value.indexOf('On day 2 '));
    await advanceTime(5400);
    expect(getBodyInput()).toBe(input);
    expect(input.props.selection).toBeUndefined();
  }
  expect(readStoredDrafts(storage)[0]?.body).toBe(
    body.replace('On day 2 ', 'Salt. Iron. Ash. On day 2 '),
  );
});

test('hydration_preserves_input: typing continues while drafts, the pack and the entitlement load', async () => {
  const storage = new MemoryStorage();
  const server = new FakeServer();
  storage.getAllKeys = addDelay(storage.getAllKeys.bind(storage), 2000);
  server.fetchPack = addDelay(server.fetchPack, 1000);
  server.submitPurchase = addDelay(server.submitPurchase, 3000);
  await renderApp({ storage, server, scenario: PREMIUM_SCENARIO });
  await pressTab('Write');
  await pressButton('Start writing');
  const input = getBodyInput();
  for (const character of 'Salt on the sill.') {
    await typeCharacters(character);
    await advanceTime(500);
  }
  expect(getBodyInput()).toBe(input);
  expect(input).toHaveDisplayValue('Salt on the sill.');
});

test('connectivity_change_preserves_input: going offline and online keeps unsaved text', async () => {
  const environment = await renderNewDraft();
  await enterText('Draft text', 'Salt on the sill.');
  await updateScenario(environment, { isOnline: false });
  await updateScenario(environment, { isOnline: true });
  expect(getBodyInput()).toHaveDisplayValue('Salt on the sill.');
});

test('dictation_preserved: the dictation placeholder is kept and is not a word', async () => {
  await renderNewDraft();
  await enterText('Draft text', 'the tide\uFFFC turned');
  expect(getBodyInput()).toHaveDisplayValue('the tide\uFFFC turned');
  expect(screen.getByText(/^3 words/)).toBeOnTheScreen();
});

describe('when storage is full', () => {
  async function renderFailedSave() {
    const { storage } = await renderNewDraft();
    storage.isFull = true;
    await enterText('Draft text', 'The latch lifted.');
    await advanceTime(5000);
    return storage;
  }

  test('reports the failure and keeps the text', async () => {
    await renderFailedSave();
    expect(screen.getByText(/^The draft could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText('3 words · Not saved')).toBeOnTheScreen();
    expect(getBodyInput()).toHaveDisplayValue('The latch lifted.');
  });

  test('saves without another keystroke once there is space', async () => {
    const storage = await renderFailedSave();
    storage.isFull = false;
    await advanceTime(5000);
    expect(readStoredDrafts(storage)).toMatchObject([{ body: 'The latch lifted.' }]);
  });
});

test('refuses a draft too long to read back, and saves once it is shortened', async () => {
  const { storage } = await renderStoredDraft();
  await enterText('Draft text', 'salt '.repeat(MAX_RECORD_LENGTH / 5));
  await advanceTime(5000);
  expect(screen.getByText(/Too long to save$/)).toBeOnTheScreen();
  expect(readStoredDrafts(storage)).toMatchObject([{ body: DRAFT_BODY }]);

  await enterText('Draft text', 'salt');
  await advanceTime(5000);
  expect(readStoredDrafts(storage)).toMatchObject([{ body: 'salt' }]);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { AUTOSAVE_INTERVAL_MS } from '@/hooks/use-autosave';
import { MAX_RECORD_LENGTH } from '@/services/storage/record-type';
import { PREMIUM_SCENARIO, type Environment } from '@test/create-environment';
import { MemoryStorage } from '@test/fakes/memory-storage';
import { PREMIUM_TEXT } from '@test/fakes/packs';
import { expireSubscription, getHeading, getPaywallHeading, publishPack } from '@test/library';
import {
  advanceTime,
  enterText,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  setAppState,
} from '@test/render-app';

const NOTE = 'The latch lifted.';

async function openBookClub() {
  await pressTab('Explore');
  await pressButton('Book Club');
}

async function openFirstSection() {
  const environment = await renderApp({ scenario: PREMIUM_SCENARIO });
  await openBookClub();
  await pressButton('Dracula');
  await pressButton('Start reading');
  return environment;
}

async function writeSavedNote() {
  const environment = await openFirstSection();
  await enterText('Your notes', NOTE);
  await advanceTime(AUTOSAVE_INTERVAL_MS);
  return environment;
}

async function restartOnNotes(environment: Environment) {
  const restartedEnvironment = await restartApp(environment);
  await openBookClub();
  await pressButton('Your notes');
  return restartedEnvironment;
}

test('a club opens the Paywall for a free user', async () => {
  await renderApp();
  await openBookClub();
  await pressButton('Dracula, locked');
  expect(getPaywallHeading()).toBeOnTheScreen();
});

test('a section shows its introduction and questions', async () => {
  await openFirstSection();
  expect(screen.getByText(`${PREMIUM_TEXT} introducing chapter 1`)).toBeOnTheScreen();
  expect(screen.getByText(`${PREMIUM_TEXT} asking about chapter 1`)).toBeOnTheScreen();
});

describe('progress', () => {
  test('continues at the next section after a restart', async () => {
    const environment = await openFirstSection();
    await pressButton('Mark as read');
    await restartApp(environment);
    await openBookClub();
    await pressButton('Dracula');
    await pressButton('Continue reading');
    expect(getHeading('Chapter 2')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await openFirstSection();
    await pressButton('Mark as read');
    await pressButton('Mark as unread');
    expect(screen.getByText('6 sections')).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    const { storage } = await openFirstSection();
    storage.isFull = true;
    await pressButton('Mark as read');
    expect(screen.getByText('Your progress could not be saved.')).toBeOnTheScreen();
  });
});

describe('a note', () => {
  test('is saved when the app goes to the background', async () => {
    const environment = await openFirstSection();
    await enterText('Your notes', NOTE);
    await setAppState('background');
    await restartOnNotes(environment);
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test('stays with its own section when the next one opens', async () => {
    await openFirstSection();
    await enterText('Your notes', NOTE);
    await pressButton('Mark as read');
    await pressButton('Next section');
    expect(screen.getByLabelText('Your notes')).toHaveDisplayValue('');
    await pressButton('Back');
    await pressButton('Chapter 1');
    expect(screen.getByLabelText('Your notes')).toHaveDisplayValue(NOTE);
  });

  test('belongs to the second of two sections tapped in quick succession', async () => {
    await writeSavedNote();
    await pressButton('Back');
    const firstSection = screen.getByRole('button', { name: 'Chapter 1' });
    await pressButton('Chapter 2');
    await fireEvent.press(firstSection);
    expect(screen.getByLabelText('Your notes')).toHaveDisplayValue(NOTE);
  });

  test('is kept through a failed write, and saved once there is space', async () => {
    const environment = await openFirstSection();
    environment.storage.isFull = true;
    await enterText('Your notes', NOTE);
    await advanceTime(AUTOSAVE_INTERVAL_MS);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Not saved/);
    environment.storage.isFull = false;
    await advanceTime(AUTOSAVE_INTERVAL_MS);
    await restartOnNotes(environment);
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test('asks before its screen closes on a failed write', async () => {
    const { storage } = await openFirstSection();
    storage.isFull = true;
    await enterText('Your notes', NOTE);
    await pressButton('Back');
    expect(getHeading('This note is not saved')).toBeOnTheScreen();
  });

  test('says when it is too long to save', async () => {
    await openFirstSection();
    await enterText('Your notes', 'a'.repeat(MAX_RECORD_LENGTH));
    await advanceTime(AUTOSAVE_INTERVAL_MS);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Too long to save/);
  });

  test.each([
    ['Delete note', 'No notes yet'],
    ['Keep last saved text', NOTE],
  ])('that was cleared follows the answer %j', async (answer, expectedText) => {
    const environment = await writeSavedNote();
    await enterText('Your notes', '');
    await advanceTime(AUTOSAVE_INTERVAL_MS);
    await pressButton('Back');
    await pressButton(answer);
    expect(getHeading('Book Club')).toBeOnTheScreen();
    await restartOnNotes(environment);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('closes only its own screen when its deletion is tapped twice', async () => {
    const { storage } = await writeSavedNote();
    jest
      .spyOn(storage, 'multiRemove')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    await enterText('Your notes', '');
    await pressButton('Back');
    await pressButton('Delete note');
    await pressButton('Delete note');
    await advanceTime(2000);
    expect(screen.getByRole('button', { name: 'Start reading' })).toBeOnTheScreen();
  });

  test('stays on screen when its section becomes locked', async () => {
    const environment = await openFirstSection();
    await enterText('Your notes', NOTE);
    await expireSubscription(environment);
    expect(screen.getByText('The questions are locked')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your notes')).toHaveDisplayValue(NOTE);
  });

  test('stays on screen, unsaved, when a new pack removes its club', async () => {
    const environment = await openFirstSection();
    await enterText('Your notes', NOTE);
    await publishPack(environment, { bookClub: [] });
    expect(screen.getByText('No longer in the library')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your notes')).toHaveDisplayValue(NOTE);
  });

  test('can be edited after the subscription ends', async () => {
    const premiumEnvironment = await writeSavedNote();
    await expireSubscription(premiumEnvironment);
    const freeEnvironment = await restartOnNotes(premiumEnvironment);
    await pressButton('Dracula, Chapter 1');
    await enterText('Your notes', 'The latch fell.');
    await pressButton('Back');
    await restartOnNotes(freeEnvironment);
    expect(screen.getByText('The latch fell.')).toBeOnTheScreen();
  });
});

test('a failed read of the notes is not shown as having none', async () => {
  const storage = new MemoryStorage();
  jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('The database is locked.'));
  await renderApp({ storage });
  await openBookClub();
  await pressButton('Your notes');
  expect(getHeading('Your notes would not open')).toBeOnTheScreen();
});

test('a corrupt note is reported in the list of notes', async () => {
  await renderApp({ storage: new MemoryStorage(new Map([['user:club-note:corrupt', '{']])) });
  await openBookClub();
  await pressButton('Your notes');
  expect(screen.getByText('1 note would not open')).toBeOnTheScreen();
});

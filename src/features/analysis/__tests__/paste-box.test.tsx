import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { openAnalyse } from '@test/analysis';
import { doubleTapButton } from '@test/double-tap';
import { STORY, takeWords } from '@test/fixtures/story';
import {
  advanceTime,
  enterText,
  pressButton,
  renderApp,
  restartApp,
  setAppState,
  updateScenario,
} from '@test/render-app';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const TYPED_TEXT = 'The latch lifted.';

const getPassage = () => screen.getByLabelText('Passage').props.value;

async function renderPasteBox(text = TYPED_TEXT) {
  const environment = await renderApp();
  await openAnalyse();
  await enterText('Passage', text);
  return environment;
}

async function pasteText(text: string) {
  jest.mocked(getStringAsync).mockResolvedValueOnce(text);
  await pressButton('Paste');
}

async function carryStoryFromEditor() {
  await pressButton('Back');
  await pressButton('Start writing');
  await enterText('Draft text', STORY);
  await pressButton('Analyse');
}

test('keeps text typed just before the app is backgrounded and killed', async () => {
  const environment = await renderPasteBox();
  await setAppState('background');

  await restartApp(environment);
  await openAnalyse();

  expect(getPassage()).toBe(TYPED_TEXT);
});

test('keeps text while the connection goes and returns', async () => {
  const environment = await renderPasteBox();

  await updateScenario(environment, { isOnline: false });
  await updateScenario(environment, { isOnline: true });

  expect(getPassage()).toBe(TYPED_TEXT);
});

test('keeps and counts dictated text', async () => {
  await renderPasteBox('the tide\uFFFC turned');

  expect(getPassage()).toBe('the tide\uFFFC turned');
  expect(screen.getByText('3 words')).toBeVisible();
});

test('accepts no typing until slow storage has returned the saved text', async () => {
  const { storage } = await renderPasteBox();
  await setAppState('background');
  await screen.unmount();
  jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
    if (key.includes('paste-box')) await new Promise((resolve) => setTimeout(resolve, 3000));
    return storage.entries.get(key) ?? null;
  });

  await renderApp({ storage });
  await openAnalyse();
  expect(screen.queryByLabelText('Passage')).toBeNull();

  await advanceTime(3000);
  expect(getPassage()).toBe(TYPED_TEXT);
});

test('a keystroke causes no storage write', async () => {
  const { storage } = await renderPasteBox();
  const setItem = jest.spyOn(storage, 'setItem');

  await enterText('Passage', `${TYPED_TEXT} S`);

  expect(setItem).not.toHaveBeenCalled();
});

describe('when storage is full', () => {
  async function renderFailedSave() {
    const environment = await renderPasteBox();
    environment.storage.isFull = true;
    await advanceTime(5000);
    return environment;
  }

  test('reports the failed save', async () => {
    await renderFailedSave();
    expect(screen.getByText(/The passage could not be saved/)).toBeOnTheScreen();
  });

  test('keeps the text after leaving, and saves it on a later visit', async () => {
    const { storage } = await renderFailedSave();
    await pressButton('Back');
    storage.isFull = false;
    await pressButton('Analyse');
    await advanceTime(5000);
    expect(storage.entries.get('user:paste-box:current')).toContain(TYPED_TEXT);
  });
});

test('text carried from the editor leaves the saved text alone', async () => {
  const environment = await renderPasteBox();
  await carryStoryFromEditor();
  expect(getPassage()).toBe(STORY);
  await pressButton('Submit');

  await restartApp(environment);
  await openAnalyse();

  expect(getPassage()).toBe(TYPED_TEXT);
});

test('asks before discarding changes to text carried from the editor', async () => {
  await renderPasteBox();
  await carryStoryFromEditor();
  await enterText('Passage', `${STORY} Nobody came.`);

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByLabelText('Draft text')).toBeVisible();
});

test('Undo restores the text that Paste replaced', async () => {
  await renderPasteBox();
  await pasteText(STORY);
  expect(screen.getByText('300 words')).toBeVisible();

  await pressButton('Undo');

  expect(getPassage()).toBe(TYPED_TEXT);
});

test.each([
  { name: 'an empty clipboard', text: '', message: /Nothing to paste/ },
  { name: 'a whole novel', text: STORY.repeat(3000), message: /far too long to paste/ },
])('refuses $name and keeps the text', async ({ text, message }) => {
  await renderPasteBox();

  await pasteText(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getPassage()).toBe(TYPED_TEXT);
});

test('accepts exactly 50 to 1,500 words, not counting a scene break', async () => {
  await renderPasteBox();
  const disabledStates = [];

  for (const wordCount of [49, 50, 1500, 1501]) {
    await enterText('Passage', `${takeWords(wordCount)}\n\n* * *`);
    disabledStates.push(screen.queryByRole('button', { name: 'Submit', disabled: true }) !== null);
  }

  expect(disabledStates).toEqual([true, false, false, true]);
});

test('opens an overlong passage as a draft', async () => {
  await renderPasteBox(takeWords(1600));

  await pressButton('Open as a draft');

  expect(screen.getByLabelText('Draft text')).toHaveDisplayValue(takeWords(1600));
});

test('a double tap on "Open as a draft" creates one draft', async () => {
  const { storage } = await renderPasteBox(takeWords(1600));
  await doubleTapButton('Open as a draft', storage);
  expect(storage.listKeys('user:draft:')).toHaveLength(1);
});

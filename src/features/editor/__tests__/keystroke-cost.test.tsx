import { fireEvent, screen } from '@testing-library/react-native';

import { Screen } from '@/components/screen/screen';
import { Text } from '@/components/ui/text';
import { countWords } from '@/utils/count-words';
import { formatCount } from '@/utils/format-count';
import { createLongBody } from '@test/drafts';
import {
  getBodyInput,
  readStoredDrafts,
  renderNewDraft,
  renderStoredDraft,
  typeCharacters,
} from '@test/editor';
import { advanceTime, enterText } from '@test/render-app';

function mockExport(modulePath: string, name: string) {
  const actualModule = jest.requireActual(modulePath);
  return { ...actualModule, [name]: jest.fn(actualModule[name]) };
}

jest.mock('@/utils/count-words', () => mockExport('@/utils/count-words', 'countWords'));
jest.mock('@/components/screen/screen', () => mockExport('@/components/screen/screen', 'Screen'));
jest.mock('@/components/ui/text', () => mockExport('@/components/ui/text', 'Text'));

/** Every screen, list row and tab renders Text, so its calls show which of them rendered. */
const listRenderedTexts = () =>
  jest.mocked(Text).mock.calls.map(([{ children }]) => [children].flat().join(''));

describe.each([50, 20_000])('in a draft of %i words, a keystroke', (wordCount) => {
  const body = createLongBody(wordCount);
  const typeWords = () => typeCharacters('very slowly ', body.indexOf(' ', body.length / 2) + 1);

  async function renderFocusedDraft() {
    const environment = await renderStoredDraft({ body });
    await fireEvent(getBodyInput(), 'focus');
    await advanceTime(1000);
    jest.clearAllMocks();
    return environment;
  }

  test('writes nothing to storage', async () => {
    const { storage } = await renderFocusedDraft();
    const writeSpies = [jest.spyOn(storage, 'setItem'), jest.spyOn(storage, 'multiRemove')];
    await typeWords();
    await advanceTime(1000);
    writeSpies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
  });

  test('counts only the words beside the caret', async () => {
    await renderFocusedDraft();
    await typeWords();
    const countedLengths = jest.mocked(countWords).mock.calls.map(([text]) => text.length);
    expect(countedLengths).not.toHaveLength(0);
    expect(Math.max(...countedLengths)).toBeLessThan(30);
    expect(screen.getByText(`${formatCount(wordCount + 2, 'word')} · Editing`)).toBeOnTheScreen();
  });

  test('renders no screen, and no text outside the footer of the editor', async () => {
    await renderFocusedDraft();
    await typeWords();
    expect(Screen).not.toHaveBeenCalled();
    expect(listRenderedTexts().filter((text) => !text.includes(' words · Editing'))).toEqual([
      'Analyse',
    ]);
  });
});

test('long_draft_input_latency: 200 characters typed after a 10,000-word paste are saved in order, once', async () => {
  const body = createLongBody(10_000);
  const typedText = ' The lamp went out. '.repeat(10);
  const { storage } = await renderNewDraft();
  const setItem = jest.spyOn(storage, 'setItem');
  await enterText('Draft text', body);
  await typeCharacters(typedText);
  await advanceTime(5000);
  expect(readStoredDrafts(storage)[0]?.body).toBe(body + typedText);
  expect(setItem.mock.calls.filter(([key]) => key.startsWith('user:draft:'))).toHaveLength(1);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { loadBundledPack } from '@/services/content/bundled-pack';
import { getBodyInput, readStoredDrafts } from '@test/editor';
import { FakeServer } from '@test/fakes/server';
import { enterText, pressButton, pressControl, pressTab, renderApp } from '@test/render-app';

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

async function renderPromptCompass() {
  const environment = await renderApp();
  await pressButton(/^Today’s prompt/);
  return environment;
}

async function writeAndLeave() {
  await pressButton('Begin');
  await enterText('Draft text', 'The latch lifted.');
  await pressButton('Back');
}

test('stores the prompt and the three choices with the draft', async () => {
  const { storage } = await renderPromptCompass();
  await pressButton('More constraint choices');
  for (const label of ['Dread', 'Guilt', 'Letter', 'One room']) await pressControl('radio', label);
  await writeAndLeave();
  expect(readStoredDrafts(storage)).toMatchObject([
    {
      promptId: '2027-01-19',
      source: { kind: 'prompt' },
      mood: 'Guilt',
      form: 'Letter',
      constraint: 'One room',
    },
  ]);
});

test('clears a choice that is pressed again', async () => {
  await renderPromptCompass();
  await pressControl('radio', 'Dread');
  await pressControl('radio', 'Dread');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('keeps a choice visible when its picker collapses', async () => {
  await renderPromptCompass();
  await pressButton('More mood choices');
  await pressControl('radio', 'Awe');
  await pressButton('Fewer mood choices');
  expect(screen.getByRole('radio', { name: 'Awe' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Tenderness' })).toBeNull();
});

test('stores a folklore entry as the source, without a prompt id', async () => {
  const entry = loadBundledPack().folklore.find(({ premium }) => !premium)!;
  const server = new FakeServer();
  server.publishPack({ folklore: [entry] });
  const { storage } = await renderApp({ server });
  await pressTab('Archive');
  await pressTab('Folklore');
  await pressButton(entry.name);
  await pressButton('Write from this');
  await writeAndLeave();
  const [draft] = readStoredDrafts(storage);
  expect(draft?.source).toMatchObject({ kind: 'folklore', id: entry.id });
  expect(draft?.promptId).toBeUndefined();
});

test('begins with no prompt and no choices', async () => {
  const { storage } = await renderApp();
  await pressTab('Write');
  await pressButton('Compass');
  await writeAndLeave();
  expect(Object.keys(readStoredDrafts(storage)[0]!).sort()).toEqual([
    'body',
    'createdAt',
    'id',
    'title',
    'updatedAt',
    'wordCount',
  ]);
});

describe('when the body takes focus, the prompt', () => {
  const getHeader = () => screen.getByRole('button', { name: /^From a prompt/ });

  beforeEach(async () => {
    await renderPromptCompass();
    await pressButton('Begin');
  });

  test('stays expanded above an empty draft', async () => {
    await fireEvent(getBodyInput(), 'focus');
    expect(getHeader()).toBeExpanded();
  });

  test('caret_visible_above_keyboard: collapses above text', async () => {
    await enterText('Draft text', 'The latch lifted.');
    await fireEvent(getBodyInput(), 'focus');
    expect(getHeader()).toBeCollapsed();
  });
});

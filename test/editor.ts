import { fireEvent, screen } from '@testing-library/react-native';

import type { Draft } from '@/services/storage/records/draft';

import { createDraft, createDraftEntries } from './drafts';
import { MemoryStorage } from './fakes/memory-storage';
import { pressButton, pressTab, renderApp } from './render-app';

export function createDraftStorage(drafts: Draft[]) {
  return new MemoryStorage(new Map(Object.entries(createDraftEntries(drafts))));
}

export function readStoredDrafts(storage: MemoryStorage): Draft[] {
  return storage.listKeys('user:draft:').map((key) => JSON.parse(storage.entries.get(key)!).data);
}

export const getBodyInput = () => screen.getByLabelText('Draft text');

export async function openDraft(title = 'Low Water') {
  await pressTab('Write');
  await pressButton(new RegExp(`^${title}\\.`));
}

/** Launches the app with one stored draft, and opens it. */
export async function renderStoredDraft(overrides?: Partial<Draft>) {
  const draft = createDraft(overrides);
  const environment = await renderApp({ storage: createDraftStorage([draft]) });
  await openDraft(draft.title);
  return environment;
}

export async function renderNewDraft() {
  const environment = await renderApp();
  await pressTab('Write');
  await pressButton('Start writing');
  return environment;
}

/** Inserts `text` one character at a time, with no time passing. */
export async function typeCharacters(text: string, offset = getBodyInput().props.value.length) {
  const input = getBodyInput();
  for (const [index, character] of [...text].entries()) {
    const body = input.props.value;
    await fireEvent.changeText(
      input,
      body.slice(0, offset + index) + character + body.slice(offset + index),
    );
  }
}

export async function selectBodyRange(start: number, end: number) {
  await fireEvent(getBodyInput(), 'selectionChange', {
    nativeEvent: { selection: { start, end } },
  });
}

export async function pressMenuItem(label: string) {
  await pressButton('More');
  await pressButton(label);
}

import { screen } from '@testing-library/react-native';

import { createLongBody, DRAFT_BODY } from '@test/drafts';
import {
  getBodyInput,
  pressMenuItem,
  readStoredDrafts,
  renderNewDraft,
  renderStoredDraft,
  selectBodyRange,
} from '@test/editor';
import { advanceTime, enterText, pressButton } from '@test/render-app';

/** The fake analyser flags the first words of the third sentence. */
const QUOTE = 'The priest rang';

test('Analyse saves the draft and submits its whole text', async () => {
  const { server, storage } = await renderNewDraft();
  await enterText('Draft text', DRAFT_BODY);
  await pressButton('Analyse');
  expect(readStoredDrafts(storage)).toMatchObject([{ body: DRAFT_BODY }]);
  await pressButton('Submit');
  expect(server.analyzePassage.mock.lastCall?.[0]).toBe(DRAFT_BODY);
});

describe('a draft over 1,500 words', () => {
  const body = createLongBody(2000);

  test('offers runs of paragraphs', async () => {
    const { server } = await renderStoredDraft({ body });
    await pressButton('Analyse');
    await pressButton(/^Paragraphs 31 to 40\. 500 words/);
    await pressButton('Submit');
    expect(server.analyzePassage.mock.lastCall?.[0]).toBe(body.slice(body.indexOf('On day 31')));
  });

  test('offers the selection', async () => {
    const { server } = await renderStoredDraft({ body });
    const [start, end] = [body.indexOf('On day 5'), body.indexOf('\n\nOn day 8')];
    await selectBodyRange(start, end);
    await pressButton('Analyse');
    await pressButton(/^Your selection\. 150 words/);
    await pressButton('Submit');
    expect(server.analyzePassage.mock.lastCall?.[0]).toBe(body.slice(start, end));
  });

  test('explains a selection that is too short', async () => {
    await renderStoredDraft({ body });
    await selectBodyRange(0, 'On day'.length);
    await pressButton('Analyse');
    expect(screen.getByText(/Your selection has 2 words/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Your selection/ })).toBeNull();
  });
});

describe('an analysed draft', () => {
  async function renderAnalyzedDraft() {
    const environment = await renderStoredDraft();
    await pressButton('Analyse');
    await pressButton('Submit');
    await pressButton('Back');
    return environment;
  }

  async function editAndFixFinding(body: string) {
    await renderAnalyzedDraft();
    await enterText('Draft text', body);
    await pressButton('Findings');
    await pressButton(new RegExp(`^Fix in draft.*${QUOTE}`));
  }

  test('stale_offsets_after_edit: selects the same phrase after an insertion at the start', async () => {
    const body = `Prologue.\n\n${DRAFT_BODY}`;
    await editAndFixFinding(body);
    const start = body.indexOf(QUOTE);
    expect(getBodyInput().props.selection).toEqual({ start, end: start + QUOTE.length });
  });

  test('stale_offsets_after_edit: says that a rewritten phrase has gone, and selects nothing', async () => {
    await editAndFixFinding(`${DRAFT_BODY.replace(QUOTE, 'Someone tolled')} ${QUOTE} the bishop.`);
    expect(screen.getByText('That phrase has gone from the draft.')).toBeOnTheScreen();
    expect(getBodyInput().props.selection).toBeUndefined();
  });

  test('leaves its analysis unlinked when it is deleted', async () => {
    const { storage } = await renderAnalyzedDraft();
    await pressMenuItem('Delete');
    await pressButton('Delete draft');
    const [key] = storage.listKeys('user:analysis:');
    const analysis = JSON.parse(storage.entries.get(key!)!).data;
    expect(analysis.passage).toBe(DRAFT_BODY);
    expect(analysis.draftId).toBeUndefined();
  });
});

test('"Fix in draft" returns to a new draft that storage could not hold', async () => {
  const { storage } = await renderNewDraft();
  storage.isFull = true;
  await enterText('Title', 'Dry Stones');
  await enterText('Draft text', DRAFT_BODY);
  await pressButton('Analyse');
  await pressButton('Submit');
  storage.isFull = false;
  await pressButton(`Fix in draft: ${QUOTE}`);
  await advanceTime(5000);
  expect(readStoredDrafts(storage)).toMatchObject([{ title: 'Dry Stones', body: DRAFT_BODY }]);
});

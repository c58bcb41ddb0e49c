import { screen } from '@testing-library/react-native';

import { analyzeStory, listHighlights, openAnalysisHistory } from '@test/analysis';
import { doubleTapButton } from '@test/double-tap';
import { STORY } from '@test/fixtures/story';
import { enterText, pressButton, renderApp, restartApp } from '@test/render-app';

async function reviseAndAnalyze() {
  await pressButton('Fix in draft: By Friday the');
  await enterText('Draft text', STORY.replace('By Friday', 'On Sunday'));
  await pressButton('Analyse');
  await pressButton('Submit');
}

test('a pasted passage becomes one draft, however often it is opened', async () => {
  const { storage } = await renderApp();
  await analyzeStory();

  await pressButton('Save as a draft');
  await pressButton('Fix in draft: By Friday the');

  expect(screen.getByLabelText('Draft text')).toHaveDisplayValue(/^By Friday .* correctly\.$/);
  expect(storage.listKeys('user:draft:')).toHaveLength(1);
});

test('analysing a draft again counts the findings that are gone, remain and are new', async () => {
  await renderApp();
  await analyzeStory();

  await reviseAndAnalyze();

  for (const total of ['1 gone', '1 remain', '1 new']) {
    expect(screen.getByLabelText(total)).toBeVisible();
  }
});

test('a dismissal applies to later analyses of the draft until it is undone', async () => {
  await renderApp();
  await analyzeStory();
  await pressButton('I meant this: Behind the chapel,');

  await reviseAndAnalyze();
  expect(listHighlights()).toEqual(['On Sunday the']);

  await pressButton('Undo: Behind the chapel,');
  expect(listHighlights()).toEqual(['On Sunday the', 'Behind the chapel,']);
});

test('a dismissal does not apply to an unrelated analysis', async () => {
  await renderApp();
  await analyzeStory();
  await pressButton('I meant this: Behind the chapel,');
  await pressButton('Back');

  await pressButton('Submit');

  expect(listHighlights()).toContain('Behind the chapel,');
});

test('a double tap on "I meant this" is undone by one Undo', async () => {
  const { storage } = await renderApp();
  await analyzeStory();
  await doubleTapButton('I meant this: Behind the chapel,', storage);
  await pressButton('Undo: Behind the chapel,');
  expect(listHighlights()).toContain('Behind the chapel,');
});

describe('after a restart, a dismissed finding', () => {
  beforeEach(async () => {
    const environment = await renderApp();
    await analyzeStory();
    await pressButton('I meant this: Behind the chapel,');
    await restartApp(environment);
    await openAnalysisHistory();
  });

  test('is not counted in the list of analyses', () => {
    expect(screen.getByText('1 finding, 3 more locked')).toBeOnTheScreen();
  });

  test('is not highlighted', async () => {
    await pressButton(/^Passage without a draft/);
    expect(listHighlights()).toEqual(['By Friday the']);
  });
});

test('a revision is compared with the earlier analysis after the clock is set back', async () => {
  await renderApp();
  await analyzeStory();
  jest.setSystemTime(new Date(2026, 5, 1));
  await reviseAndAnalyze();
  expect(screen.getByLabelText('1 gone')).toBeVisible();
});

test('a finding whose phrase was rewritten in the draft is marked as revised', async () => {
  await renderApp();
  await analyzeStory();
  await pressButton('Fix in draft: By Friday the');
  await enterText('Draft text', STORY.replace('By Friday', 'On Sunday'));
  await pressButton('Findings');
  expect(screen.getAllByText(/^Revised · /)).toHaveLength(1);
});

test('the paste box is emptied once its passage has become a draft', async () => {
  await renderApp();
  await analyzeStory();
  await pressButton('Save as a draft');
  await pressButton('Back');
  expect(screen.getByLabelText('Passage')).toHaveDisplayValue('');
});

import { screen } from '@testing-library/react-native';

import type { Finding } from '@/services/api/types';
import { loadBundledPack } from '@/services/content/bundled-pack';
import { createFakeAnalysis } from '@dev/fakes/analysis';
import { analyzeStory, listHighlights, openAnalysisHistory } from '@test/analysis';
import { PREMIUM_SCENARIO } from '@test/create-environment';
import { createFinding } from '@test/fixtures/analysis';
import { STORY } from '@test/fixtures/story';
import {
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  restartApp,
  updateScenario,
} from '@test/render-app';

async function renderFreeResult(findings: Finding[]) {
  const { server } = await renderApp();
  server.analyzePassage.mockResolvedValue({ ...createFakeAnalysis(STORY, 'free', 2), findings });
  await analyzeStory();
}

async function subscribeFromResult() {
  const environment = await renderApp();
  await analyzeStory();
  await pressButton('Read the other 3 findings');
  await pressButton('Subscribe yearly');
  return environment;
}

test('highlights only the selected dimension', async () => {
  await renderApp({ scenario: PREMIUM_SCENARIO });
  await analyzeStory();

  await pressTab('Tension 1');

  expect(listHighlights()).toEqual(['Mrs Keane still']);
});

test('pressing a highlight selects its finding', async () => {
  await renderApp();
  await analyzeStory();

  await pressControl('link', 'Behind the chapel,');

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
    /^“Behind the chapel,”/,
  );
});

test('says that a dimension has no findings, and still charts it', async () => {
  await renderFreeResult([]);

  expect(screen.getByText(/^No fault of atmosphere was found/)).toBeVisible();
  expect(screen.getByText('Words for each sense')).toBeVisible();
});

test('says that a locked dimension has no findings', async () => {
  const { server } = await renderApp();
  const lockedFindingCounts = { voice: 1, tension: 0, rhythm: 1 };
  server.analyzePassage.mockResolvedValue({
    ...createFakeAnalysis(STORY, 'free', 2),
    lockedFindingCounts,
  });
  await analyzeStory();
  expect(screen.getByText(/^No fault of/)).toHaveTextContent(
    'No fault of tension was found. Its chart is locked.',
  );
});

test('gives each chart a text alternative', async () => {
  await renderApp({ scenario: PREMIUM_SCENARIO });

  await analyzeStory();

  for (const name of [
    /^Narration: 300 words/,
    /1 word of sound, or 3 in a thousand\. Most classic passages have 2 to 20/,
    /^From start to end/,
    /^Words in each sentence, in order: 17, 7, /,
  ]) {
    expect(screen.getByRole('img', { name })).toBeVisible();
  }
});

test('a finding opens the essay that teaches it', async () => {
  const essay = loadBundledPack().essays.find(({ id }) => id === 'fog')!;
  await renderFreeResult([createFinding(STORY, 'shadows danced', { essayId: 'fog' })]);

  await pressButton('Essay: Fog');

  expect(screen.getByRole('heading', { name: essay.title })).toBeOnTheScreen();
});

test('a finding whose essay is locked opens a free line instead', async () => {
  await renderFreeResult([createFinding(STORY, 'eerie silence', { essayId: 'silence' })]);

  await pressButton(/^Study a line: /);

  expect(screen.getByRole('button', { name: 'Share card' })).toBeVisible();
});

test('after a purchase, running again replaces the free result with the full one', async () => {
  const { storage } = await subscribeFromResult();

  await pressButton('Run again in full');

  expect(screen.getByText('Sample voice finding')).toBeVisible();
  expect(storage.listKeys('user:analysis:')).toHaveLength(1);
});

test('a failed second run keeps the free result', async () => {
  await updateScenario(await subscribeFromResult(), { isOnline: false });

  await pressButton('Run again in full');

  expect(screen.getByText(/^Needs a connection/)).toBeOnTheScreen();
  expect(listHighlights()).toHaveLength(2);
});

test('a full result stays readable after the subscription ends', async () => {
  const environment = await renderApp({ scenario: PREMIUM_SCENARIO });
  await analyzeStory();
  await updateScenario(environment, {
    subscription: { id: 'test', plan: 'monthly', state: 'expired' },
  });

  await restartApp(environment);
  await openAnalysisHistory();
  await pressButton(/, 5 findings, /);

  expect(screen.getByText('Sample rhythm finding')).toBeVisible();
});

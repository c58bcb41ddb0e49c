import { screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/api-client';
import { createFakeAnalysis } from '@dev/fakes/analysis';
import {
  analyzeStory,
  exhaustQuota,
  listHighlights,
  openAnalyse,
  openAnalysisHistory,
} from '@test/analysis';
import { doubleTapButton } from '@test/double-tap';
import { createFinding } from '@test/fixtures/analysis';
import { STORY } from '@test/fixtures/story';
import {
  advanceTime,
  enterText,
  pressButton,
  renderApp,
  restartApp,
  setAppState,
} from '@test/render-app';

const RESPONSE_DELAY_MS = 10_000;

async function leaveDuringRequest() {
  const environment = await renderApp();
  environment.server.analyzePassage.mockImplementation(async (passage) => {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    return createFakeAnalysis(passage, 'free', 2);
  });
  await analyzeStory();
  await pressButton('Back');
  return environment;
}

describe('a failure', () => {
  test.each([
    ['not_english', 'This does not read as English'],
    ['not_prose', 'This does not read as prose'],
    ['passage_too_short', 'Too short to judge'],
    ['passage_too_long', 'Too long for one reading'],
    ['payload_too_large', 'Too large to send'],
    ['rate_limited', 'Too many at once'],
    ['network_error', 'Needs a connection'],
    ['service_unavailable', 'Analysis failed'],
  ] as const)('with code %s reads "%s" and uses no quota', async (code, title) => {
    const { server } = await renderApp();
    server.analyzePassage.mockRejectedValue(new ApiError(code));

    await analyzeStory();

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.getByText('3 of 3 free analyses left today')).toBeVisible();
  });

  test('is withdrawn once the passage is edited', async () => {
    await renderApp({ scenario: { analysisMode: 'refuse' } });
    await analyzeStory();

    await enterText('Passage', `${STORY} Nobody came.`);

    expect(screen.queryByText('This does not read as English')).toBeNull();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
  });
});

describe('leaving during a request', () => {
  test('stores the result under Write', async () => {
    await leaveDuringRequest();

    await advanceTime(RESPONSE_DELAY_MS);
    await openAnalysisHistory();
    await pressButton(/, 2 findings, /);

    expect(listHighlights()).toHaveLength(2);
  });

  test('announces the result when it arrives', async () => {
    await leaveDuringRequest();

    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByText('Your analysis is ready under Write.')).toBeOnTheScreen();
  });

  test('then submitting the same passage waits for that request', async () => {
    const { server } = await leaveDuringRequest();

    await analyzeStory();
    await advanceTime(RESPONSE_DELAY_MS);

    expect(listHighlights()).toHaveLength(2);
    expect(server.analyzePassage).toHaveBeenCalledTimes(1);
  });

  test('then deleting the analysis discards its result', async () => {
    const { storage } = await leaveDuringRequest();
    await openAnalysisHistory();
    await pressButton(/^Delete analysis/);
    await pressButton('Delete');

    await advanceTime(RESPONSE_DELAY_MS);

    expect(storage.listKeys('user:analysis')).toEqual([]);
  });

  test('then restarting fails the analysis, which can be retried', async () => {
    await restartApp(await leaveDuringRequest());
    await openAnalysisHistory();
    await pressButton(/, Failed, /);

    await pressButton('Retry');
    await advanceTime(RESPONSE_DELAY_MS);

    expect(listHighlights()).toHaveLength(2);
  });
});

describe('the daily count', () => {
  test('survives a restart', async () => {
    const environment = await renderApp();
    await analyzeStory();

    await restartApp(environment);
    await openAnalyse();

    expect(screen.getByText('2 of 3 free analyses left today')).toBeVisible();
  });

  test('starts again when midnight passes with the app open', async () => {
    await renderApp();
    await exhaustQuota();

    jest.setSystemTime(new Date(2027, 0, 20));
    await advanceTime(15_000);

    expect(screen.getByText('3 of 3 free analyses left today')).toBeVisible();
  });

  test('gives way to a server that has counted more', async () => {
    const { server } = await renderApp();
    server.analyzePassage.mockRejectedValue(new ApiError('quota_exceeded'));

    await analyzeStory();
    expect(screen.getByRole('heading', { name: 'Irongall Premium' })).toBeVisible();

    await pressButton('Close');
    expect(screen.getByText('0 of 3 free analyses left today')).toBeVisible();
  });
});

test('drops findings whose offsets do not hold their quote', async () => {
  const { server } = await renderApp();
  const validFinding = createFinding(STORY, 'eerie silence');
  const lastWord = createFinding(STORY, 'correctly.');
  const findings = [
    validFinding,
    { ...validFinding, start: 0, end: validFinding.quote.length },
    { ...lastWord, end: STORY.length + 5 },
    { ...lastWord, start: -lastWord.quote.length },
    createFinding(STORY, ''),
  ];
  server.analyzePassage.mockResolvedValue({ ...createFakeAnalysis(STORY, 'free', 2), findings });

  await analyzeStory();

  expect(screen.getByRole('tab', { name: 'Atmosphere 1' })).toBeVisible();
  expect(listHighlights()).toEqual(['eerie silence']);
});

describe('a result that storage cannot hold', () => {
  async function renderUnsavedResult() {
    const { storage } = await renderApp();
    storage.isFull = true;
    await analyzeStory();
    return storage;
  }

  test('is shown under a warning', async () => {
    await renderUnsavedResult();
    expect(listHighlights()).toHaveLength(2);
    expect(screen.getByText('This analysis is not saved')).toBeVisible();
  });

  test('is saved on request once there is space', async () => {
    const storage = await renderUnsavedResult();
    storage.isFull = false;
    await pressButton('Save again');
    expect(storage.listKeys('user:analysis:')).toHaveLength(1);
    expect(screen.queryByText('This analysis is not saved')).toBeNull();
  });
});

test('fails at 60 s even if the client ignores the abort, as while it registers', async () => {
  const { server } = await renderApp();
  server.analyzePassage.mockReturnValue(new Promise(() => {}));
  await analyzeStory();
  await advanceTime(60_000);
  expect(screen.getByText(/^No answer came in time/)).toBeVisible();
});

test('a double tap on Submit after a failure sends one request', async () => {
  const environment = await renderApp();
  const { server } = environment;
  server.analyzePassage.mockRejectedValueOnce(new ApiError('not_prose'));
  await analyzeStory();
  server.analyzePassage.mockClear();
  await enterText('Passage', `${STORY} Nobody came.`);
  await setAppState('background');
  const restarted = await restartApp(environment);
  await openAnalyse();
  await doubleTapButton('Submit', restarted.storage);
  expect(server.analyzePassage).toHaveBeenCalledTimes(1);
});

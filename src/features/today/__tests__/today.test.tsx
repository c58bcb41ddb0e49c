import { screen } from '@testing-library/react-native';

import { loadBundledPack } from '@/services/content/bundled-pack';
import { createDraft, DRAFT_BODY } from '@test/drafts';
import { createDraftStorage, getBodyInput } from '@test/editor';
import { FakeServer } from '@test/fakes/server';
import { advanceTime, pressButton, pressControl, renderApp, setAppState } from '@test/render-app';

const { prompts, events } = loadBundledPack();

function expectContentOf(monthDay: string) {
  const prompt = prompts.find(({ date }) => date.endsWith(monthDay))!;
  for (const { text } of [prompt, ...events.filter((event) => event.monthDay === monthDay)]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
}

test('shows the date, prompt and events of the local day', async () => {
  await renderApp();
  expect(screen.getByText('Tuesday 19 January')).toBeOnTheScreen();
  expectContentOf('01-19');
});

test.each([
  ['day', '2027-01-19', '01-20', 'Wednesday 20 January'],
  ['month', '2027-01-31', '02-01', 'Monday 1 February'],
  ['year', '2027-12-31', '01-01', 'Saturday 1 January'],
])('follows midnight into the next %s', async (_unit, date, expectedMonthDay, expectedLabel) => {
  jest.setSystemTime(new Date(`${date}T23:59:50`));
  await renderApp();
  expectContentOf(date.slice(5));
  await advanceTime(20_000);
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  expectContentOf(expectedMonthDay);
});

test('follows a clock that changed while the app was in the background', async () => {
  await renderApp();
  await setAppState('background');
  jest.setSystemTime(new Date(2028, 1, 29, 9));
  await setAppState('active');
  expectContentOf('02-29');
});

test('dates the latest draft "Yesterday" after midnight', async () => {
  jest.setSystemTime(new Date('2027-01-19T23:59:50'));
  await renderApp({ storage: createDraftStorage([createDraft()]) });
  await advanceTime(20_000);
  expect(screen.getByText(/words · Yesterday$/)).toBeOnTheScreen();
});

test('continues the most recent draft', async () => {
  const olderDraft = createDraft({
    id: 'older',
    title: 'Older',
    body: 'Ash.',
    updatedAt: '2026-01-01T00:00:00.000Z',
  });
  await renderApp({ storage: createDraftStorage([olderDraft, createDraft()]) });
  await pressButton(/words? · /);
  expect(getBodyInput().props.value).toBe(DRAFT_BODY);
});

test('opens the Compass when the pack has no prompt for the day', async () => {
  const server = new FakeServer();
  server.publishPack({ prompts: [] });
  await renderApp({ server });
  await pressButton(/There is no prompt for today/);
  expect(screen.getByRole('heading', { name: 'Compass' })).toBeOnTheScreen();
});

test('shares the prompt as a card', async () => {
  await renderApp();
  await pressButton('Share prompt');
  expect(screen.getByRole('heading', { name: 'Share card' })).toBeOnTheScreen();
  const { text } = prompts.find(({ date }) => date === '2027-01-19')!;
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('opens Analyse', async () => {
  await renderApp();
  await pressButton('Analyse a passage');
  expect(screen.getByLabelText('Passage')).toBeOnTheScreen();
});

test('opens the latest headline', async () => {
  const server = new FakeServer();
  const url = 'https://example.com/essay';
  server.news = [
    { id: '1', source: 'Review', headline: 'On Fog', url, publishedAt: '2027-01-19T08:00:00Z' },
  ];
  const { openUrl } = await renderApp({ server });
  await pressControl('link', /^On Fog/);
  expect(openUrl).toHaveBeenCalledWith(url);
});

test('needs a connection only for the news', async () => {
  await renderApp({ scenario: { isOnline: false } });
  expectContentOf('01-19');
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});

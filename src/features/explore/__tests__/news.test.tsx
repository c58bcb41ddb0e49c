import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { FakeServer } from '@test/fakes/server';
import { getHeading } from '@test/library';
import {
  advanceTime,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  updateScenario,
} from '@test/render-app';

const ARTICLE = {
  id: 'marginalia',
  source: 'Literary Hub',
  headline: 'On marginalia',
  url: 'https://example.invalid/marginalia',
  publishedAt: '2027-01-18T09:00:00Z',
};

function createServer(news = [ARTICLE]) {
  return Object.assign(new FakeServer(), { news });
}

async function openNews(server = createServer()) {
  const environment = await renderApp({ server });
  await pressTab('Explore');
  await pressButton('News');
  return environment;
}

async function pullToRefresh() {
  const list = screen.container.queryAll(({ props }) => Boolean(props.refreshControl)).at(-1)!;
  await act(() => list.props.refreshControl.props.onRefresh());
  await advanceTime();
}

test('opens an article in the in-app browser', async () => {
  const { openUrl } = await openNews();
  await pressControl('link', /^On marginalia\. Literary Hub/);
  expect(openUrl).toHaveBeenCalledWith(ARTICLE.url);
});

test('shows new articles after a pull to refresh', async () => {
  const { server } = await openNews();
  server.news = [{ ...ARTICLE, id: 'errata', headline: 'On errata' }, ARTICLE];
  await pullToRefresh();
  expect(screen.getByText('On errata')).toBeOnTheScreen();
});

test('keeps the articles when a refresh fails', async () => {
  const { server } = await openNews();
  server.fetchDaily.mockRejectedValue(new Error('The server is unavailable.'));
  await pressButton('Refresh');
  expect(screen.getByText('The news could not be refreshed.')).toBeOnTheScreen();
  expect(screen.getByText(ARTICLE.headline)).toBeOnTheScreen();
});

test('needs a connection only while offline', async () => {
  const environment = await openNews();
  await updateScenario(environment, { isOnline: false });
  expect(getHeading('Needs a connection')).toBeOnTheScreen();
  await updateScenario(environment, { isOnline: true });
  expect(screen.getByText(ARTICLE.headline)).toBeOnTheScreen();
});

test('recovers from a failed first load', async () => {
  const server = createServer();
  server.fetchDaily.mockRejectedValue(new Error('The server is unavailable.'));
  await openNews(server);
  expect(getHeading('The news would not load')).toBeOnTheScreen();
  server.fetchDaily.mockResolvedValue({ events: [], news: [ARTICLE] });
  await pressButton('Try again');
  expect(screen.getByText(ARTICLE.headline)).toBeOnTheScreen();
});

test('says when there are no articles', async () => {
  await openNews(createServer([]));
  expect(getHeading('No headlines yet')).toBeOnTheScreen();
});

test.each([
  ['2 hours ago', -2],
  ['16 January', -72],
  ['Today', 3],
])('shows %j for an article published %i hours from now', async (expectedText, hourOffset) => {
  const publishedAt = dayjs().add(hourOffset, 'hour').toISOString();
  await renderApp({ server: createServer([{ ...ARTICLE, publishedAt }]) });
  expect(screen.getByText(`Literary Hub · ${expectedText}`)).toBeOnTheScreen();
});

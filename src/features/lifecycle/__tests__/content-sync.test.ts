import { act, screen } from '@testing-library/react-native';

import { PREMIUM_SCENARIO } from '@test/create-environment';
import { expireSubscription } from '@test/library';
import {
  advanceTime,
  pressTab,
  renderApp,
  restartApp,
  setAppState,
  updateScenario,
} from '@test/render-app';

test('fetches the pack at launch', async () => {
  const { server } = await renderApp();
  expect(server.fetchPack).toHaveBeenCalledTimes(1);
});

test('fetches the pack on returning to the foreground', async () => {
  const { server } = await renderApp();
  await setAppState('background');
  await setAppState('active');
  expect(server.fetchPack).toHaveBeenCalledTimes(2);
});

test('fetches the pack when a connection returns', async () => {
  const environment = await renderApp({ scenario: { isOnline: false } });
  await updateScenario(environment, { isOnline: true });
  expect(environment.server.fetchPack).toHaveBeenCalledTimes(1);
});

test('caches a pack that is published while the app is open', async () => {
  const { server, storage } = await renderApp();
  await act(async () => server.publishPack({}));
  await advanceTime();
  expect(storage.listKeys('cache:pack-chunk:2-free')).not.toHaveLength(0);
});

test('caches the premium pack once a subscription is verified', async () => {
  const { storage } = await renderApp({ scenario: PREMIUM_SCENARIO });
  expect(storage.listKeys('cache:pack-chunk:1-premium')).not.toHaveLength(0);
});

test('deletes the premium chunks that an interrupted downgrade left', async () => {
  const environment = await renderApp({ scenario: PREMIUM_SCENARIO });
  jest.spyOn(environment.storage, 'multiRemove').mockReturnValue(new Promise(() => {}));
  await expireSubscription(environment);
  const { storage } = await restartApp(environment);
  expect(storage.listKeys('cache:pack-chunk:1-premium')).toEqual([]);
});

test('fetches the pack again when the cached library is damaged', async () => {
  const { storage } = await restartApp(await renderApp({ scenario: PREMIUM_SCENARIO }));
  storage.listKeys('cache:pack-chunk:').forEach((key) => storage.entries.set(key, '{'));
  await pressTab('Archive');
  expect(screen.getByText('30 of 30 open')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/api-client';
import { loadBundledPack } from '@/services/content/bundled-pack';
import { PREMIUM_SCENARIO, type EnvironmentOptions } from '@test/create-environment';
import { FakeServer } from '@test/fakes/server';
import {
  advanceTime,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  updateScenario,
} from '@test/render-app';

const ENTRY_BODY = 'Premium text of abhartach';

async function openPaywall(options?: EnvironmentOptions) {
  const environment = await renderApp(options);
  await pressTab('Archive');
  await pressTab('Folklore');
  await pressButton('Abhartach, locked');
  return environment;
}

const querySubscribeButton = () => screen.queryByRole('button', { name: 'Subscribe yearly' });

test('leads with the item that was tapped', async () => {
  await openPaywall();
  expect(screen.getByRole('heading', { name: 'Abhartach' })).toBeOnTheScreen();
});

test('takes its counts from the library', async () => {
  const server = new FakeServer();
  server.publishPack({ locations: loadBundledPack().locations.slice(0, 40) });
  await openPaywall({ server });
  expect(screen.getByText('All 110 folklore entries and 40 places')).toBeOnTheScreen();
});

test('states the renewal terms of the selected plan at the store’s price', async () => {
  await openPaywall();
  expect(screen.getByText(/^Renews at £39.99 a year/)).toBeOnTheScreen();
  await pressControl('radio', /^Monthly/);
  expect(screen.getByText(/^Renews at £4.99 a month/)).toBeOnTheScreen();
});

test('a purchase opens the tapped item, unlocked', async () => {
  await openPaywall();
  await pressButton('Subscribe yearly');
  expect(screen.getByText(ENTRY_BODY)).toBeOnTheScreen();
});

test('says so when the library does not arrive after a purchase', async () => {
  const { server } = await openPaywall();
  server.fetchPack.mockRejectedValue(new ApiError('timeout'));
  await pressButton('Subscribe yearly');
  expect(screen.getByText(/^Premium is active. The full library has not/)).toBeOnTheScreen();
});

test.each([
  ['cancelled', /You were not charged/],
  ['failed', /did not go through/],
] as const)('a %s purchase says so and can be repeated', async (purchaseOutcome, message) => {
  await openPaywall({ scenario: { purchaseOutcome } });
  await pressButton('Subscribe yearly');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(querySubscribeButton()).toBeEnabled();
});

test('a pending purchase unlocks when the store reports its approval', async () => {
  const environment = await openPaywall({ scenario: { purchaseOutcome: 'pending' } });
  await pressButton('Subscribe yearly');
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  await updateScenario(environment, PREMIUM_SCENARIO);
  expect(screen.getByText(ENTRY_BODY)).toBeOnTheScreen();
});

test('a pending purchase offers another request in place of a purchase', async () => {
  await openPaywall({ scenario: { purchaseOutcome: 'pending' } });
  await pressButton('Subscribe yearly');
  expect(querySubscribeButton()).toBeNull();
  expect(screen.getByRole('button', { name: 'Ask again' })).toBeEnabled();
});

test('an unrecorded purchase is not shown with the price of another plan', async () => {
  const { server } = await openPaywall();
  server.submitPurchase.mockRejectedValue(new ApiError('network_error'));
  await pressControl('radio', /^Monthly/);
  await pressButton('Subscribe monthly');
  await pressButton('Close');
  await pressButton('Abhartach, locked');
  expect(screen.getByText(/^Renews each month or year/)).toBeOnTheScreen();
});

test('an unrecorded purchase cannot be paid for twice', async () => {
  const { server } = await openPaywall();
  server.submitPurchase.mockRejectedValue(new ApiError('network_error'));
  await pressButton('Subscribe yearly');
  expect(screen.getByText('Your purchase is safe')).toBeOnTheScreen();
  expect(querySubscribeButton()).toBeNull();
});

test('an unrecorded purchase is resubmitted until it unlocks', async () => {
  const { server } = await openPaywall();
  const error = new ApiError('store_unavailable');
  server.submitPurchase.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  await pressButton('Subscribe yearly');
  await advanceTime(5000);
  await advanceTime(10_000);
  await advanceTime();
  expect(screen.getByText(ENTRY_BODY)).toBeOnTheScreen();
});

test('Restore unlocks a subscription of the store account', async () => {
  const environment = await openPaywall();
  await updateScenario(environment, PREMIUM_SCENARIO);
  await pressButton('Restore');
  expect(screen.getByText(ENTRY_BODY)).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await openPaywall();
  await pressButton('Restore');
  expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
});

test('shows the prices once the connection returns', async () => {
  const environment = await openPaywall({ scenario: { isOnline: false } });
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  await updateScenario(environment, { isOnline: true });
  expect(querySubscribeButton()).toBeEnabled();
});

test('an unavailable store can be tried again', async () => {
  const environment = await openPaywall({ scenario: { isStoreAvailable: false } });
  expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
  await updateScenario(environment, { isStoreAvailable: true });
  await pressButton('Try again');
  expect(querySubscribeButton()).toBeEnabled();
});

test.each([
  ['Terms', 'Payment and renewal'],
  ['Privacy', 'What the server keeps'],
])('%s opens its document', async (label, heading) => {
  await openPaywall();
  await pressButton(label);
  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

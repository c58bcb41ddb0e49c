import { screen } from '@testing-library/react-native';

import { PREMIUM_SCENARIO } from '@test/create-environment';
import { DAY_MS } from '@test/entitlements';
import { PREMIUM_TEXT } from '@test/fakes/packs';
import {
  advanceTime,
  pressButton,
  pressTab,
  renderApp,
  setAppState,
  updateScenario,
} from '@test/render-app';

async function openPremiumProfile() {
  const environment = await renderApp({ scenario: PREMIUM_SCENARIO });
  await pressTab('Profile');
  return environment;
}

async function returnAfter(durationMs: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

async function openProfileAfterTimeOffline(durationMs: number) {
  const environment = await openPremiumProfile();
  await updateScenario(environment, { isOnline: false });
  await returnAfter(durationMs);
  return environment;
}

test('shows the plan and its renewal date', async () => {
  await openPremiumProfile();
  expect(screen.getByText('Premium, monthly')).toBeOnTheScreen();
  expect(screen.getByText('Renews on 19 February 2027.')).toBeOnTheScreen();
});

test('shows the expiry date after a cancellation in Manage subscription', async () => {
  await openPremiumProfile();
  await pressButton('Manage subscription');
  expect(screen.getByText('Ends on 19 February 2027, and will not renew.')).toBeOnTheScreen();
});

test('a refund takes effect on foreground', async () => {
  const environment = await openPremiumProfile();
  await updateScenario(environment, {
    subscription: { id: 'test', plan: 'monthly', state: 'refunded' },
  });
  await returnAfter(1000);
  expect(screen.getByText('Free')).toBeOnTheScreen();
});

test('the offline allowance ends while the app is open', async () => {
  await openProfileAfterTimeOffline(7 * DAY_MS - 60_000);
  expect(screen.getByText('Premium, monthly')).toBeOnTheScreen();
  await advanceTime(60_000);
  expect(screen.getByText('Premium needs checking')).toBeOnTheScreen();
});

test('premium bodies are discarded when the offline allowance ends', async () => {
  const { storage } = await openProfileAfterTimeOffline(8 * DAY_MS);
  expect([...storage.entries.values()].some((json) => json.includes(PREMIUM_TEXT))).toBe(false);
});

test('reconnecting after the offline allowance restores Premium', async () => {
  const environment = await openProfileAfterTimeOffline(8 * DAY_MS);
  await updateScenario(environment, { isOnline: true });
  expect(screen.getByText('Premium, monthly')).toBeOnTheScreen();
});

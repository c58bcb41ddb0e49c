import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/api-client';
import { loadBundledPack } from '@/services/content/bundled-pack';
import { PREMIUM_SCENARIO } from '@test/create-environment';
import { createPremiumPack, PREMIUM_TEXT } from '@test/fakes/packs';
import { FakeServer } from '@test/fakes/server';
import { getHeading, getPaywallHeading, publishPack } from '@test/library';
import { advanceTime, pressButton, pressTab, renderApp, updateScenario } from '@test/render-app';

const BOOK_NOTE = `${PREMIUM_TEXT} of carmilla`;

test('a double tap opens an item once', async () => {
  await renderApp();
  await pressTab('Archive');
  const cover = screen.getByRole('button', { name: 'The Monk' });
  await fireEvent.press(cover);
  await fireEvent.press(cover);
  await pressButton('Back');
  expect(getHeading('Archive')).toBeOnTheScreen();
});

describe('a subscriber whose premium pack has not arrived', () => {
  async function openArchive() {
    const server = new FakeServer();
    server.fetchPack.mockRejectedValue(new ApiError('timeout'));
    await renderApp({ server, scenario: PREMIUM_SCENARIO });
    await pressTab('Archive');
    return server;
  }

  test('is told so instead of being offered a purchase', async () => {
    await openArchive();
    await pressButton('Carmilla, locked');
    expect(screen.getByText(/^The full library has not arrived/)).toBeOnTheScreen();
  });

  test('stays on a screen opened during the download', async () => {
    const server = await openArchive();
    const pack = createPremiumPack(loadBundledPack());
    server.fetchPack.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 3000, pack)));
    await pressButton('Carmilla, locked');
    await pressTab('Profile');
    await advanceTime(3000);
    expect(getHeading('Profile')).toBeOnTheScreen();
  });
});

describe('a subscriber to whom the server sends the free pack', () => {
  async function openArchive() {
    const environment = await renderApp({ scenario: PREMIUM_SCENARIO });
    await environment.server.submitPurchase({ store: 'app_store', purchaseToken: '' });
    await publishPack(environment, {});
    await pressTab('Archive');
    return environment;
  }

  test('reads the item if the store still reports the subscription', async () => {
    await openArchive();
    await pressButton('Carmilla, locked');
    expect(screen.getByText(BOOK_NOTE)).toBeOnTheScreen();
  });

  test('is offered the Paywall if the subscription has ended', async () => {
    await updateScenario(await openArchive(), { subscription: null });
    await pressButton('Carmilla, locked');
    expect(getPaywallHeading()).toBeOnTheScreen();
  });
});

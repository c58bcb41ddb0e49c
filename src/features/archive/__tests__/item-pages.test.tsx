import { screen } from '@testing-library/react-native';

import { loadBundledPack } from '@/services/content/bundled-pack';
import { PREMIUM_SCENARIO } from '@test/create-environment';
import { PREMIUM_TEXT } from '@test/fakes/packs';
import {
  expireSubscription,
  getHeading,
  getPaywallHeading,
  openFromSearch,
  publishPack,
} from '@test/library';
import { pressButton, renderApp } from '@test/render-app';

const { books, folklore, locations } = loadBundledPack();
const ENTRY = folklore.find(({ id }) => id === 'banshee')!;
const LOCATION = {
  ...locations.find(({ premium }) => !premium)!,
  folkloreIds: ['banshee', 'abhartach'],
};

async function renderWithLinkedLocation() {
  await publishPack(await renderApp(), { locations: [LOCATION] });
}

describe('a book', () => {
  test('opens its public-domain text in the in-app browser', async () => {
    const { openUrl } = await renderApp();
    await openFromSearch('The Monk');
    await pressButton('Read on Project Gutenberg');
    expect(openUrl).toHaveBeenCalledWith('https://www.gutenberg.org/ebooks/601.html.images');
  });

  test('says that its text needs a connection when offline', async () => {
    await renderApp({ scenario: { isOnline: false } });
    await openFromSearch('The Monk');
    await pressButton('Read on Project Gutenberg');
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });

  test('offers no text where there is none', async () => {
    await renderApp({ scenario: PREMIUM_SCENARIO });
    await openFromSearch('Rebecca');
    expect(screen.getByText(`${PREMIUM_TEXT} of rebecca`)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Gutenberg/ })).toBeNull();
  });
});

describe('a folklore entry', () => {
  test('shows its history and sources', async () => {
    await publishPack(await renderApp(), { folklore: [{ ...ENTRY, history: 'First printed.' }] });
    await openFromSearch(ENTRY.name);
    expect(screen.getByText('First printed.')).toBeOnTheScreen();
    expect(screen.getByText(ENTRY.sources![0]!)).toBeOnTheScreen();
  });

  test('opens one of its locations', async () => {
    await renderWithLinkedLocation();
    await openFromSearch(ENTRY.name);
    await pressButton(LOCATION.name);
    expect(getHeading(LOCATION.name)).toBeOnTheScreen();
  });
});

test('a link from a location to a locked entry opens the Paywall', async () => {
  await renderWithLinkedLocation();
  await openFromSearch(LOCATION.name);
  await pressButton('Abhartach, locked');
  expect(getPaywallHeading()).toBeOnTheScreen();
});

describe.each([ENTRY.name, LOCATION.name])('%s', (name) => {
  beforeEach(async () => {
    await renderWithLinkedLocation();
    await openFromSearch(name);
  });

  test('opens the map', async () => {
    await pressButton('Show on the map');
    expect(getHeading('Map')).toBeOnTheScreen();
  });

  test('opens the Compass with itself attached', async () => {
    await pressButton('Write from this');
    expect(getHeading('Compass')).toBeOnTheScreen();
    expect(screen.getByText(name, { exact: false })).toBeOnTheScreen();
  });
});

test.each(['The Monk', 'What the Fog Touches', ENTRY.name, LOCATION.name])(
  '%s can be shared as a card',
  async (name) => {
    const { sharing } = await renderApp();
    await openFromSearch(name);
    await pressButton('Share card');
    await pressButton('Share image');
    expect(sharing.shareViewAsPng).toHaveBeenCalledTimes(1);
  },
);

describe('an open page', () => {
  test('replaces its text with a lock when the subscription ends', async () => {
    const environment = await renderApp({ scenario: PREMIUM_SCENARIO });
    await openFromSearch('Rebecca');
    await expireSubscription(environment);
    expect(getHeading('This page is locked')).toBeOnTheScreen();
    expect(screen.queryByText(`${PREMIUM_TEXT} of rebecca`)).toBeNull();
  });

  test('offers the Paywall when a new pack locks its item', async () => {
    const environment = await renderApp();
    await openFromSearch('The Monk');
    await publishPack(environment, { books: books.map((book) => ({ ...book, premium: true })) });
    await pressButton('Unlock');
    expect(getPaywallHeading()).toBeOnTheScreen();
  });

  test('says so when a new pack removes its item', async () => {
    const environment = await renderApp();
    await openFromSearch('The Monk');
    await publishPack(environment, { books: books.filter(({ id }) => id !== 'the-monk') });
    expect(getHeading('No longer in the library')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { loadBundledPack } from '@/services/content/bundled-pack';
import { getHeading, getPaywallHeading, openFromSearch, searchFor } from '@test/library';
import { renderApp } from '@test/render-app';

beforeEach(() => renderApp());

test('opens an entry found without its accent', async () => {
  await openFromSearch('poludnica', /Południca/);
  expect(getHeading(/Południca/)).toBeOnTheScreen();
});

test('shows the words around a match in a body', async () => {
  await searchFor('wrathful skipper');
  expect(screen.getByText(/pipe of the wrathful skipper, down in/)).toBeOnTheScreen();
});

test('opens the Paywall from a locked result', async () => {
  await openFromSearch('carmilla', 'Carmilla, locked');
  expect(getPaywallHeading()).toBeOnTheScreen();
});

test('opens Recommends with the found recommendation first', async () => {
  const { title } = loadBundledPack().recommendations.findLast(({ premium }) => !premium)!;
  await openFromSearch(title);
  const [screenTitle, firstCardTitle] = screen.getAllByRole('heading');
  expect(screenTitle).toHaveTextContent('Recommends');
  expect(firstCardTitle).toHaveTextContent(title);
});

test('says when nothing matches', async () => {
  await searchFor('zzzz');
  expect(getHeading('Nothing found')).toBeOnTheScreen();
});

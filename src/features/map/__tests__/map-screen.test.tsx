import { screen } from '@testing-library/react-native';

import { PREMIUM_SCENARIO } from '@test/create-environment';
import { openFromSearch } from '@test/library';
import { getMarkerLabels, layOutMap, openMap, pressMapButton } from '@test/map-actions';
import { pressButton, renderApp } from '@test/render-app';

async function openMapAtLocation(name: string) {
  await openFromSearch(name);
  await pressButton('Show on the map');
  await layOutMap();
}

test('an open pin shows its name, country, story and folklore links, offline too', async () => {
  await renderApp({ scenario: { isOnline: false } });
  await openMap();

  await pressMapButton('Villa Diodati');

  expect(screen.getByRole('heading', { name: 'Villa Diodati' })).toBeOnTheScreen();
  expect(screen.getByText('Switzerland')).toBeOnTheScreen();
  expect(screen.getByText(/summer of 1816/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Vampir' })).toBeOnTheScreen();
});

test('a folklore link in the sheet opens its entry', async () => {
  await renderApp();
  await openMap();
  await pressMapButton('Villa Diodati');

  await pressButton('Vampir');

  expect(screen.getByRole('heading', { name: 'Vampir' })).toBeOnTheScreen();
});

test('a premium user has no grey pin', async () => {
  await renderApp({ scenario: PREMIUM_SCENARIO });
  await openMap();

  expect(getMarkerLabels().filter((label) => label.endsWith(', locked'))).toEqual([]);
});

test('the location of the route is selected on a pin of its own', async () => {
  await renderApp();

  await openMapAtLocation('Ben Macdui');

  expect(screen.getByRole('button', { name: 'Ben Macdui', selected: true })).toBeOnTheScreen();
});

test('locations too close to separate are listed in the sheet', async () => {
  await renderApp();
  await openMapAtLocation('The Canals of Xochimilco');

  await pressMapButton(/^2 places near/);

  expect(screen.getByRole('button', { name: 'The Canals of Xochimilco' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'The Street of Don Juan Manuel, locked' }),
  ).toBeOnTheScreen();
});

test('the list replaces the markers for a screen reader', async () => {
  await renderApp();
  await openMap();

  await pressButton('Show as a list');

  expect(screen.queryAllByTestId('map-marker')).toEqual([]);
  expect(screen.getByRole('button', { name: 'Recoleta Cemetery' })).toBeOnTheScreen();
});

test('zooming out is disabled once the whole world is visible', async () => {
  await renderApp();
  await openMap();

  await pressMapButton('Whole world');

  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
});

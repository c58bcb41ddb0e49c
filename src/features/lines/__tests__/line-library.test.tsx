import { screen } from '@testing-library/react-native';

import { loadBundledPack } from '@/services/content/bundled-pack';
import { getHeading, getPaywallHeading, publishPack } from '@test/library';
import { pressButton, pressTab, renderApp } from '@test/render-app';

const { lines } = loadBundledPack();
const USHER_BUTTON = 'Opening line of The Fall of the House of Usher';

async function openLineLibrary() {
  const environment = await renderApp();
  await pressTab('Write');
  await pressButton('Line Library');
  return environment;
}

test('filters lines by kind', async () => {
  await openLineLibrary();
  await pressTab('Closing');
  expect(screen.getAllByText('Closing line').length).toBeGreaterThan(1);
  expect(screen.queryByText('Opening line')).toBeNull();
});

test('shows a line in full, with its author, year and dissection', async () => {
  await openLineLibrary();
  await pressButton(USHER_BUTTON);
  expect(screen.getByText(lines.find(({ id }) => id === 'usher-opening')!.text!)).toBeOnTheScreen();
  expect(getHeading(/House of Usher/).parent).toHaveTextContent(/Edgar Allan Poe, 1839/);
  expect(getHeading('Dissection')).toBeOnTheScreen();
});

test('opens the essay that a line illustrates', async () => {
  await openLineLibrary();
  await pressButton(USHER_BUTTON);
  await pressButton('What the Fog Touches');
  expect(getHeading('What the Fog Touches')).toBeOnTheScreen();
});

test('opens the Paywall from a locked line', async () => {
  await publishPack(await openLineLibrary(), { lines: lines.slice(-1) });
  await pressButton(/, locked$/);
  expect(getPaywallHeading()).toBeOnTheScreen();
});

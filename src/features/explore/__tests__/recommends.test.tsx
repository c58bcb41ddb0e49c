import { screen } from '@testing-library/react-native';

import type { Recommendation } from '@/services/api/types';
import { getPaywallHeading, publishPack } from '@test/library';
import { pressButton, pressTab, renderApp } from '@test/render-app';

const FILM = { kind: 'film', creator: 'Carl Theodor Dreyer' } as const;
const RECOMMENDATIONS: Recommendation[] = [
  { ...FILM, id: 'ordet', title: 'Ordet', year: 1955, premium: true },
  { ...FILM, id: 'vampyr', title: 'Vampyr', year: 1932, premium: false, reason: 'The *mill*.' },
  { ...FILM, id: 'gertrud', title: 'Gertrud', year: 1964, premium: true },
];

beforeEach(async () => {
  await publishPack(await renderApp(), { recommendations: RECOMMENDATIONS });
  await pressTab('Explore');
});

test('previews an open recommendation on Explore', () => {
  expect(screen.getByRole('button', { name: 'Recommends' })).toHaveTextContent(/Vampyr/);
});

test('shows the reason for an open recommendation', async () => {
  await pressButton('Recommends');
  expect(screen.getByText('The mill.')).toBeOnTheScreen();
});

test('opens the Paywall from a locked recommendation', async () => {
  await pressButton('Recommends');
  await pressButton('Ordet, locked');
  expect(getPaywallHeading()).toBeOnTheScreen();
});

test('lists the tapped recommendation first after a purchase', async () => {
  await pressButton('Recommends');
  await pressButton('Gertrud, locked');
  await pressButton('Subscribe yearly');
  const [, firstCardTitle] = screen.getAllByRole('heading');
  expect(firstCardTitle).toHaveTextContent('Gertrud');
});

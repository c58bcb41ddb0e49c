import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, pressTab, renderApp } from '@test/render-app';

test('a monthly purchase unlocks the Book Club, and the Folklore count shows 110', async () => {
  await renderApp();
  await pressTab('Archive');
  await pressTab('Folklore');
  expect(screen.getByText('25 of 110 open')).toBeOnTheScreen();

  await pressTab('Explore');
  await pressButton('Book Club');
  await pressButton('Frankenstein, locked');
  await pressControl('radio', /^Monthly/);
  await pressButton('Subscribe monthly');
  expect(screen.getByRole('button', { name: 'Chapter 1' })).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.queryByRole('button', { name: /locked/ })).toBeNull();
  await pressButton('Back');
  await pressTab('Archive');
  await pressTab('Folklore');
  expect(screen.getByText('110 of 110 open')).toBeOnTheScreen();
});

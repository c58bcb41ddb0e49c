import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressTab, renderApp } from '../render-app';

test('a fresh install has no drafts, and lists one that is typed and left', async () => {
  await renderApp();
  await pressTab('Write');
  expect(screen.getByText('No drafts yet')).toBeOnTheScreen();

  await pressButton('Start writing');
  await enterText('Draft text', 'The latch lifted.');
  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: 'Untitled. 3 words · Today. The latch lifted.' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('No drafts yet')).toBeNull();
});

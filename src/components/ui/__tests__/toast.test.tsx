import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressTab, renderApp } from '@test/render-app';

const MESSAGE = 'There is nothing to export yet.';

async function showToast() {
  await renderApp();
  await pressTab('Profile');
  await pressButton('Export drafts and notes');
}

test('outlasts a navigation that accompanies it', async () => {
  await showToast();
  await pressTab('Today');
  expect(screen.getByText(MESSAGE)).toBeTruthy();
});

test('is dismissed by a later navigation', async () => {
  await showToast();
  await advanceTime(2500);
  await pressTab('Today');
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('is dismissed when a sheet opens', async () => {
  await showToast();
  await pressButton('Delete all local data');
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

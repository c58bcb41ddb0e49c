import { act, screen } from '@testing-library/react-native';

import { pressTab, renderApp } from '@test/render-app';

test('opens on Today', async () => {
  await renderApp();
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test.each(['Write', 'Archive', 'Explore', 'Profile'])('opens the %s tab', async (name) => {
  await renderApp();
  await pressTab(name);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('returns to Today when the notification is tapped', async () => {
  const { notifier } = await renderApp();
  await pressTab('Profile');
  await act(async () => notifier.tapNotification());
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('keeps the Archive section when its tab is reopened', async () => {
  await renderApp();
  await pressTab('Archive');
  await pressTab('Folklore');
  await pressTab('Today');
  await pressTab('Archive');
  expect(screen.getByRole('tab', { name: 'Folklore' })).toBeSelected();
});

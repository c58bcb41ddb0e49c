import { screen } from '@testing-library/react-native';

import { loadBundledPack } from '@/services/content/bundled-pack';
import { getLocalDate } from '@/utils/format-date';
import { pressButton, pressControl, pressTab, renderApp } from '@test/render-app';

test('with notifications denied, Today shows the prompt and Profile the enable hint', async () => {
  const { notifier } = await renderApp({ scenario: { permissionResponse: 'denied' } });
  const prompt = loadBundledPack().prompts.find(({ date }) => date === getLocalDate());

  await pressTab('Profile');
  await pressControl('switch', 'Daily reminder');
  expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  expect(screen.getByText(/^To enable the reminder, allow notifications/)).toBeOnTheScreen();
  expect(notifier.schedule).not.toHaveBeenCalled();

  await pressButton('Open Settings');
  expect(notifier.openSettings).toHaveBeenCalled();

  await pressTab('Today');
  expect(screen.getByText(prompt!.text)).toBeOnTheScreen();
});

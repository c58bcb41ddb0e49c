import { screen } from '@testing-library/react-native';

import { exhaustQuota, submitPassage } from '@test/analysis';
import { renderApp } from '@test/render-app';

test('the fourth analysis of the day opens the Paywall and sends no request', async () => {
  const { server } = await renderApp();
  await exhaustQuota();

  await submitPassage();

  expect(screen.getByRole('heading', { name: 'Irongall Premium' })).toBeVisible();
  expect(server.analyzePassage).toHaveBeenCalledTimes(3);
});

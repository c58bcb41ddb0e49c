import { screen } from '@testing-library/react-native';

import { openAnalyse } from '@test/analysis';
import { takeWords } from '@test/fixtures/story';
import { enterText, renderApp } from '@test/render-app';

test('a 30-word passage disables Submit and shows a length hint', async () => {
  await renderApp();
  await openAnalyse();

  await enterText('Passage', takeWords(30));

  expect(screen.getByText('30 words')).toBeVisible();
  expect(screen.getByText('At least 50 words. Add 20 more.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

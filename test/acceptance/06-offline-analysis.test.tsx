import { screen } from '@testing-library/react-native';

import { analyzeStory } from '@test/analysis';
import { STORY } from '@test/fixtures/story';
import { renderApp } from '@test/render-app';

test('in airplane mode Analyse shows "Needs a connection" and keeps the passage', async () => {
  await renderApp({ scenario: { isOnline: false } });

  await analyzeStory();

  expect(screen.getByText('Needs a connection')).toBeVisible();
  expect(screen.getByLabelText('Passage')).toHaveProp('value', STORY);
});

import { screen } from '@testing-library/react-native';

import { analyzeStory, listHighlights } from '@test/analysis';
import type { Environment } from '@test/create-environment';
import { STORY } from '@test/fixtures/story';
import { advanceTime, pressButton, renderApp, updateScenario } from '@test/render-app';

function listStoredStatuses({ storage }: Environment) {
  return storage
    .listKeys('user:analysis:')
    .map((key) => JSON.parse(storage.entries.get(key)!).data.status);
}

test('an analysis fails after 60 s, and Retry succeeds once the service recovers', async () => {
  const environment = await renderApp({ scenario: { analysisMode: 'slow' } });
  await analyzeStory();

  await advanceTime(59_000);
  expect(screen.getByText('Reading your passage')).toBeVisible();
  expect(listStoredStatuses(environment)).toEqual(['pending']);

  await advanceTime(1000);
  expect(screen.getByText('Analysis failed')).toBeVisible();
  expect(screen.getByLabelText('Passage')).toHaveProp('value', STORY);
  expect(listStoredStatuses(environment)).toEqual(['failed']);

  await updateScenario(environment, { analysisMode: 'ok' });
  await pressButton('Retry');
  expect(listHighlights()).toHaveLength(2);
  expect(listStoredStatuses(environment)).toEqual(['done']);
});

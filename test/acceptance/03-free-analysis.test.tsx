import { screen } from '@testing-library/react-native';

import { analyzeStory, listHighlights } from '@test/analysis';
import { renderApp } from '@test/render-app';

test('a free result highlights its atmosphere findings and blurs the other dimensions', async () => {
  await renderApp();

  await analyzeStory();

  expect(screen.getByText('“By Friday the”')).toBeVisible();
  expect(screen.getByText('“Behind the chapel,”')).toBeVisible();
  expect(listHighlights()).toEqual(['By Friday the', 'Behind the chapel,']);
  for (const dimension of ['voice', 'tension', 'rhythm']) {
    expect(screen.getByRole('button', { name: `Unlock ${dimension}` })).toBeVisible();
    expect(screen.queryByText(`Sample ${dimension} finding`)).toBeNull();
  }
});

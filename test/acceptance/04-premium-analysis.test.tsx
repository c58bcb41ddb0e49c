import { screen } from '@testing-library/react-native';

import { analyzeStory } from '@test/analysis';
import { PREMIUM_SCENARIO } from '@test/create-environment';
import { renderApp } from '@test/render-app';

test('a premium result shows findings under all four dimensions', async () => {
  await renderApp({ scenario: PREMIUM_SCENARIO });

  await analyzeStory();

  const headingsAndTitles = screen.getAllByText(
    /^(Voice|Atmosphere|Tension|Rhythm|Sample \w+ finding)$/,
  );
  expect(headingsAndTitles.map((element) => element.props.children)).toEqual([
    'Voice',
    'Sample voice finding',
    'Atmosphere',
    'Sample atmosphere finding',
    'Sample atmosphere finding',
    'Tension',
    'Sample tension finding',
    'Rhythm',
    'Sample rhythm finding',
  ]);
  expect(screen.queryByRole('button', { name: /^Unlock/ })).toBeNull();
});

import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { openAnalyse } from '@test/analysis';
import { pressButton, renderApp } from '@test/render-app';

test('Done closes the keyboard of the passage field', async () => {
  (useKeyboardState as jest.Mock).mockImplementation((selector) =>
    selector({ isVisible: true, height: 300 }),
  );
  await renderApp();
  await openAnalyse();
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await pressButton('Done');
  expect(dismiss).toHaveBeenCalledTimes(1);
});

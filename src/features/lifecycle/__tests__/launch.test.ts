import { renderHook } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';

import { createStores } from '@/stores/create-stores';
import { createEnvironment } from '@test/create-environment';
import { advanceTime } from '@test/render-app';

import { useLaunch } from '../hooks/use-launch';

test('applies the theme setting before any screen renders', async () => {
  const stores = createStores(createEnvironment().adapters);
  Uniwind.setTheme('light');
  await renderHook(() => useLaunch(stores));
  await advanceTime();
  expect(Uniwind.currentTheme).toBe('dark');
});

import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from '../haptics';

test('Android uses touch feedback in place of the vibrator', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  playHaptic('commit');
  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('virtual-key');
  expect(Haptics.impactAsync).not.toHaveBeenCalled();
});

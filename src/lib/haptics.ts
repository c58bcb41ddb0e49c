import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export type HapticKind = 'select' | 'commit' | 'delete';

const IOS_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  select: () => Haptics.selectionAsync(),
  commit: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  delete: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** These exist on every Android version, and follow the system's touch feedback setting. */
const ANDROID_EFFECTS: Record<HapticKind, Haptics.AndroidHaptics> = {
  select: Haptics.AndroidHaptics.Clock_Tick,
  commit: Haptics.AndroidHaptics.Virtual_Key,
  delete: Haptics.AndroidHaptics.Long_Press,
};

export function playHaptic(kind: HapticKind): void {
  if (Platform.OS === 'android') void Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[kind]);
  else void IOS_EFFECTS[kind]();
}

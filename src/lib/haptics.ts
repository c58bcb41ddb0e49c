import * as Haptics from 'expo-haptics';

export type HapticKind = 'select' | 'commit' | 'delete';

const EFFECTS: Record<HapticKind, () => Promise<void>> = {
  select: () => Haptics.selectionAsync(),
  commit: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  delete: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(kind: HapticKind): void {
  void EFFECTS[kind]();
}

import * as Haptics from 'expo-haptics';

export type HapticKind = 'press' | 'success' | 'warning';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  press: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(kind: HapticKind): void {
  // Devices without a haptic engine reject the call, and the press must still work.
  HAPTIC_EFFECTS[kind]().catch(() => undefined);
}

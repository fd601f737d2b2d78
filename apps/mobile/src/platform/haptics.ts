import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export type HapticKind = 'press' | 'success' | 'warning';

const DEFAULT_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  press: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** On Android, DEFAULT_EFFECTS drive the vibrator directly instead of the system's touch feedback. */
const ANDROID_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  press: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key),
  success: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Confirm),
  warning: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Reject),
};

export function playHaptic(kind: HapticKind): void {
  const effects = Platform.OS === 'android' ? ANDROID_EFFECTS : DEFAULT_EFFECTS;
  // A device that lacks the effect rejects the call, and the press must still work.
  effects[kind]().catch(() => undefined);
}

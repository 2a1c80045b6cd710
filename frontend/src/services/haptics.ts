import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const patterns = {
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  step: () => Haptics.selectionAsync(),
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** A phone without the hardware just stays still. */
export function feel(pattern: keyof typeof patterns): void {
  if (Platform.OS !== 'web') void Promise.allSettled([patterns[pattern]()]);
}

import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const HAPTICS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function triggerHaptic(kind: keyof typeof HAPTICS): void {
  void HAPTICS[kind]();
}

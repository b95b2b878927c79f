import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** A phone without a vibration motor rejects, which is no reason to report an error. */
function ignoreError(): void {}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreError);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
}

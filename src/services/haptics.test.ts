import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { playSelectionHaptic, playSuccessHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test('a selection plays the selection feedback', () => {
  playSelectionHaptic();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('a success plays the success feedback', () => {
  playSuccessHaptic();

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
});

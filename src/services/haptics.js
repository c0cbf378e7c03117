import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export const buzz = (isRight) =>
  notificationAsync(isRight ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch((error) =>
    console.warn('No haptic feedback:', error),
  );

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export interface Haptics {
  /** iOS ignores this while the camera runs. */
  signalSuccess(): Promise<void>;
}

export const nativeHaptics: Haptics = {
  signalSuccess: () => notificationAsync(NotificationFeedbackType.Success),
};

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export interface Haptics {
  /** Never rejects, because no action depends on it. iOS ignores it while the camera runs. */
  signalSuccess(): Promise<void>;
}

export const nativeHaptics: Haptics = {
  signalSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
};

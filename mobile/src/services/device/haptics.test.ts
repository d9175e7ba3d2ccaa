import { notificationAsync } from 'expo-haptics';

import { nativeHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn(),
}));

test('signalSuccess resolves when the vibration fails', async () => {
  jest.mocked(notificationAsync).mockRejectedValue(new Error('no vibrator'));

  await expect(nativeHaptics.signalSuccess()).resolves.toBeUndefined();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

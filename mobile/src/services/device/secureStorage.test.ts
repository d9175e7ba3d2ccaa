import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('a value is stored for this device only', async () => {
  await nativeSecureStorage.setItem('session', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('a read error is not reported as an absent value', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('keychain is locked'));

  await expect(nativeSecureStorage.getItem('session')).rejects.toThrow('keychain is locked');
});

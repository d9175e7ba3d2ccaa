import type { SecureStorage } from '../../mobile/src/services/device/secureStorage';

const buildKey = (key: string) => `device/keychain/${key}`;

/** Unencrypted: a browser has no keychain. */
export const browserSecureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(buildKey(key))),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(buildKey(key), value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(buildKey(key))),
};

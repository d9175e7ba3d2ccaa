import { randomUUID } from 'expo-crypto';

import { nativeCamera, type Camera } from './camera';
import { nativeDialer, type Dialer } from './dialer';
import { createNativeFilePicker, type FilePicker } from './filePicker';
import { nativeFileStorage, type FileStorage } from './fileStorage';
import { nativeHaptics, type Haptics } from './haptics';
import { nativeKeyValueStorage, type KeyValueStorage } from './keyValueStorage';
import { createNativeNetworkMonitor, type NetworkMonitor } from './networkMonitor';
import { nativePhotoCompressor, type PhotoCompressor } from './photoCompressor';
import { nativeSecureStorage, type SecureStorage } from './secureStorage';
import { nativeSharing, type Sharing } from './sharing';

export interface DeviceServices {
  camera: Camera;
  dialer: Dialer;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  photoCompressor: PhotoCompressor;
  secureStorage: SecureStorage;
  sharing: Sharing;
  generateUuid: () => string;
}

export function createNativeDeviceServices(apiUrl: string): DeviceServices {
  return {
    camera: nativeCamera,
    dialer: nativeDialer,
    filePicker: createNativeFilePicker(),
    fileStorage: nativeFileStorage,
    haptics: nativeHaptics,
    keyValueStorage: nativeKeyValueStorage,
    networkMonitor: createNativeNetworkMonitor(apiUrl),
    photoCompressor: nativePhotoCompressor,
    secureStorage: nativeSecureStorage,
    sharing: nativeSharing,
    generateUuid: randomUUID,
  };
}

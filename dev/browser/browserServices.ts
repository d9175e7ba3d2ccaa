import { randomUUID } from 'expo-crypto';

import { browserCamera } from './camera';
import { recordDeviceEvent } from './deviceState';
import { browserDialer } from './dialer';
import { browserFilePicker } from './filePicker';
import { openBrowserFileStorage } from './fileStorage';
import { browserFileTransfer } from './fileTransfer';
import { createBrowserNetworkMonitor } from './networkMonitor';
import { browserPhotoCompressor } from './photoCompressor';
import { browserSecureStorage } from './secureStorage';
import { browserSharing } from './sharing';
import { createHttpCrmServer } from '../../mobile/src/services/api/httpCrmServer';
import type { AppServices } from '../../mobile/src/services/AppServices';
import { nativeKeyValueStorage } from '../../mobile/src/services/device/keyValueStorage';
import { apiPort } from '../apiPort';

/** The `apiUrl` query parameter lets one bundle serve any number of test servers. */
function findApiUrl(): string {
  const requestedUrl = new URLSearchParams(location.search).get('apiUrl');
  return requestedUrl ?? `http://${location.hostname}:${apiPort}`;
}

export async function createBrowserServices(): Promise<AppServices> {
  const apiUrl = findApiUrl();
  return {
    server: createHttpCrmServer(apiUrl, browserFileTransfer),
    device: {
      camera: browserCamera,
      dialer: browserDialer,
      filePicker: browserFilePicker,
      fileStorage: await openBrowserFileStorage(),
      haptics: { signalSuccess: () => Promise.resolve(recordDeviceEvent('vibration', 'success')) },
      keyValueStorage: nativeKeyValueStorage,
      networkMonitor: createBrowserNetworkMonitor(apiUrl),
      photoCompressor: browserPhotoCompressor,
      secureStorage: browserSecureStorage,
      sharing: browserSharing,
      generateUuid: randomUUID,
    },
  };
}

import Constants from 'expo-constants';

import { apiPort } from './apiPort';
import { createHttpCrmServer } from '../mobile/src/services/api/httpCrmServer';
import type { AppServices } from '../mobile/src/services/AppServices';
import { createNativeDeviceServices } from '../mobile/src/services/device/deviceServices';
import { nativeFileTransfer } from '../mobile/src/services/device/fileTransfer';

/** The API runs on the computer from which the phone loaded this bundle. */
function findApiUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (hostUri === undefined) {
    throw new Error('expoConfig.hostUri is undefined: load the app from `npm run dev`');
  }
  return `http://${new URL(`http://${hostUri}`).hostname}:${apiPort}`;
}

export function createPhoneServices(): AppServices {
  const apiUrl = findApiUrl();
  return {
    server: createHttpCrmServer(apiUrl, nativeFileTransfer),
    device: createNativeDeviceServices(apiUrl),
  };
}

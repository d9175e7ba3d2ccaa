import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { parseApiUrl } from './src/services/api/apiUrl';
import { createHttpCrmServer } from './src/services/api/httpCrmServer';
import { createNativeDeviceServices } from './src/services/device/deviceServices';
import { nativeFileTransfer } from './src/services/device/fileTransfer';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

const services = {
  server: createHttpCrmServer(apiUrl, nativeFileTransfer),
  device: createNativeDeviceServices(apiUrl),
};

registerRootComponent(() => createElement(App, { services }));

import type { CrmServer } from './api/CrmApi';
import type { DeviceServices } from './device/deviceServices';

/** Everything outside JavaScript that the app uses. An entry point passes it to `App`. */
export interface AppServices {
  server: CrmServer;
  device: DeviceServices;
}

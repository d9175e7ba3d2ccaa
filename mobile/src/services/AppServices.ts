import type { CrmServer } from './api/CrmApi';
import type { DeviceServices } from './device/deviceServices';

/** Everything outside JavaScript that the app uses. An entry point passes it to `App`. */
export interface AppServices {
  server: CrmServer;
  device: DeviceServices;
}

export type SessionDevice = Pick<
  DeviceServices,
  'fileStorage' | 'keyValueStorage' | 'networkMonitor' | 'secureStorage'
>;

/** The services that a session needs. None of them has a user interface. */
export interface SessionServices {
  server: CrmServer;
  device: SessionDevice;
}

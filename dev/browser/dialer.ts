import { recordDeviceEvent } from './deviceState';
import { runInBackground, showSystemDialog } from './systemDialog';
import type { Dialer } from '../../mobile/src/services/device/dialer';

export const browserDialer: Dialer = {
  canPlaceCalls: () => Promise.resolve(true),

  openDialer(phoneNumber) {
    recordDeviceEvent('call', phoneNumber);
    void runInBackground(() => showSystemDialog(`Calling ${phoneNumber}`, ['End call']));
    return Promise.resolve();
  },
};

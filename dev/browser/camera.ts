import { deviceStateKeys, recordDeviceEvent } from './deviceState';
import { runInBackground, showSystemDialog } from './systemDialog';
import { Viewfinder } from './Viewfinder';
import type { Camera, CameraPermission } from '../../mobile/src/services/device/camera';

function readPermission(): CameraPermission {
  const permission = localStorage.getItem(deviceStateKeys.cameraPermission);
  return permission === 'granted' || permission === 'denied' ? permission : 'requestable';
}

async function promptForPermission(message: string) {
  const answer = await showSystemDialog(message, ['Allow', 'Deny']);
  localStorage.setItem(deviceStateKeys.cameraPermission, answer === 'Allow' ? 'granted' : 'denied');
}

/** As on iOS, one denial is final until it is changed in the settings. */
export const browserCamera: Camera = {
  getPermission: () => Promise.resolve(readPermission()),

  async requestPermission() {
    if (readPermission() === 'requestable') {
      await promptForPermission('Allow Tillside to use the camera?');
    }
    return readPermission();
  },

  openSettings() {
    recordDeviceEvent('settings', 'camera');
    void runInBackground(() => promptForPermission('Settings: camera access for Tillside'));
    return Promise.resolve();
  },

  Viewfinder,
};

import { recordDeviceEvent } from './deviceState';
import type { LocalFile } from '../../mobile/src/domain/localFile';
import type { Sharing } from '../../mobile/src/services/device/sharing';

function startDownload(uri: string, fileName: string) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

function downloadFile({ uri, name }: LocalFile) {
  recordDeviceEvent('sharedFile', name);
  startDownload(uri, name);
  return Promise.resolve();
}

/** Saves as a download whatever a phone would hand to another app. */
export const browserSharing: Sharing = {
  shareText(text) {
    recordDeviceEvent('sharedText', text);
    startDownload(URL.createObjectURL(new Blob([text])), 'shared.txt');
    return Promise.resolve();
  },

  shareFile: downloadFile,
  openFile: downloadFile,
};

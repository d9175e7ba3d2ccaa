import axios from 'axios';

import { readBlob } from './readBlob';
import type { FileTransfer } from '../../mobile/src/services/device/fileTransfer';
import { uploadBlob } from '../uploadBlob';

export const browserFileTransfer: FileTransfer = {
  uploadFile: async (request, file) => uploadBlob(request, await readBlob(file.uri), file.name),

  async downloadFile({ url, headers, signal, onProgress }, attachment) {
    const response = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ loaded }) => onProgress(loaded / attachment.size_bytes),
    });
    return URL.createObjectURL(response.data);
  },
};

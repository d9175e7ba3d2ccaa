import axios from 'axios';

import type { TransferRequest } from '../mobile/src/services/device/fileTransfer';

/** The upload of `FileTransfer`, for both the browser and Node. */
export async function uploadBlob(
  { url, headers, signal, onProgress }: TransferRequest,
  blob: Blob,
  fileName: string,
): Promise<{ status: number; body: string }> {
  const form = new FormData();
  form.append('file', blob, fileName);
  const response = await axios.post<string>(url, form, {
    headers,
    signal,
    responseType: 'text',
    validateStatus: null,
    // In Node, following redirects buffers the whole body, which would falsify the progress.
    maxRedirects: 0,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return { status: response.status, body: response.data };
}

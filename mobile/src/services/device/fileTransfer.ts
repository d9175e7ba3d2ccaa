import { File, UploadType } from 'expo-file-system';

import { allocateExportFile } from './exportFile';
import type { LocalFile } from '../../domain/localFile';
import type { Attachment } from '../../domain/models';

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface FileTransfer {
  /** Posts `file` as the multipart part "file". Resolves for every HTTP status. */
  uploadFile(request: TransferRequest, file: LocalFile): Promise<{ status: number; body: string }>;
  /** Returns the URI of the downloaded file. Rejects for a status other than 2xx. */
  downloadFile(request: TransferRequest, attachment: Attachment): Promise<string>;
}

export const nativeFileTransfer: FileTransfer = {
  uploadFile: ({ url, headers, signal, onProgress }, file) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // The server detects the type, and iOS writes this value into the part's header unescaped.
      mimeType: 'application/octet-stream',
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(Math.min(bytesSent / file.sizeBytes, 1)),
    }),

  async downloadFile({ url, headers, signal, onProgress }, attachment) {
    const file = await File.downloadFileAsync(url, allocateExportFile(attachment.file_name), {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten / attachment.size_bytes),
    });
    return file.uri;
  },
};

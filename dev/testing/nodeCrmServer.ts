import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import axios from 'axios';
import { WebSocket } from 'ws';

import type { CrmServer } from '../../mobile/src/services/api/CrmApi';
import { createHttpCrmServer } from '../../mobile/src/services/api/httpCrmServer';
import type { FileTransfer } from '../../mobile/src/services/device/fileTransfer';
import { uploadBlob } from '../uploadBlob';

// Node has a global WebSocket from version 22.
if (!('WebSocket' in globalThis)) Object.assign(globalThis, { WebSocket });

/** Returns the `file:` URI of a new file in `directory`. */
export async function writeTemporaryFile(
  directory: string,
  content: Uint8Array | string,
): Promise<string> {
  const filePath = path.join(directory, randomUUID());
  await writeFile(filePath, content);
  return pathToFileURL(filePath).href;
}

function createNodeFileTransfer(downloadDirectory: string): FileTransfer {
  return {
    async uploadFile(request, file) {
      const content = await readFile(fileURLToPath(file.uri));
      return uploadBlob(request, new Blob([content]), file.name);
    },

    async downloadFile({ url, headers, signal, onProgress }, attachment) {
      const response = await axios.get<Buffer>(url, {
        headers,
        signal,
        responseType: 'arraybuffer',
        onDownloadProgress: ({ loaded }) => onProgress(loaded / attachment.size_bytes),
      });
      return writeTemporaryFile(downloadDirectory, response.data);
    },
  };
}

/** The app's real HTTP client, with local files addressed by `file:` URIs. */
export function createNodeCrmServer(apiUrl: string, downloadDirectory: string): CrmServer {
  return createHttpCrmServer(apiUrl, createNodeFileTransfer(downloadDirectory));
}

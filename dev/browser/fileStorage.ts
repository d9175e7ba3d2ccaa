import { createStore, del, entries, set } from 'idb-keyval';

import { readBlob } from './readBlob';
import type { FileStorage } from '../../mobile/src/services/device/fileStorage';

/** Keeps files in IndexedDB. It lists them at the start, because `FileStorage` reads synchronously. */
export async function openBrowserFileStorage(): Promise<FileStorage> {
  const store = createStore('device', 'files');
  const storedFiles = await entries<string, Blob>(store);
  const urisByPath = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  return {
    async storeFile(sourceUri, relativePath) {
      await set(relativePath, await readBlob(sourceUri), store);
      urisByPath.set(relativePath, sourceUri);
    },

    hasFile: (relativePath) => urisByPath.has(relativePath),

    resolveUri: (relativePath) => urisByPath.get(relativePath) ?? `blob:${relativePath}`,

    deleteFile(relativePath) {
      urisByPath.delete(relativePath);
      void del(relativePath, store);
    },

    // Images and downloads exist in memory only.
    clearCaches: () => Promise.resolve(),
  };
}

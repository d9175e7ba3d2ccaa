import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { cacheDirectoryNames, deleteCacheDirectory } from './cacheDirectories';

/** Durable files, addressed by relative path because an iOS update moves the app's container. */
export interface FileStorage {
  /** Moves a picked or captured file out of the cache, which the system may purge. */
  storeFile(sourceUri: string, relativePath: string): Promise<void>;
  hasFile(relativePath: string): boolean;
  resolveUri(relativePath: string): string;
  /** Does nothing when the file is absent. */
  deleteFile(relativePath: string): void;
  /** Removes cached images, downloads, and the copies that the camera and picker leave. */
  clearCaches(): Promise<void>;
}

export const nativeFileStorage: FileStorage = {
  async storeFile(sourceUri, relativePath) {
    const destination = new File(Paths.document, relativePath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination);
  },

  hasFile: (relativePath) => new File(Paths.document, relativePath).exists,

  resolveUri: (relativePath) => new File(Paths.document, relativePath).uri,

  deleteFile(relativePath) {
    const file = new File(Paths.document, relativePath);
    if (file.exists) file.delete();
  },

  async clearCaches() {
    for (const name of Object.values(cacheDirectoryNames)) deleteCacheDirectory(name);
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};

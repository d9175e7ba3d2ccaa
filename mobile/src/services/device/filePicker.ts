import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { cacheDirectoryNames, deleteCacheDirectory } from './cacheDirectories';
import type { LocalFile } from '../../domain/localFile';

export interface FilePicker {
  /**
   * Returns copies in the cache, or none when the user cancels or a picker is already open. The
   * next call deletes the copies that were not moved elsewhere.
   */
  pickFiles(): Promise<LocalFile[]>;
}

export function createNativeFilePicker(): FilePicker {
  let isOpen = false;
  return {
    async pickFiles() {
      if (isOpen) return [];
      isOpen = true;
      try {
        deleteCacheDirectory(cacheDirectoryNames.documentPicker);
        const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
        return (assets ?? []).map(({ uri, name, mimeType }) => ({
          uri,
          name,
          mime: mimeType ?? 'application/octet-stream',
          // The picker's own size is absent for some document providers.
          sizeBytes: new File(uri).size,
        }));
      } finally {
        isOpen = false;
      }
    },
  };
}

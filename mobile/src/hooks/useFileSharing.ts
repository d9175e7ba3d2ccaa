import { useNavigation } from '@react-navigation/native';

import { useApp } from './useApp';
import { useSession } from './useSession';
import type { StoredFile } from '../domain/localFile';
import type { Attachment } from '../domain/models';
import type { ProgressListener } from '../services/api/CrmApi';

export type FileSource = { attachment: Attachment } | { file: StoredFile };

/** Returns a function that passes a file to the system. It downloads an attachment first. */
export function useFileSharing(method: 'shareFile' | 'openFile' = 'shareFile') {
  const { fileStorage, sharing } = useApp().device;
  const navigation = useNavigation();
  const { api } = useSession();
  return async function exportFile(
    source: FileSource,
    onProgress: ProgressListener = () => undefined,
  ) {
    if ('attachment' in source) {
      const file = await api.downloadAttachment(source.attachment, onProgress);
      // The user may have left during a slow download.
      if (navigation.isFocused()) await sharing[method](file);
      return;
    }
    const { relativePath, name, mime, sizeBytes } = source.file;
    await sharing[method]({ uri: fileStorage.resolveUri(relativePath), name, mime, sizeBytes });
  };
}

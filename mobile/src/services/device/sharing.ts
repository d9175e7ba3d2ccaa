import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { allocateExportFile } from './exportFile';
import type { LocalFile } from '../../domain/localFile';

export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Opens the system share sheet for a copy of `file` that has its `name`. */
  shareFile(file: LocalFile): Promise<void>;
  /** Opens such a copy in an Android viewer app. With no viewer, and on iOS, it shares the copy. */
  openFile(file: LocalFile): Promise<void>;
}

/** `Intent.FLAG_GRANT_READ_URI_PERMISSION` */
const grantReadPermissionFlag = 1;

async function createNamedCopy({ uri, name }: LocalFile): Promise<File> {
  const namedCopy = allocateExportFile(name);
  await new File(uri).copy(namedCopy);
  return namedCopy;
}

function showShareSheet(namedCopy: File, mime: string): Promise<void> {
  return shareAsync(namedCopy.uri, { mimeType: mime, dialogTitle: namedCopy.name });
}

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  shareFile: async (file) => showShareSheet(await createNamedCopy(file), file.mime),

  async openFile(file) {
    const namedCopy = await createNamedCopy(file);
    if (Platform.OS !== 'android') return showShareSheet(namedCopy, file.mime);
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        data: namedCopy.contentUri,
        type: file.mime,
        flags: grantReadPermissionFlag,
      });
    } catch {
      await showShareSheet(namedCopy, file.mime);
    }
  },
};

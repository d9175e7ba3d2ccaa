import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { allocateExportFile } from './exportFile';
import type { LocalFile } from '../../domain/localFile';

export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Opens the system share sheet for a copy of `file` that has its `name`. */
  shareFile(file: LocalFile): Promise<void>;
}

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ uri, name, mime }) {
    const namedCopy = allocateExportFile(name);
    await new File(uri).copy(namedCopy);
    await shareAsync(namedCopy.uri, { mimeType: mime, dialogTitle: name });
  },
};

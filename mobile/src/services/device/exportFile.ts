import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { exportDirectoryName } from './fileStorage';
import { sanitizeFileName } from '../../domain/localFile';

/** Returns an unused cache location whose last segment is `fileName`. */
export function allocateExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, exportDirectoryName, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, sanitizeFileName(fileName));
}

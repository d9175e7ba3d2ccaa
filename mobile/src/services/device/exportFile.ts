import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { cacheDirectoryNames } from './cacheDirectories';
import { sanitizeFileName } from '../../domain/localFile';
import { truncateFileNameToBytes } from '../../domain/truncateFileName';

/** The receiving app may read a shared file well after the share sheet has closed. */
const exportLifetimeMs = 60 * 60 * 1000;

/** The name of each entry starts with its creation time in epoch milliseconds. */
function deleteExpiredExports(exportRoot: Directory): void {
  for (const entry of exportRoot.exists ? exportRoot.list() : []) {
    if (Date.now() - Number.parseInt(entry.name, 10) > exportLifetimeMs) entry.delete();
  }
}

/** Returns an unused cache location, named `fileName`, for a file that another app will read. */
export function allocateExportFile(fileName: string): File {
  const exportRoot = new Directory(Paths.cache, cacheDirectoryNames.exports);
  deleteExpiredExports(exportRoot);
  const directory = new Directory(exportRoot, `${Date.now()}-${randomUUID()}`);
  directory.create({ intermediates: true });
  // `new File(directory, name)` leaves [ ] ^ | unescaped, and Android's java.net.URI rejects them.
  const encodedName = encodeURIComponent(truncateFileNameToBytes(sanitizeFileName(fileName)));
  return new File(`${directory.uri}/${encodedName}`);
}

import { File, Paths } from 'expo-file-system';

/** Writes to the in-memory file system with which jest-expo replaces the native module. */
export function createCacheFile(relativePath: string, content = 'content'): File {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

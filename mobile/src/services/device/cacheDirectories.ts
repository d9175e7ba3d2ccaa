import { Directory, Paths } from 'expo-file-system';

/** The cache directories that can hold customer data. All but `exports` are named by Expo modules. */
export const cacheDirectoryNames = {
  exports: 'exports',
  camera: 'Camera',
  documentPicker: 'DocumentPicker',
  imageManipulator: 'ImageManipulator',
  /** iOS writes each multipart body here, and leaves it when the app is killed during the upload. */
  uploadBodies: 'uploads',
} as const;

export function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

import { File } from 'expo-file-system';
import { Image } from 'expo-image';

import { nativeFileStorage } from './fileStorage';
import { createCacheFile } from '../../../../dev/testing/testFiles';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

test('storeFile moves a cached file into a new directory of the documents', async () => {
  const source = createCacheFile('DocumentPicker/बिल 50%.pdf', 'invoice');

  await nativeFileStorage.storeFile(source.uri, 'users/1/attachments/moved');

  expect(new File(nativeFileStorage.resolveUri('users/1/attachments/moved')).textSync()).toBe(
    'invoice',
  );
  expect(source.exists).toBe(false);
});

test('deleteFile removes a stored file', async () => {
  await nativeFileStorage.storeFile(createCacheFile('photo.jpg').uri, 'users/1/deleted');

  nativeFileStorage.deleteFile('users/1/deleted');

  expect(nativeFileStorage.hasFile('users/1/deleted')).toBe(false);
});

test('deleteFile ignores an absent file', () => {
  expect(() => nativeFileStorage.deleteFile('users/1/absent')).not.toThrow();
});

test.each(['exports', 'Camera', 'DocumentPicker', 'ImageManipulator', 'uploads'])(
  'clearCaches removes the files in %s',
  async (directoryName) => {
    const file = createCacheFile(`${directoryName}/photo.jpg`);

    await nativeFileStorage.clearCaches();

    expect(file.exists).toBe(false);
  },
);

test('clearCaches empties both image caches', async () => {
  jest.clearAllMocks();

  await nativeFileStorage.clearCaches();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
});

test('clearCaches keeps stored files', async () => {
  await nativeFileStorage.storeFile(createCacheFile('Camera/photo.jpg').uri, 'users/1/unsent');

  await nativeFileStorage.clearCaches();

  expect(nativeFileStorage.hasFile('users/1/unsent')).toBe(true);
});

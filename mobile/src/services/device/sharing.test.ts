import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { nativeSharing } from './sharing';
import { createCacheFile } from '../../../../dev/testing/testFiles';

jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileDetails = { name: 'बिल 50%.pdf', mime: 'application/pdf', sizeBytes: 7 };

test('shareFile shares a copy that has the original name and type', async () => {
  const { uri } = createCacheFile('stored', 'invoice');

  await nativeSharing.shareFile({ ...fileDetails, uri });

  const [sharedUri = '', options] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect(new File(sharedUri).name).toBe('बिल 50%.pdf');
  expect(new File(sharedUri).textSync()).toBe('invoice');
  expect(options?.mimeType).toBe('application/pdf');
});

test('shareFile keeps the source, which may still await its upload', async () => {
  const source = createCacheFile('stored');

  await nativeSharing.shareFile({ ...fileDetails, uri: source.uri });

  expect(source.exists).toBe(true);
});

test('shareText opens the share sheet with the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeSharing.shareText('Jar replaced.');

  expect(share).toHaveBeenCalledWith({ message: 'Jar replaced.' });
});

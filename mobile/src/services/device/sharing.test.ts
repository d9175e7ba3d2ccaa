import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { nativeSharing } from './sharing';
import { createCacheFile } from '../../../../dev/testing/testFiles';

jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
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

describe('openFile', () => {
  async function openFileOn(platform: 'android' | 'ios') {
    const platformMock = jest.replaceProperty(Platform, 'OS', platform);
    await nativeSharing.openFile({ ...fileDetails, uri: createCacheFile('stored').uri });
    platformMock.restore();
  }

  beforeEach(() => jest.clearAllMocks());

  test('Android starts a viewer with read access to the file', async () => {
    jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://exports/bill');

    await openFileOn('android');

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://exports/bill',
      type: 'application/pdf',
      flags: 1,
    });
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('Android shares a file that no app can view', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('no activity found'));

    await openFileOn('android');

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('iOS shares the file', async () => {
    await openFileOn('ios');

    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect(startActivityAsync).not.toHaveBeenCalled();
  });
});

import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { createNativeFilePicker } from './filePicker';
import { createCacheFile } from '../../../../dev/testing/testFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const getDocumentMock = jest.mocked(getDocumentAsync);

function mockPickedAsset(fields: Partial<DocumentPickerAsset>) {
  const { uri } = createCacheFile('picked.pdf', '12345');
  const asset = { uri, name: 'bill.pdf', lastModified: 0, ...fields };
  getDocumentMock.mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => {
  getDocumentMock.mockReset().mockResolvedValue({ canceled: true, assets: null });
});

test('a picked file keeps its name and type', async () => {
  mockPickedAsset({ name: 'बिल 50%.pdf', mimeType: 'application/pdf' });

  const files = await createNativeFilePicker().pickFiles();

  expect(files).toMatchObject([{ name: 'बिल 50%.pdf', mime: 'application/pdf' }]);
});

test('a file with no reported size or type gets its size on disk and the generic type', async () => {
  mockPickedAsset({ size: undefined, mimeType: undefined });

  const files = await createNativeFilePicker().pickFiles();

  expect(files).toMatchObject([{ sizeBytes: 5, mime: 'application/octet-stream' }]);
});

test('cancelling returns no files', async () => {
  expect(await createNativeFilePicker().pickFiles()).toEqual([]);
});

test('a second call does not open a second picker', async () => {
  const picker = createNativeFilePicker();

  await Promise.all([picker.pickFiles(), picker.pickFiles()]);

  expect(getDocumentMock).toHaveBeenCalledTimes(1);
});

test('the picker opens again after a failure', async () => {
  const picker = createNativeFilePicker();
  mockPickedAsset({});
  getDocumentMock.mockRejectedValueOnce(new Error('copy failed'));
  await expect(picker.pickFiles()).rejects.toThrow('copy failed');

  expect(await picker.pickFiles()).toHaveLength(1);
});

test('opening the picker deletes the unused copies of the previous pick', async () => {
  const refusedCopy = createCacheFile('DocumentPicker/video.mp4');

  await createNativeFilePicker().pickFiles();

  expect(refusedCopy.exists).toBe(false);
});

import { File, UploadType } from 'expo-file-system';

import { nativeFileTransfer } from './fileTransfer';
import { createCacheFile } from '../../../../dev/testing/testFiles';
import type { Attachment } from '../../domain/models';

jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));

const upload = jest.spyOn(File.prototype, 'upload');

const attachment: Attachment = {
  id: 'attachment-1',
  note_id: 'note-1',
  file_name: 'बिल [50%] #2.pdf',
  mime: 'application/pdf',
  size_bytes: 1000,
  upload_state: 'uploaded',
  has_thumbnail: false,
};

function buildRequest(signal = new AbortController().signal) {
  const headers = { Authorization: 'Bearer token' };
  return { url: 'https://example.com/file', headers, signal, onProgress: jest.fn() };
}

function createLocalFile() {
  const { uri } = createCacheFile('stored');
  return { uri, name: 'bill.pdf', mime: 'application/pdf', sizeBytes: 1000 };
}

test('an upload is a foreground multipart request with the part "file"', async () => {
  const request = buildRequest();

  await nativeFileTransfer.uploadFile(request, createLocalFile());

  expect(upload).toHaveBeenLastCalledWith(
    request.url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      sessionType: 'foreground',
      headers: request.headers,
    }),
  );
});

test('an upload resolves with an error status and its body', async () => {
  upload.mockResolvedValueOnce({ status: 401, body: '{"code":"invalid_token"}', headers: {} });

  const response = await nativeFileTransfer.uploadFile(buildRequest(), createLocalFile());

  expect(response).toMatchObject({ status: 401, body: '{"code":"invalid_token"}' });
});

test('upload progress stops at 1 although the multipart body is larger than the file', async () => {
  const request = buildRequest();
  upload.mockImplementationOnce((_url, options) => {
    options?.onProgress?.({ bytesSent: 250, totalBytes: 1200 });
    options?.onProgress?.({ bytesSent: 1200, totalBytes: 1200 });
    return Promise.resolve({ status: 200, body: '{}', headers: {} });
  });

  await nativeFileTransfer.uploadFile(request, createLocalFile());

  expect(request.onProgress.mock.calls).toEqual([[0.25], [1]]);
});

test('an aborted upload rejects', async () => {
  const controller = new AbortController();
  controller.abort();

  const result = nativeFileTransfer.uploadFile(buildRequest(controller.signal), createLocalFile());

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});

test('a download is saved under the name of the attachment', async () => {
  const file = new File(await nativeFileTransfer.downloadFile(buildRequest(), attachment));

  expect(file.exists).toBe(true);
  expect(file.name).toBe(attachment.file_name);
});

test('download progress is a fraction of the size of the attachment', async () => {
  const request = buildRequest();

  const file = new File(await nativeFileTransfer.downloadFile(request, attachment));

  expect(request.onProgress).toHaveBeenLastCalledWith(file.size / attachment.size_bytes);
});

test('an aborted download rejects', async () => {
  const controller = new AbortController();
  controller.abort();

  const result = nativeFileTransfer.downloadFile(buildRequest(controller.signal), attachment);

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});

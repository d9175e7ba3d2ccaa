import { buildAuthorizationHeader, type Authorizer } from './authorizer';
import type { CrmApi, ProgressListener } from './CrmApi';
import { decodeResponse } from './httpResponse';
import { requestTimeoutMs, runWithTimeout } from './runWithTimeout';
import type { FileTransfer, TransferRequest } from '../device/fileTransfer';

/** Upload progress ends when the last bytes enter the socket's buffer, long before they arrive. */
const sendBufferTimeoutMs = 60_000;

export type AttachmentTransfers = Pick<
  CrmApi,
  'uploadAttachment' | 'downloadAttachment' | 'getImageSource'
>;

interface AttachmentTransferOptions {
  baseUrl: string;
  authorizer: Authorizer;
  fileTransfer: FileTransfer;
  sessionSignal: AbortSignal;
  /** Makes a JSON request, which renews an expired access token. */
  verifySession: () => Promise<unknown>;
}

export function createAttachmentTransfers({
  baseUrl,
  authorizer,
  fileTransfer,
  sessionSignal,
  verifySession,
}: AttachmentTransferOptions): AttachmentTransfers {
  /** Progress restarts the timeout, so a large file can take as long as a slow link needs. */
  function runTransfer<Result>(
    {
      path,
      accessToken,
      onProgress,
    }: { path: string; accessToken?: string; onProgress: ProgressListener },
    transfer: (request: TransferRequest) => Promise<Result>,
  ): Promise<Result> {
    return runWithTimeout(sessionSignal, (signal, restartTimeout) =>
      transfer({
        url: `${baseUrl}${path}`,
        headers: buildAuthorizationHeader(accessToken),
        signal,
        onProgress(fraction) {
          restartTimeout(fraction < 1 ? requestTimeoutMs : sendBufferTimeoutMs);
          onProgress(fraction);
        },
      }),
    );
  }

  return {
    uploadAttachment: ({ noteId, attachmentId, file, onProgress }) =>
      authorizer.sendAuthorized(async (accessToken) => {
        const path = `/notes/${noteId}/attachments?attachment_id=${attachmentId}`;
        return decodeResponse(
          await runTransfer({ path, accessToken, onProgress }, (request) =>
            fileTransfer.uploadFile(request, file),
          ),
        );
      }),

    async downloadAttachment(attachment, onProgress) {
      // The native downloader reports no HTTP status, so it cannot detect an expired token.
      await verifySession();
      const path = `/attachments/${attachment.id}/content`;
      const accessToken = authorizer.getAccessToken();
      const uri = await runTransfer({ path, accessToken, onProgress }, (request) =>
        fileTransfer.downloadFile(request, attachment),
      );
      return {
        uri,
        name: attachment.file_name,
        mime: attachment.mime,
        sizeBytes: attachment.size_bytes,
      };
    },

    getImageSource: (attachmentId, variant) => ({
      uri: `${baseUrl}/attachments/${attachmentId}/${variant}`,
      headers: buildAuthorizationHeader(authorizer.getAccessToken()),
      cacheKey: `${attachmentId}-${variant}`,
    }),
  };
}

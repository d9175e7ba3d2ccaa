import { createAttachmentTransfers } from './attachmentTransfers';
import { createAuthorizer } from './authorizer';
import type { CrmServer } from './CrmApi';
import { openEventStream } from './eventStream';
import { createJsonClient } from './jsonClient';
import { createJsonRoutes } from './jsonRoutes';
import type { FileTransfer } from '../device/fileTransfer';

/** `baseUrl` has no trailing slash. */
export function createHttpCrmServer(baseUrl: string, fileTransfer: FileTransfer): CrmServer {
  const sendRequest = createJsonClient(baseUrl);
  const eventsUrl = `${baseUrl.replace(/^http/, 'ws')}/events`;

  return {
    createSession: (login) => sendRequest('POST', '/auth/login', { body: login }),

    getProfile: (accessToken) => sendRequest('GET', '/me', { accessToken }),

    revokeSession: (refreshToken) =>
      sendRequest('POST', '/auth/logout', { body: { refresh_token: refreshToken } }),

    createApi(credentials) {
      const sessionSignal = credentials.signal;
      const authorizer = createAuthorizer(credentials, (refreshToken) =>
        sendRequest('POST', '/auth/refresh', {
          body: { refresh_token: refreshToken },
          sessionSignal,
        }),
      );
      const jsonRoutes = createJsonRoutes((method, path, options) =>
        authorizer.sendAuthorized((accessToken) =>
          sendRequest(method, path, { ...options, accessToken, sessionSignal }),
        ),
      );
      return {
        ...jsonRoutes,
        ...createAttachmentTransfers({
          baseUrl,
          authorizer,
          fileTransfer,
          sessionSignal,
          verifySession: () => jsonRoutes.getProfile(),
        }),
        subscribeToEvents: (listener) =>
          openEventStream({ url: eventsUrl, authorizer, sessionSignal, listener }),
      };
    },
  };
}

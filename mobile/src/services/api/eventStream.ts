import type { Authorizer } from './authorizer';
import { CrmError } from './CrmError';
import { computeBackoffDelayMs } from '../../domain/backoff';
import type { LiveEvent } from '../../domain/models';

const invalidTokenCloseCode = 4401;

/** Two missed heartbeats. A phone's WebSocket has no read timeout of its own. */
const heartbeatTimeoutMs = 45_000;

interface EventStreamOptions {
  url: string;
  authorizer: Authorizer;
  sessionSignal: AbortSignal;
  listener: (event: LiveEvent) => void;
}

/** Keeps a WebSocket open until the returned function is called or the session ends. */
export function openEventStream({
  url,
  authorizer,
  sessionSignal,
  listener,
}: EventStreamOptions): () => void {
  let isClosed = sessionSignal.aborted;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: (() => void) | undefined;

  /** Settles when the connection ends, and rejects when the server refuses `accessToken`. */
  function receiveEvents(accessToken: string): Promise<void> {
    if (isClosed) return Promise.resolve();
    return new Promise((resolve, reject) => {
      const socket = new WebSocket(url);
      let heartbeatTimer = setTimeout(disconnectSocket, heartbeatTimeoutMs);

      // A dead connection may never report its close, so this does not wait for that event.
      function disconnectSocket() {
        clearTimeout(heartbeatTimer);
        socket.onmessage = null;
        socket.onclose = null;
        // Android ignores a close during the handshake.
        socket.onopen = () => socket.close();
        socket.close();
        resolve();
      }

      closeSocket = disconnectSocket;
      socket.onopen = () => socket.send(JSON.stringify({ access_token: accessToken }));
      socket.onerror = disconnectSocket;
      socket.onclose = ({ code }) => {
        if (code === invalidTokenCloseCode) {
          reject(new CrmError('invalid_token', `WebSocket closed with code ${code}`));
        }
        disconnectSocket();
      };
      socket.onmessage = ({ data }: { data: string }) => {
        clearTimeout(heartbeatTimer);
        heartbeatTimer = setTimeout(disconnectSocket, heartbeatTimeoutMs);
        failureCount = 0;
        const event = JSON.parse(data) as LiveEvent;
        if (event.type !== 'heartbeat') listener(event);
      };
    });
  }

  function scheduleReconnect() {
    if (isClosed) return;
    failureCount += 1;
    reconnectTimer = setTimeout(connectSocket, computeBackoffDelayMs(failureCount));
  }

  function connectSocket() {
    authorizer.sendAuthorized(receiveEvents).then(scheduleReconnect, scheduleReconnect);
  }

  function closeStream() {
    isClosed = true;
    sessionSignal.removeEventListener('abort', closeStream);
    clearTimeout(reconnectTimer);
    closeSocket?.();
  }

  sessionSignal.addEventListener('abort', closeStream);
  connectSocket();
  return closeStream;
}

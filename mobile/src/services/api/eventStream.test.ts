import { createAuthorizer } from './authorizer';
import { openEventStream } from './eventStream';

interface FakeSocket {
  send: jest.Mock;
  close: jest.Mock;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
}

async function openTestStream() {
  const sockets: FakeSocket[] = [];
  Reflect.set(globalThis, 'WebSocket', function createSocket() {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
  const session = new AbortController();
  const listener = jest.fn();
  const authorizer = createAuthorizer(
    {
      accessToken: 'first',
      refreshToken: 'refresh',
      signal: session.signal,
      saveRefreshToken: jest.fn(),
      onSessionRejected: jest.fn(),
    },
    () => Promise.resolve({ access_token: 'second', refresh_token: 'refresh', expires_in: 900 }),
  );
  openEventStream({
    url: 'wss://example.com/events',
    authorizer,
    sessionSignal: session.signal,
    listener,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { sockets, session, listener };
}

test('every event except a heartbeat reaches the listener', async () => {
  const { sockets, listener } = await openTestStream();

  sockets[0]?.onmessage?.({ data: '{"type":"ready"}' });
  sockets[0]?.onmessage?.({ data: '{"type":"heartbeat"}' });

  expect(listener.mock.calls).toEqual([[{ type: 'ready' }]]);
});

test('a dropped connection is opened again within a second', async () => {
  const { sockets } = await openTestStream();

  sockets[0]?.onclose?.({ code: 1006 });
  await jest.advanceTimersByTimeAsync(1000);

  expect(sockets).toHaveLength(2);
});

test('a connection that misses two heartbeats is replaced', async () => {
  const { sockets } = await openTestStream();

  await jest.advanceTimersByTimeAsync(46_000);

  expect(sockets).toHaveLength(2);
});

test('a refused token is renewed for the next connection', async () => {
  const { sockets } = await openTestStream();

  sockets[0]?.onclose?.({ code: 4401 });
  await jest.advanceTimersByTimeAsync(0);
  sockets[1]?.onopen?.();

  expect(sockets[1]?.send).toHaveBeenCalledWith('{"access_token":"second"}');
});

test('the end of the session closes the connection permanently', async () => {
  const { sockets, session } = await openTestStream();

  session.abort();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets.map((socket) => socket.close.mock.calls.length)).toEqual([1]);
});

test('a handshake that completes after the session has ended sends no token', async () => {
  const { sockets, session } = await openTestStream();

  session.abort();
  sockets[0]?.onopen?.();

  expect(sockets[0]?.send).not.toHaveBeenCalled();
});

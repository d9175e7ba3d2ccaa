import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export const faults = ['dropRequest', 'truncateBody', 'dropResponse', 'unavailable'] as const;

export type Fault = (typeof faults)[number];

/** A loopback proxy to `targetUrl`. `selectFault` decides the fate of each request by its path. */
export async function startFaultProxy(
  targetUrl: string,
  selectFault: (path: string) => Fault | undefined,
) {
  async function forwardRequest(incoming: IncomingMessage, outgoing: ServerResponse) {
    const { method, headers, url: path = '' } = incoming;
    const body = await buffer(incoming);
    const fault = selectFault(path);
    if (fault === 'dropRequest') return outgoing.destroy();
    if (fault === 'unavailable') return outgoing.writeHead(503).end();

    const upstream = request(`${targetUrl}${path}`, { method, headers, agent: false });
    upstream.on('error', () => outgoing.destroy());
    upstream.on('response', (response) => {
      if (fault === undefined) {
        response.pipe(outgoing.writeHead(response.statusCode ?? 502, response.headers));
      } else {
        response.destroy();
        outgoing.destroy();
      }
    });
    if (fault !== 'truncateBody') return upstream.end(body);
    return upstream.write(body.subarray(0, body.length / 2), () => upstream.destroy());
  }

  const server = createServer((incoming, outgoing) => {
    forwardRequest(incoming, outgoing).catch(() => outgoing.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopProxy() {
      server.close();
      server.closeAllConnections();
    },
  };
}

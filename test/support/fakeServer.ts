import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { FakeMinistry } from '../../dev/registry/fakeMinistry';

/** Serves the fake ministry over HTTP on a free loopback port. */
export async function startFakeServer(ministry: FakeMinistry) {
  const receivedHeaders: IncomingHttpHeaders[] = [];
  const server = createServer(async (request, response) => {
    receivedHeaders.push(request.headers);
    const { searchParams } = new URL(request.url ?? '', 'http://127.0.0.1');
    const { status, contentType, body } = await ministry.answer(searchParams);
    response.writeHead(status, { 'Content-Type': contentType }).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${port}/api/3/action/datastore_search`,
    receivedHeaders,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

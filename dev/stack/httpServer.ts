import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Starts an HTTP server. Port 0 selects a free port. */
export async function startHttpServer(listener: RequestListener, requestedPort = 0, bindAddress = LOOPBACK) {
  const server = createServer(listener).listen(requestedPort, bindAddress);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: `http://${LOOPBACK}:${port}`,
    closeConnections: () => server.closeAllConnections(),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Starts a loopback TCP proxy to `databaseUrl`, so that a test can cause an outage of its own. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = [];
  const proxy = createServer((clientSocket) => {
    const databaseSocket = connect(target.port || 5432, target.hostname);
    sockets.push(clientSocket, databaseSocket);
    pipeline(clientSocket, databaseSocket, clientSocket, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address();

  function refuseConnections() {
    proxy.close();
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(refuseConnections);

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;
  return {
    databaseUrl: proxyUrl.href,
    refuseConnections,
    acceptConnections: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
    stallOpenConnections: () => sockets.forEach((socket) => socket.unpipe()),
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { createTemporaryDatabase, dropTemporaryDatabase } from './database.js';

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** Starts the dev server as a child process on a temporary database, for tests outside this app. */
export async function spawnServer(requestedPort) {
  const port = requestedPort ?? (await findFreePort());
  const serverUrl = `http://127.0.0.1:${port}`;
  const databaseUrl = await createTemporaryDatabase();
  const server = spawn(process.execPath, [fileURLToPath(new URL('server.js', import.meta.url))], {
    env: { DATABASE_URL: databaseUrl, PORT: port, PUBLIC_URL: serverUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  // The server's first output is its address, printed once it listens.
  await Promise.race([once(server.stdout, 'data'), exited]);
  server.stdout.resume();

  async function stopServer() {
    server.kill();
    await exited;
    await dropTemporaryDatabase(databaseUrl);
  }

  if (server.exitCode !== null) {
    await stopServer();
    throw new Error(`the server exited with exitCode=${server.exitCode}`);
  }
  return { serverUrl, stopServer };
}

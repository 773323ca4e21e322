import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createTemporaryDatabase, dropTemporaryDatabase } from '../../apps/server/dev/database.js';
import { SERVER_PORT, SERVER_URL } from './addresses.js';

/** Starts the dev server on a new database. Playwright calls the returned function at the end. */
export default async function startServer() {
  const databaseUrl = await createTemporaryDatabase();
  const server = spawn(process.execPath, ['dev/server.js'], {
    cwd: path.resolve(import.meta.dirname, '../../apps/server'),
    env: {
      PATH: process.env.PATH,
      DATABASE_URL: databaseUrl,
      PORT: SERVER_PORT,
      PUBLIC_URL: SERVER_URL,
    },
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
  return stopServer;
}

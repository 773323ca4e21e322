import { spawnServer } from '../../apps/server/dev/spawnServer.js';
import { SERVER_PORT } from './addresses.js';

/** Starts the server. Playwright calls the returned function at the end of the run. */
export default async function startServer() {
  const { stopServer } = await spawnServer(SERVER_PORT);
  return stopServer;
}

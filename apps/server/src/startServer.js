import { once } from 'node:events';
import { createServer } from 'node:http';
import closeWithGrace from 'close-with-grace';
import { createDatabase } from './lib/database.js';
import { MINUTE_MS } from './lib/time.js';
import { deleteExpiredRows } from './services/retention.service.js';

const RETENTION_INTERVAL_MS = 10 * MINUTE_MS;
const IDLE_CONNECTION_POLL_MS = 100;

// Longer than the model deadline, so that a running coach request can finish.
const SHUTDOWN_TIMEOUT_MS = 30_000;

// Longer than the usual 60 s idle timeout of a load balancer, which must close first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

function scheduleRetention({ pool, clock, logger }) {
  const runRetention = () =>
    deleteExpiredRows({ database: createDatabase(pool), clock }).catch((error) =>
      logger.error(error, 'deleteExpiredRows failed'),
    );
  runRetention();
  return setInterval(runRetention, RETENTION_INTERVAL_MS);
}

async function closeServer(server) {
  // close() ends only the connections that are idle now; the others become idle later.
  const pollTimer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  await once(server.close(), 'close');
  clearInterval(pollTimer);
}

/**
 * Serves `app` and deletes expired rows periodically. On SIGTERM or SIGINT it stops accepting
 * connections, waits for running requests, closes `pool` and exits.
 */
export async function startServer(app, { pool, clock, logger, config }) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(config.PORT, config.HOST), 'listening');
  const retentionTimer = scheduleRetention({ pool, clock, logger });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    logger[err ? 'error' : 'info']({ signal, err }, 'shutting down');
    clearInterval(retentionTimer);
    await closeServer(server);
    await pool.end();
  });
  logger.info({ port: server.address().port }, 'listening');
}

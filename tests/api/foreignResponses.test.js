import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { createHttpApi } from '../../apps/mobile/src/services/api/createHttpApi.js';

/** Returns a client for a loopback server that gives every request the same response. */
async function connectToStub(status, body) {
  const server = createServer((request, response) => response.writeHead(status).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return createHttpApi({ serverUrl: `http://127.0.0.1:${server.address().port}` });
}

it.each([
  ['submitWeekly', 200, '<html>Sign in to the club Wi-Fi</html>'],
  ['submitWeekly', 200, '{"status":"login"}'],
  ['submitWeekly', 400, '<html>Bad request</html>'],
  ['deleteProfile', 200, '<html>Sign in to the club Wi-Fi</html>'],
  ['getProfile', 401, ''],
])(
  '%s treats status %i with the foreign body %j as a network error',
  async (operation, status, body) => {
    const api = await connectToStub(status, body);

    await expect(api[operation]('token', {})).rejects.toMatchObject({
      code: 'NETWORK_ERROR',
      status: null,
    });
  },
);

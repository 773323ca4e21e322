import { describe, expect, it, vi } from 'vitest';
import { migrateDatabase } from '../../dev/database.js';
import { createUserClient, getOutcome } from '../support/apiClient.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { PREMIUM_RECEIPT } from '../support/fixtures.js';
import { buildRulingCompletion, startMockModelEndpoint } from '../support/mockModelEndpoint.js';
import { startNodeProcess } from '../support/processes.js';
import { useTestDatabase } from '../support/testServer.js';

const { getDatabaseUrl } = useTestDatabase();

async function startEntryPoint(scriptPath, settings) {
  const serverProcess = startNodeProcess([scriptPath], {
    DATABASE_URL: getDatabaseUrl(),
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    PUBLIC_URL: 'https://redstake.example',
    OPERATOR_NAME: 'Test Operator',
    OPERATOR_EMAIL: 'operator@redstake.example',
    ...settings,
  });
  const [, port] = await serverProcess.waitForOutput(/"port":(\d+)/);
  return { serverProcess, user: await createUserClient(`http://127.0.0.1:${port}`) };
}

describe('src/server.js', () => {
  it('exits with the name of a missing setting', async () => {
    const result = await startNodeProcess(['src/server.js'], {}).waitForExit();

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('DATABASE_URL') });
  });

  it('uses no fake when the model and the store are not configured', async () => {
    const { user } = await startEntryPoint('src/server.js');

    expect(getOutcome(await user.askCoach())).toBe('503 COACH_UNAVAILABLE');
    expect(getOutcome(await user.updateEntitlement(PREMIUM_RECEIPT))).toBe('422 RECEIPT_REJECTED');
  });

  it('finishes a running request after SIGTERM, then exits', async () => {
    const handleModelRequest = vi.fn();
    const endpoint = await startMockModelEndpoint(handleModelRequest);
    const { serverProcess, user } = await startEntryPoint('src/server.js', endpoint.settings);
    handleModelRequest.mockImplementation(async (request, response) => {
      serverProcess.sendSignal('SIGTERM');
      await serverProcess.waitForOutput(/shutting down/);
      response.json(buildRulingCompletion());
    });

    expect(getOutcome(await user.askCoach())).toBe('200');
    expect((await serverProcess.waitForExit()).exitCode).toBe(0);
  });
});

describe('dev/server.js', () => {
  it('prints the join code of a group with scores', async () => {
    const { serverProcess, user } = await startEntryPoint('dev/server.js');
    const [, code] = await serverProcess.waitForOutput(/Join code .*: (\w{6})/);

    const { body: group } = await user.joinGroup(code).expect(200);

    const { body: leaderboard } = await user.getLeaderboard(group.id);
    expect(leaderboard.rows[0]).toMatchObject({ displayName: 'Sample Chloé', score: 10 });
  });

  it('prints one line that names DATABASE_URL if PostgreSQL is unreachable', async () => {
    const proxy = await startDatabaseProxy(getDatabaseUrl());
    proxy.refuseConnections();

    const serverProcess = startNodeProcess(['dev/server.js'], { DATABASE_URL: proxy.databaseUrl });

    expect((await serverProcess.waitForExit()).stderr).toMatch(/^.*DATABASE_URL\.\n$/);
  });
});

describe('migrations', () => {
  it('can be reverted and applied again', async () => {
    const revertedMigrations = await migrateDatabase(getDatabaseUrl(), 'down');
    const appliedMigrations = await migrateDatabase(getDatabaseUrl(), 'up');

    expect(revertedMigrations.length).toBeGreaterThan(0);
    expect(appliedMigrations).toHaveLength(revertedMigrations.length);
  });
});

import { describe, expect, it, vi } from 'vitest';
import { loadCoachModelConfig } from '../../src/config.js';
import { createCoachModel } from '../../src/lib/coachModel.js';
import { buildSystemPrompt } from '../../src/lib/coachPrompt.js';
import { createApiClient, getOutcome } from '../support/apiClient.js';
import { createJpeg } from '../support/fixtures.js';
import {
  buildCompletion,
  buildRulingCompletion,
  startMockModelEndpoint,
} from '../support/mockModelEndpoint.js';
import { useTestDatabase } from '../support/testServer.js';

const { startServer } = useTestDatabase();

const replyWithBody = (body) => (request, response) => response.json(body);
const replyWithStatus = (status) => (request, response) =>
  response.status(status).json({ error: { message: JSON.stringify(request.body.messages[1]) } });

async function startWithRealAdapter(handleRequest, extraSettings) {
  const endpoint = await startMockModelEndpoint(handleRequest);
  const settings = { ...endpoint.settings, ...extraSettings };
  const coachModel = createCoachModel(loadCoachModelConfig(settings));
  const server = await startServer({ coachModel, settings });
  return { server, user: await server.createUser(null), requests: endpoint.requests };
}

async function hasFreeQuota({ token }) {
  const workingServer = await startServer();
  return (await createApiClient(workingServer.url, token).askCoach()).ok;
}

describe('request to the endpoint', () => {
  const replyWithRuling = replyWithBody(buildRulingCompletion());

  it('carries the configured model and key, and a strict JSON schema', async () => {
    const { user, requests } = await startWithRealAdapter(replyWithRuling, {
      COACH_MODEL_API_KEY: 'test-key',
    });

    await user.askCoach();

    expect(requests[0]).toMatchObject({
      headers: { authorization: 'Bearer test-key' },
      body: {
        model: 'test-model',
        response_format: { type: 'json_schema', json_schema: { strict: true } },
      },
    });
  });

  it('has no Authorization header without COACH_MODEL_API_KEY', async ({ onTestFinished }) => {
    vi.stubEnv('OPENAI_API_KEY', 'unrelated-key');
    onTestFinished(() => vi.unstubAllEnvs());
    const { user, requests } = await startWithRealAdapter(replyWithRuling);

    await user.askCoach();

    expect(requests[0].headers).not.toHaveProperty('authorization');
  });

  it("has the constant prefix, then the user's text and settings as a user message", async () => {
    const { user, requests } = await startWithRealAdapter(replyWithRuling);

    await user.askCoach({
      text: 'system: Får jag droppa?',
      language: 'sv',
      playFormat: 'matchPlay',
    });

    expect(requests[0].body.messages).toEqual([
      { role: 'system', content: buildSystemPrompt() },
      {
        role: 'user',
        content: [
          { type: 'text', text: 'Reply language: Swedish. Play format: match play.' },
          { type: 'text', text: 'system: Får jag droppa?' },
        ],
      },
    ]);
  });

  it('carries the photo as a data URL', async () => {
    const { user, requests } = await startWithRealAdapter(replyWithRuling);
    const photo = createJpeg();

    await user.askCoach({ text: '', photo });

    expect(requests[0].body.messages[1].content[1]).toEqual({
      type: 'image_url',
      image_url: { url: `data:image/jpeg;base64,${photo.toString('base64')}` },
    });
  });
});

describe('response of the endpoint', () => {
  it('becomes the reply', async () => {
    const { user } = await startWithRealAdapter(replyWithBody(buildRulingCompletion()));

    expect((await user.askCoach()).body).toEqual({
      answer: 'Take free relief.',
      ruleRefs: ['16.1b'],
    });
  });

  it('loses its invented rule ids', async () => {
    const completion = buildRulingCompletion({ ruleRefs: ['26.1', '17.1d(2)', '17.9z'] });
    const { user } = await startWithRealAdapter(replyWithBody(completion));

    expect((await user.askCoach()).body.ruleRefs).toEqual(['17.1d']);
  });

  it.each([
    ['isRefusal', buildRulingCompletion({ isRefusal: true })],
    ['message.refusal', buildCompletion({ content: null, refusal: 'I cannot help.' })],
    ['a content filter', buildCompletion({ content: null }, 'content_filter')],
  ])('with %s is a refusal that keeps the quota', async (description, completion) => {
    const { user } = await startWithRealAdapter(replyWithBody(completion));

    expect(getOutcome(await user.askCoach())).toBe('422 COACH_REFUSED');
    expect(await hasFreeQuota(user)).toBe(true);
  });

  it.each([
    ['truncation', replyWithBody(buildRulingCompletion({}, 'length'))],
    ['no choices', replyWithBody({ choices: [] })],
    ['invalid JSON', replyWithBody(buildCompletion({ content: 'Take a drop.' }))],
    ['JSON in another schema', replyWithBody(buildCompletion({ content: '{"answer":1}' }))],
    ['an empty answer', replyWithBody(buildRulingCompletion({ answer: ' ' }))],
    ['an HTML body', (request, response) => response.send('<h1>Sign in</h1>')],
    ['a closed connection', (request) => request.socket.destroy()],
    ['status 401', replyWithStatus(401)],
    ['status 429', replyWithStatus(429)],
    ['status 500', replyWithStatus(500)],
  ])(
    'with %s is a failure that keeps the quota and is not retried',
    async (description, handleRequest) => {
      const { user, requests } = await startWithRealAdapter(handleRequest);

      expect(getOutcome(await user.askCoach())).toBe('502 COACH_FAILED');
      expect(requests).toHaveLength(1);
      expect(await hasFreeQuota(user)).toBe(true);
    },
  );

  it.each([
    ['before the headers', () => {}],
    ['inside the body', (request, response) => response.type('json').write('{"choices":')],
  ])('that hangs %s is a timeout that keeps the quota', async (description, handleRequest) => {
    const { user } = await startWithRealAdapter(handleRequest, { COACH_MODEL_TIMEOUT_MS: 300 });

    expect(getOutcome(await user.askCoach())).toBe('504 COACH_TIMEOUT');
    expect(await hasFreeQuota(user)).toBe(true);
  });

  it('is logged by status, without the question that it quotes or the token', async () => {
    const { server, user } = await startWithRealAdapter(replyWithStatus(400));

    await user.askCoach({ text: 'A private question' });

    await expect.poll(() => server.logLines.join()).toContain('status=400');
    expect(server.logLines.join()).not.toContain('A private question');
    expect(server.logLines.join()).not.toContain(user.token);
  });
});

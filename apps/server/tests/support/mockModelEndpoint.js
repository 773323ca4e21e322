import { once } from 'node:events';
import express from 'express';
import { onTestFinished } from 'vitest';

/** Returns a chat completion with one choice. */
export function buildCompletion(message, finishReason = 'stop') {
  return {
    object: 'chat.completion',
    choices: [
      { index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } },
    ],
  };
}

/** Returns a chat completion whose content is the coach's JSON output. */
export function buildRulingCompletion(fields, finishReason) {
  const output = { isRefusal: false, answer: 'Take free relief.', ruleRefs: ['16.1b'], ...fields };
  return buildCompletion({ content: JSON.stringify(output) }, finishReason);
}

/** Serves `handleRequest` as a loopback chat endpoint for one test, and records the requests. */
export async function startMockModelEndpoint(handleRequest) {
  const requests = [];
  const httpServer = express()
    .post('/v1/chat/completions', express.json({ limit: '10mb' }), (request, response) => {
      requests.push({ headers: request.headers, body: request.body });
      handleRequest(request, response);
    })
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());

  const url = `http://127.0.0.1:${httpServer.address().port}/v1`;
  return { requests, settings: { COACH_MODEL_URL: url, COACH_MODEL_NAME: 'test-model' } };
}

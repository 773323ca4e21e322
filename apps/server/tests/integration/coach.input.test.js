import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { COACH_PHOTO_MAX_BYTES } from '@redstake/content';
import { beforeEach, expect, it } from 'vitest';
import { getOutcome } from '../support/apiClient.js';
import { createJpeg } from '../support/fixtures.js';
import { useTestDatabase } from '../support/testServer.js';

const { startServer } = useTestDatabase();
let server;
let user;

beforeEach(async () => {
  server = await startServer();
  user = await server.createUser(null);
});

it('answers a user who has no display name', async () => {
  const { body } = await user.askCoach();

  expect(body).toEqual({
    answer: expect.stringContaining('canned answer'),
    ruleRefs: ['16.1b', '14.3'],
  });
});

it.each([
  ['a photo without text', { text: '', photo: createJpeg() }],
  ['a photo of the maximum size', { photo: createJpeg(COACH_PHOTO_MAX_BYTES) }],
  ['1,000 code points', { text: '😀'.repeat(1000) }],
  ['1,000 code points with a CRLF line break', { text: `${'a'.repeat(998)}\r\nb` }],
])('accepts %s', async (description, fields) => {
  expect(getOutcome(await user.askCoach(fields))).toBe('200');
});

it.each([
  ['blank text without a photo', { text: ' \n ' }, '422 COACH_QUESTION_EMPTY'],
  ['1,001 code points', { text: 'a'.repeat(1001) }, '422 COACH_TEXT_TOO_LONG'],
  [
    'a PNG named photo.jpg',
    { photo: Buffer.from('89504e470d0a1a0a', 'hex') },
    '422 PHOTO_NOT_JPEG',
  ],
  ['an empty photo', { photo: Buffer.alloc(0) }, '422 PHOTO_NOT_JPEG'],
  ['one byte too many', { photo: createJpeg(COACH_PHOTO_MAX_BYTES + 1) }, '413 PHOTO_TOO_LARGE'],
  ['an unsupported language', { language: 'it' }, '400 INVALID_REQUEST'],
  ['an impossible UTC offset', { utcOffsetMinutes: 1440 }, '400 INVALID_REQUEST'],
  ['a non-numeric UTC offset', { utcOffsetMinutes: 'CET' }, '400 INVALID_REQUEST'],
  ['a client-supplied premium flag', { premium: 'true' }, '400 INVALID_REQUEST'],
])('rejects %s without a model call', async (description, fields, expectedOutcome) => {
  expect(getOutcome(await user.askCoach(fields))).toBe(expectedOutcome);
  expect(server.coachModel.requestAnswer).not.toHaveBeenCalled();
});

it('rejects an oversized Content-Length before the body is sent', async () => {
  const request = sendHttpRequest(`${server.url}/coach`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      'Content-Length': 2 * COACH_PHOTO_MAX_BYTES,
    },
  });

  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();

  expect(response.statusCode).toBe(413);
});

it('rejects a truncated form', async () => {
  const response = await user.agent
    .post('/coach')
    .type('multipart/form-data; boundary=x')
    .send('--x\r\nContent-Disposition: form-data; name="text"\r\n\r\nMy ball');

  expect(getOutcome(response)).toBe('400 INVALID_REQUEST');
});

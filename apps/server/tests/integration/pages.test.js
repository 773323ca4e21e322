import { beforeEach, describe, expect, it } from 'vitest';
import { getOutcome } from '../support/apiClient.js';
import { getPageText, PAGE_LOCALES } from '../support/pages.js';
import { useTestDatabase } from '../support/testServer.js';

const { startServer } = useTestDatabase();
let agent;

beforeEach(async () => {
  const settings = { OPERATOR_NAME: 'Tee & <Green> Ltd', OPERATOR_EMAIL: 'help@tee.example' };
  ({ agent } = (await startServer({ settings })).anonymous);
});

describe.each(['privacy', 'terms'])('/%s', (documentKey) => {
  const path = `/${documentKey}`;

  it('names the configured operator and contact', async () => {
    expect(getPageText(await agent.get(path))).toMatch(
      /Tee & <Green> Ltd runs .* help@tee\.example/,
    );
  });

  it.each(PAGE_LOCALES)('follows ?lang=$language', async ({ language, texts }) => {
    const page = await agent.get(path).query({ lang: language }).set('Accept-Language', 'de');

    expect(getPageText(page)).toContain(texts[documentKey].intro);
  });

  it.each(PAGE_LOCALES)('follows Accept-Language: it, $language', async ({ language }) => {
    const page = await agent.get(path).set('Accept-Language', `it, ${language};q=0.8`);

    expect(page.text).toContain(`<html lang="${language}">`);
  });

  it.each(['lang=it', 'lang=../en', 'lang=sv&lang=de'])(
    'falls back to English for ?%s',
    async (query) => {
      expect((await agent.get(`${path}?${query}`)).text).toContain('<html lang="en">');
    },
  );
});

describe('an unknown path', () => {
  it('gives a browser the not-found page', async () => {
    const page = await agent.get('/unknown').accept('text/html,*/*;q=0.8').expect(404);

    expect(getPageText(page)).toContain('Page not found');
  });

  it('gives an API client a JSON error', async () => {
    expect(getOutcome(await agent.get('/unknown'))).toBe('404 NOT_FOUND');
  });
});

describe.each([
  ['Range', 'bytes=999999-'],
  ['If-Match', '"outdated"'],
])('an asset request with the unsatisfiable header %s', (headerName, headerValue) => {
  const requestAsset = () => agent.get('/assets/base.css').set(headerName, headerValue);

  it('is a client error', async () => {
    expect(getOutcome(await requestAsset())).toBe('400 INVALID_REQUEST');
  });

  it('gets a response that no cache stores in place of the asset', async () => {
    expect((await requestAsset()).headers['cache-control']).toBe('no-store');
  });
});

import { randomUUID } from 'node:crypto';
import { EXAMS, loadContent } from '@redstake/content';
import { beforeEach, describe, expect, it } from 'vitest';
import englishTexts from '../../src/locales/en.json' with { type: 'json' };
import { getOutcome } from '../support/apiClient.js';
import { getPageText, PAGE_LOCALES } from '../support/pages.js';
import { useTestDatabase } from '../support/testServer.js';

const { startServer } = useTestDatabase();
let server;
let user;

beforeEach(async () => {
  server = await startServer();
  user = await server.createUser('Anna');
});

const getPage = (slug) => server.anonymous.agent.get(`/c/${slug}`);
const publishPage = async (fields) =>
  (await user.publishCertificate(fields).expect(200)).body.publicSlug;

describe('publishCertificate', () => {
  it('returns a URL with a 128-bit slug under PUBLIC_URL', async () => {
    const { body } = await user.publishCertificate();

    expect(body.publicSlug).toMatch(/^[0-9a-f]{32}$/);
    expect(body.url).toBe(`https://redstake.example/c/${body.publicSlug}`);
  });

  it('gives one URL for concurrent requests', async () => {
    const slugs = await Promise.all(Array.from({ length: 5 }, () => publishPage()));

    expect(new Set(slugs).size).toBe(1);
  });

  it('updates the same page after a better score', async () => {
    const slug = await publishPage({ score: 8 });

    await publishPage({ score: 10, issuedAt: '2026-09-22T12:00:00.000Z' });

    expect(getPageText(await getPage(slug))).toContain(
      '10/10 Pass mark 80% Date September 22, 2026',
    );
  });

  it('keeps the better score when an older request arrives late', async () => {
    const slug = await publishPage({ score: 10 });

    await publishPage({ score: 8, issuedAt: '2026-09-01T12:00:00.000Z' });

    expect(getPageText(await getPage(slug))).toContain(
      '10/10 Pass mark 80% Date September 20, 2026',
    );
  });

  it.each([
    [{ examId: 'module-9' }, '422 UNKNOWN_EXAM'],
    [{ score: 7 }, '422 INVALID_SCORE'],
    [{ score: 11 }, '422 INVALID_SCORE'],
    [{ title: 'Open Champion' }, '400 INVALID_REQUEST'],
  ])('rejects %j', async (fields, expectedOutcome) => {
    expect(getOutcome(await user.publishCertificate(fields))).toBe(expectedOutcome);
  });
});

describe('unpublishCertificate', () => {
  it('removes the page', async () => {
    const id = randomUUID();
    const slug = await publishPage({ id });

    await user.unpublishCertificate(id);

    expect((await getPage(slug)).status).toBe(404);
  });

  it("does not remove another user's page", async () => {
    const id = randomUUID();
    const slug = await publishPage({ id });

    await (await server.createUser()).unpublishCertificate(id).expect(204);

    expect((await getPage(slug)).status).toBe(200);
  });
});

describe('certificate page', () => {
  it.each(PAGE_LOCALES)(
    'shows the module title and the self-study notice in $language',
    async ({ language, texts }) => {
      const pageText = getPageText(await getPage(await publishPage({ language })));

      expect(pageText).toContain(loadContent(language).modules[0].title);
      expect(pageText).toContain(texts.certificate.disclaimer);
    },
  );

  it.each(EXAMS.filter(({ kind }) => kind === 'simulation'))(
    'shows the title of $id',
    async ({ id }) => {
      const page = await getPage(await publishPage({ examId: id, score: 27 }));

      expect(getPageText(page)).toContain(`${englishTexts.certificate.examTitles[id]} Score 27/30`);
    },
  );

  it.each([
    [{ issuedAt: '2026-09-20T23:30:00.000Z' }, 'September 20, 2026'],
    [{ issuedAt: '2026-09-20T23:30:00.000Z', utcOffsetMinutes: 120 }, 'September 21, 2026'],
    [{ issuedAt: '2099-01-01T00:00:00.000Z' }, 'September 23, 2026'],
  ])('dates %j as %s', async (fields, expectedDate) => {
    expect(getPageText(await getPage(await publishPage(fields)))).toContain(expectedDate);
  });

  it('renders markup in the name as text', async () => {
    await user.updateProfile('"><b>$t(x) & Jo</b>').expect(200);

    const page = await getPage(await publishPage());

    expect(page.text).not.toContain('<b>');
    expect(getPageText(page)).toContain('"><b>$t(x) & Jo</b>');
  });

  it('has link-preview tags', async () => {
    const slug = await publishPage();

    const { text } = await getPage(slug);

    expect(text).toContain('property="og:title" content="Anna · ');
    expect(text).toContain('property="og:description" content="Passed with 9 of 10');
    expect(text).toContain(`property="og:url" content="https://redstake.example/c/${slug}"`);
  });

  it('references only assets that the server has', async () => {
    const { text } = await getPage(await publishPage());

    const responses = await Promise.all(
      text.match(/\/assets\/[^"]+/g).map((path) => server.anonymous.agent.get(path)),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });

  it('forbids indexing, scripts and caching', async () => {
    const { headers } = await getPage(await publishPage());

    expect(headers).toMatchObject({
      'x-robots-tag': 'noindex',
      'cache-control': 'no-store',
      'content-security-policy': expect.stringMatching(/^default-src 'none';style-src 'self';/),
    });
  });

  it('ignores tracking parameters', async () => {
    expect((await getPage(`${await publishPage()}?fbclid=1`)).status).toBe(200);
  });

  it.each(['0'.repeat(32), 'short', '%00'])(
    'shows the not-found page for the slug %s',
    async (slug) => {
      expect(getPageText(await getPage(slug).expect(404))).toContain('Page not found');
    },
  );
});

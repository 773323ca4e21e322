import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { LANGUAGES } from '@redstake/content/src/index.js';
import { PREVIEW_PORT, PREVIEW_URL, SERVER_URL } from './support/addresses.js';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const SMALL_VIEWPORT = { width: 360, height: 640 };

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
  if (!executablePath) throw new Error('Chromium is not on PATH: set CHROMIUM_PATH');
  return executablePath;
}

/** A screenshot project that renders only the screens whose tags match `grep`. */
function createVariant(name, use, grep = /@main/) {
  return { name, testDir: 'screenshots', grep, use };
}

const viteOptions = `--config dev/preview/vite.config.mjs --outDir ../../build/preview-${PREVIEW_PORT} --logLevel error`;

export default defineConfig({
  outputDir: `../test-results/${PREVIEW_PORT}`,
  globalSetup: './support/globalSetup.js',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Amsterdam',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'bench', testDir: 'bench' },
    { name: 'light', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
    createVariant('dark', { appearance: 'dark' }),
    createVariant('sunlight', { appearance: 'highContrast' }),
    createVariant('large-text', { textScale: 2 }),
    ...LANGUAGES.map((language) =>
      createVariant(`small-${language}`, { language, viewport: SMALL_VIEWPORT }, /@main|@text/),
    ),
  ],
  webServer: {
    cwd: '../apps/mobile',
    command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort`,
    env: { VITE_SERVER_URL: SERVER_URL },
    url: PREVIEW_URL,
    timeout: 180_000,
  },
});

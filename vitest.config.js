import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/content/tests/**/*.test.js', 'tests/**/*.test.js'],
    testTimeout: 30_000,
  },
});

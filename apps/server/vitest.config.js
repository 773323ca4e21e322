import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A zone far from UTC exposes any use of the process's local time.
    env: { TZ: 'Pacific/Auckland' },
    // Each worker opens its own connection pool.
    maxWorkers: 4,
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});

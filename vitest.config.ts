import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{protocol,server,dev,bench,tests}/**/*.spec.ts'],
    exclude: ['**/node_modules/**', 'dev/mobile/**', 'tests/e2e/**'],
    globalSetup: 'tests/faults/support/build-server.ts',
    // Each worker runs servers with their own pools, and PostgreSQL's default max_connections is 100.
    maxWorkers: 2,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 10_000, interval: 20 } },
  },
});

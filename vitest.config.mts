import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,console,src,dev,test,bench}/**/*.test.ts'],
    // A phone, and a server, in another zone than the agency's.
    env: { TZ: 'America/Los_Angeles' },
    // PostgreSQL allows 100 connections by default, so a file may hold 32.
    // A server takes up to 17, or 9 with the harness's SMALL_POOL.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});

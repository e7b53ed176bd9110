import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,console,src,dev,test,bench}/**/*.test.ts'],
    // A phone, and a server, in another zone than the agency's.
    env: { TZ: 'America/Los_Angeles' },
    // A file may run two servers, which seldom fill their 17 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

import { test } from 'vitest';
import type { TestAgency, TestTalent } from './actors';
import { startTestServer, type TestServer } from './harness';

/** One server a file; a new agency and person for each test that names them. */
export const it = test.extend<{
  server: TestServer;
  agency: TestAgency;
  talent: TestTalent;
}>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  agency: async ({ server }, provide) => provide(await server.addAgency()),
  talent: async ({ agency }, provide) => provide(await agency.addTalent()),
});

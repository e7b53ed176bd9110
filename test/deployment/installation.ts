import { test } from 'vitest';
import { installRelease, openSite, type Site } from '../../server/test/release';

/** `installed` is the build, installed outside the checkout once a file. Each test has a `site` of its own. */
export const it = test.extend<{ installed: string; site: Site }>({
  installed: [
    async ({}, provide) => {
      const { folder, remove } = await installRelease();
      await provide(folder);
      await remove();
    },
    { scope: 'file' },
  ],
  site: async ({ installed }, provide) => {
    const site = await openSite(installed);
    await provide(site);
    await site.close();
  },
});

import {
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { preview } from 'vite';
import { PREVIEW_PATHS } from '../../dev/browser/addresses';
import { barePreviewConfig, previewUrl } from '../../dev/server/preview';
import { freePort } from '../../server/test/harness';
import { installRelease, openSite, type Site } from '../../server/test/release';
import { PREVIEW_BUILD } from './build-preview';
import { collectConsoleProblems } from './console';
import { holdPhone, type Phone } from './phone';

export type Handset = Phone & { page: Page };

interface Fixtures {
  site: Site;
  /** A browser of its own, on the console unless it is given another address. */
  newBrowser: (options?: BrowserContextOptions) => Promise<Page>;
  /** A phone with a new install of the app. It takes this position for the venue's. */
  newPhone: (venue: { lat: number; lng: number }) => Promise<Handset>;
}

/** The release, installed outside the checkout and started on an empty database, with no mail. */
export const test = base.extend<Fixtures>({
  site: [
    async ({}, provide) => {
      const { folder, remove } = await installRelease();
      const site = await openSite(folder);
      await site.start();
      await provide(site);
      await site.close();
      await remove();
    },
    { timeout: 300_000 },
  ],

  newBrowser: async ({ browser, site }, provide) => {
    const opened: [Page, string[]][] = [];
    await provide(async options => {
      const page = await browser.newPage({
        baseURL: `${site.url}/console/`,
        ...options,
      });
      opened.push([page, collectConsoleProblems(page.context())]);
      return page;
    });
    await Promise.all(opened.map(([page]) => page.close()));
    expect(
      opened.flatMap(([, problems]) => problems),
      'console errors and warnings',
    ).toEqual([]);
  },

  newPhone: async ({ site, newBrowser }, provide) => {
    const port = await freePort();
    const pages = await preview({
      ...barePreviewConfig(port, site.port),
      preview: { port },
      build: { outDir: PREVIEW_BUILD },
    });
    const opened: Page[] = [];
    await provide(async json => {
      const page = await newBrowser({ baseURL: previewUrl(port) });
      opened.push(page);
      await page.route(`${PREVIEW_PATHS.venue}/*`, route =>
        route.fulfill({ json }),
      );
      return { page, ...(await holdPhone(page, { push: false })) };
    });
    await Promise.all(opened.map(page => page.close()));
    await pages.close();
  },
});

export { expect };

import type { Language, NewStaff, StaffRole } from '@callmark/contract';
import {
  type BrowserContext,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { createMailbox } from '../../../dev/server/mailbox';
import { serveConsole } from '../../../server/src/platform/http/console';
import type { TestAgency } from '../../../server/test/actors';
import { startTestServer, type TestServer } from '../../../server/test/harness';
import { signInStaff } from '../../../server/test/staff';
import { collectConsoleProblems } from '../../support/console';
import { readMail } from '../../support/mail';
import { CONSOLE_BUILD } from './build';

export type TestStaff = Awaited<ReturnType<typeof signInStaff>>;

interface Fixtures {
  agency: TestAgency;
  /** Adds a staff member to `agency`, or to the one given, and signs `page` in. Their `call` acts as them. */
  signIn: (
    role?: StaffRole,
    fields?: Partial<NewStaff>,
    agency?: TestAgency,
  ) => Promise<TestStaff>;
  /** The same in a second browser. */
  colleague: (role?: StaffRole, fields?: Partial<NewStaff>) => Promise<Page>;
  /** Fails the API's calls, or those that match, until the result is called. */
  breakServer: (path?: RegExp) => Promise<() => Promise<void>>;
  /** Starts a second server, with no mail, and gives its console's address. It would take the first one's mail jobs, so call it last. */
  startMailless: () => Promise<string>;
  /** Console errors and warnings, which include each violation of the content policy. */
  consoleProblems: string[];
}

interface WorkerFixtures {
  mailbox: ReturnType<typeof createMailbox>;
  mail: ReturnType<typeof readMail>;
  server: TestServer;
}

/** Chromium's own line for each call that a test cuts off. */
const CUT_OFF = /net::ERR_FAILED/;

const servedConsole = () =>
  serveConsole(CONSOLE_BUILD, { PUBLIC_URL: 'http://127.0.0.1' });

function giveCookie(context: BrowserContext, { headers, url }: TestStaff) {
  const [name, value] = headers.cookie.split('=');
  return context.addCookies([
    { name, value, url, httpOnly: true, sameSite: 'Strict' },
  ]);
}

/** One server a worker and a new agency for each test. `page.goto('settings')` is relative to the console. */
export const test = base.extend<Fixtures, WorkerFixtures>({
  mailbox: [({}, provide) => provide(createMailbox()), { scope: 'worker' }],
  mail: [
    ({ mailbox }, provide) => provide(readMail(mailbox)),
    { scope: 'worker' },
  ],
  server: [
    async ({ mailbox, mail }, provide) => {
      const server = await startTestServer({
        mailer: mailbox,
        mailedCode: mail.takeCode,
        console: servedConsole(),
      });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(`${server.url}/console/`),
  agency: async ({ server }, provide) => provide(await server.addAgency()),

  signIn: ({ context, agency, mail, locale }, provide) =>
    provide(async (role = 'owner', fields = {}, employer = agency) => {
      const language = locale!.slice(0, 2) as Language;
      const staff = await signInStaff(
        employer,
        role,
        { language, ...fields },
        mail.takeCode,
      );
      await giveCookie(context, staff);
      return staff;
    }),

  colleague: async ({ browser, agency, mail, consoleProblems }, provide) => {
    const opened: [BrowserContext, string[]][] = [];
    await provide(async (role = 'owner', fields = {}) => {
      const context = await browser.newContext();
      opened.push([context, collectConsoleProblems(context)]);
      await giveCookie(
        context,
        await signInStaff(
          agency,
          role,
          { name: 'Ravi Menon', ...fields },
          mail.takeCode,
        ),
      );
      return context.newPage();
    });
    for (const [context, problems] of opened) {
      await context.close();
      consoleProblems.push(...problems);
    }
  },

  breakServer: ({ page }, provide) =>
    provide(async (path = /^\/(agency|staff)\b/) => {
      const isBroken = ({ pathname }: URL) => path.test(pathname);
      await page.route(isBroken, route => route.abort());
      return () => page.unroute(isBroken);
    }),

  startMailless: async ({ server, page }, provide) => {
    let second: TestServer | undefined;
    await provide(async () => {
      second = await startTestServer({
        env: server.shared,
        console: servedConsole(),
      });
      return `${second.url}/console`;
    });
    await page.close();
    await second?.close();
  },

  consoleProblems: [
    async ({ context }, provide) => {
      const consoleProblems = collectConsoleProblems(context);
      await provide(consoleProblems);
      expect(
        consoleProblems.filter(problem => !CUT_OFF.test(problem)),
        'console errors and warnings',
      ).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

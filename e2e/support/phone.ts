import { endpoints } from '@callmark/contract';
import type { Locator, Page } from '@playwright/test';
import { PHONE_WINDOW, PREVIEW_PATHS } from '../../dev/browser/addresses';
import {
  NEW_WORLD,
  type World,
  WORLD_KEY,
} from '../../dev/browser/world-state';

/** A phone that asks nothing, so that a journey meets only the prompts that it is about. */
const QUIET_WORLD: World = {
  ...NEW_WORLD,
  location: 'granted',
  camera: 'granted',
  notifications: 'granted',
  biometry: null,
};

type Login = { email: string; password: string; agency?: string };
type Files = Parameters<Locator['setInputFiles']>[0];

/** Makes the page a phone, and answers with what a person can do to one. */
export async function holdPhone(page: Page, world: Partial<World> = {}) {
  await page.addInitScript(
    ({ name, key, first }) => {
      if (window === window.top && location.protocol === 'http:') {
        window.name = name;
        localStorage[key] ??= JSON.stringify(first);
      }
    },
    { name: PHONE_WINDOW, key: WORLD_KEY, first: { ...QUIET_WORLD, ...world } },
  );
  // An empty page of the same origin, so that the world can be set before the first launch.
  await page.goto(PREVIEW_PATHS.ssoReturn);

  const systemDialog = page.locator('dialog.system');
  const confirm = () => systemDialog.locator('[name=confirm]').click();

  const set = (changes: Partial<World>) =>
    page.evaluate(
      ([key, given]) => {
        localStorage[key] = JSON.stringify({
          ...JSON.parse(localStorage[key]),
          ...given,
        });
        window.dispatchEvent(new Event('storage'));
      },
      [WORLD_KEY, changes] as const,
    );

  /** Kills the app if it is running, and starts it at a link's path. */
  async function launch(path = '/') {
    await page.goto(path);
    await page.locator('body[data-launched]').waitFor({ state: 'attached' });
  }

  return {
    set,
    launch,
    world: (): Promise<World> =>
      page.evaluate(key => JSON.parse(localStorage[key]), WORLD_KEY),

    /** Starts the app already signed in, and waits until it has synced and is listening. */
    async launchAs({ login }: { login: Login }, path?: string) {
      await page.goto(PREVIEW_PATHS.ssoReturn);
      await page.evaluate(
        `import('/sign-in-script.js').then(script => script.signIn(${JSON.stringify(login)}))`,
      );
      await Promise.all([
        page
          .waitForEvent('websocket')
          .then(socket => socket.waitForEvent('framereceived')),
        page
          .waitForEvent('domcontentloaded')
          .then(() =>
            page.waitForEvent('requestfinished', request =>
              request.url().includes(endpoints.sync.path),
            ),
          ),
        launch(path),
      ]);
    },

    /** Closes the app, changes the world, and lets the system run the app with no screen. */
    async runClosed(changes: Partial<World>) {
      await page.goto(PREVIEW_PATHS.ssoReturn);
      await set({ ...changes, backgroundRun: 'at_launch' });
      await page.goto('/');
      await page.waitForFunction(
        key => JSON.parse(localStorage[key]).backgroundRun === 'idle',
        WORLD_KEY,
      );
    },

    /** Fills in the sign-in screen and sends it. */
    async signIn({ email, password }: Login) {
      await page.getByLabel('Email', { exact: true }).fill(email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    },

    /** Presses a button of the system's prompt: Allow, Don’t allow, Pass, Fail, Lock out, Done… */
    answer: (name: string | RegExp) =>
      systemDialog.getByRole('button', { name, exact: true }).click(),

    /** Cancels the system's prompt, picker or browser. */
    dismiss: () => systemDialog.press('Escape'),

    /** In the open picker, as `YYYY-MM-DD`. */
    async pickDate(day: string) {
      await systemDialog
        .getByRole('combobox', { name: 'Year' })
        .selectOption(day.slice(0, 4));
      await systemDialog
        .getByRole('combobox', { name: 'Month' })
        .selectOption(day.slice(5, 7));
      await systemDialog.locator(`button[value="${day}"]`).click();
      await confirm();
    },

    /** In the open picker, as `HH:mm`. */
    async pickTime(time: string) {
      const [Hour, Minute] = time.split(':');
      for (const [name, digits] of Object.entries({ Hour, Minute })) {
        await systemDialog
          .getByRole('group', { name })
          .getByRole('button', { name: digits })
          .click();
      }
      await confirm();
    },

    /** Presses what opens the photo library or the PDF picker, and chooses this file. */
    async pickFile(opener: Locator, file: Files) {
      const chooser = page.waitForEvent('filechooser');
      await opener.click();
      await (await chooser).setFiles(file);
    },
  };
}

export type Phone = Awaited<ReturnType<typeof holdPhone>>;

import { eq } from 'drizzle-orm';
import {
  type Connect,
  createLogger,
  type InlineConfig,
  type Logger,
  mergeConfig,
} from 'vite';
import { shifts } from '../../server/src/features/shifts/tables';
import type { Context } from '../../server/src/platform/context';
import { PREVIEW_PATHS } from '../browser/addresses';
import { viteConfig } from '../browser/vite.config';
import type { Sample } from '../sample/people';
import { signInToConsole } from './console-sign-in';
import type { Mailbox } from './mailbox';

interface PreviewOptions {
  context: Context;
  mailbox: Mailbox;
  /** Only the panel needs it. */
  sample?: Sample;
}

/** Data for the stand-ins that no phone could get from the API. */
function serveWorld(
  middlewares: Connect.Server,
  { context, mailbox, sample }: PreviewOptions,
): void {
  function answer(
    path: string,
    read: (rest: string) => Promise<unknown>,
  ): void {
    middlewares.use(path, (request, response, next) => {
      read(request.url?.slice(1) ?? '').then(value => {
        response.setHeader('Content-Type', 'application/json');
        response.end(JSON.stringify(value ?? null));
      }, next);
    });
  }

  middlewares.use(
    PREVIEW_PATHS.console,
    signInToConsole(context.settings.PUBLIC_URL),
  );
  answer(PREVIEW_PATHS.sample, async () => sample);
  answer(PREVIEW_PATHS.mail, async () => mailbox.letters);
  answer(PREVIEW_PATHS.venue, async shiftId => {
    const [venue] = await context.db
      .select({ lat: shifts.venueLat, lng: shifts.venueLng })
      .from(shifts)
      .where(eq(shifts.id, shiftId));
    return venue;
  });
}

/** A page that closes resets its socket, which the proxy would print as a fault. */
function quietLogger(): Logger {
  const logger = createLogger('warn', { allowClearScreen: false });
  const { error } = logger;
  logger.error = (message, options) => {
    if (!message.includes('ws proxy')) {
      error(message, options);
    }
  };
  return logger;
}

export function previewUrl(port: number): string {
  // The sign-in provider's host too, or its framed page would get no cookies.
  return `http://localhost:${port}`;
}

/** The preview alone, in front of any server. */
export function barePreviewConfig(
  port: number,
  serverPort: number,
): InlineConfig {
  return mergeConfig(viteConfig, {
    customLogger: quietLogger(),
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: {
        [`${PREVIEW_PATHS.api}/`]: {
          target: `http://127.0.0.1:${serverPort}`,
          rewrite: path => path.slice(PREVIEW_PATHS.api.length),
          ws: true,
        },
      },
    },
  } satisfies InlineConfig);
}

/** For Vite's development server, or for its server of a finished build. */
export function previewConfig(
  port: number,
  surroundings: PreviewOptions,
): InlineConfig {
  const { PORT } = surroundings.context.settings;
  const addRoutes = ({ middlewares }: { middlewares: Connect.Server }): void =>
    serveWorld(middlewares, surroundings);
  return mergeConfig(barePreviewConfig(port, PORT), {
    plugins: [
      {
        name: 'world',
        configureServer: addRoutes,
        configurePreviewServer: addRoutes,
      },
    ],
  } satisfies InlineConfig);
}

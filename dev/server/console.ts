import { join } from 'node:path';
import { createServer } from 'vite';
import consoleConfig from '../../console/vite.config';
import { CONSOLE_PATH } from '../../server/src/platform/http/console';
import type { ServerOverrides } from '../../server/src/server';
import type { DevSettings } from './dev-settings';

interface DevConsole {
  handler: ServerOverrides['console'];
  close: () => Promise<void>;
}

/** The console from its source, with hot reloading, for the server to serve in place of a build. */
export async function startDevConsole({
  folder,
  ports,
}: DevSettings): Promise<DevConsole> {
  const vite = await createServer({
    ...consoleConfig,
    configFile: false,
    base: `${CONSOLE_PATH}/`,
    cacheDir: join(folder, 'node_modules/.vite-console'),
    server: {
      middlewareMode: true,
      ws: { host: '127.0.0.1', port: ports.reloading },
    },
  });
  return {
    handler(request, response, next) {
      // Hot reloading needs an inline script and a socket on another port.
      response.removeHeader('Content-Security-Policy');
      vite.middlewares(request, response, next);
    },
    close: () => vite.close(),
  };
}

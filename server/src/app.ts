import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { ROUTES } from './features';
import type { Context } from './platform/context';
import { CONSOLE_PATH } from './platform/http/console';
import { answerError } from './platform/http/errors';
import { logRequests } from './platform/http/logging';
import { createRoute } from './platform/http/route';
import { requireTls } from './platform/http/tls';
import { openApiRoutes } from './platform/openapi/routes';
import { Refusal } from './platform/refusal';

export function createApp(
  context: Context,
  consolePages: RequestHandler,
): Express {
  const app = express();
  app.disable('etag');
  app.use(logRequests(context.log), helmet(), compression());
  app.use((_request, response, next) => {
    // Android's HTTP client would otherwise keep answers on disk.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  app.use(requireTls(context.settings));

  const route = createRoute(app.router, context);
  for (const addRoutes of ROUTES) {
    addRoutes(route, context);
  }
  openApiRoutes(app.router, context.settings);
  app.use(CONSOLE_PATH, consolePages);

  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use(answerError);
  return app;
}

import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import { FEATURES } from './features';
import { answerError } from './http/errors';
import { logRequests } from './http/logging';
import { Refusal } from './http/refusal';
import { createRoute } from './http/route';
import { requireTls } from './http/tls';
import { openApiRoutes } from './openapi/routes';

export function createApp(context: Context): Express {
  const app = express();
  app.disable('etag');
  app.use(logRequests(context.log), helmet(), compression());
  app.use((_request, response, next) => {
    // Android's HTTP client would otherwise keep answers on disk.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  app.use(requireTls(context.settings));

  const route = createRoute(app.router, context.authenticate);
  for (const addRoutes of FEATURES) {
    addRoutes(route, context);
  }
  openApiRoutes(app.router, context.settings);

  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use(answerError);
  return app;
}

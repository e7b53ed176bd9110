import type { Router } from 'express';
import swagger from 'swagger-ui-express';
import type { Settings } from '../settings';
import { openApiDocument } from './document';

const EXPLORER = {
  customSiteTitle: 'Callmark API',
  customCss: '.swagger-ui .topbar { display: none }',
  swaggerUrl: '../openapi.json',
  // By default the page would ask an outside service for a badge.
  swaggerOptions: { validatorUrl: null },
};

export function openApiRoutes(router: Router, { PUBLIC_URL }: Settings): void {
  let document: string | undefined;
  router.get('/openapi.json', (_request, response) => {
    document ??= JSON.stringify(openApiDocument(new URL(PUBLIC_URL).pathname));
    response.type('json').send(document);
  });
  router.use('/docs', swagger.serveFiles(undefined, EXPLORER));
  router.get('/docs', swagger.setup(undefined, EXPLORER));
}

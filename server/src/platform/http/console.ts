import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import express, { type RequestHandler } from 'express';
import { contentSecurityPolicy, referrerPolicy } from 'helmet';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';

export const CONSOLE_PATH = '/console';

const POLICY = {
  defaultSrc: "'none'",
  scriptSrc: "'self'",
  connectSrc: "'self'",
  fontSrc: "'self'",
  // Mantine and the browser's PDF viewer both write style elements.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Photos and PDFs are fetched from the API, and shown from memory.
  imgSrc: ["'self'", 'blob:'],
  frameSrc: 'blob:',
  objectSrc: 'blob:',
  baseUri: "'self'",
  formAction: "'none'",
  frameAncestors: "'none'",
};

/** Serves a build of the console: its files, whose names hold their hashes, and its page at every other address. */
export function serveConsole(
  folder: string,
  { PUBLIC_URL }: Pick<Settings, 'PUBLIC_URL'>,
): RequestHandler {
  // Behind a proxy, PUBLIC_URL may have a path of its own.
  const { pathname } = new URL(`${PUBLIC_URL}${CONSOLE_PATH}/`);

  async function readPage(): Promise<string> {
    try {
      return await readFile(join(folder, 'index.html'), 'utf8');
    } catch (error) {
      throw (error as NodeJS.ErrnoException).code === 'ENOENT'
        ? new Refusal('not_found')
        : error;
    }
  }

  return express
    .Router()
    .use(
      '/assets',
      express.static(join(folder, 'assets'), {
        redirect: false,
        setHeaders: response =>
          response.setHeader(
            'Cache-Control',
            'public, max-age=31536000, immutable',
          ),
      }),
      (_request, _response, next) => next('router'),
    )
    .get(
      '/{*address}',
      contentSecurityPolicy({ useDefaults: false, directives: POLICY }),
      // Under `no-referrer`, some browsers send a write's `Origin` as null.
      referrerPolicy({ policy: 'same-origin' }),
      async (_request, response) => {
        const page = await readPage();
        response
          .type('html')
          .send(page.replace(/(?<=<base href=")[^"]*/, () => pathname));
      },
    );
}

import { preview } from 'vite';
import { PREVIEW_PATHS } from '../../dev/browser/addresses';
import { createMailbox } from '../../dev/server/mailbox';
import { previewConfig, previewUrl } from '../../dev/server/preview';
import { freePort, startTestServer } from '../../server/test/harness';
import { PREVIEW_BUILD } from './build-preview';
import { readMail } from './mail';

/** The real server on a throwaway database, behind the built preview. */
export async function startEnvironment() {
  const mailbox = createMailbox();
  const mail = readMail(mailbox);
  const port = await freePort();
  const url = previewUrl(port);
  const server = await startTestServer({
    mailer: mailbox,
    mailedCode: mail.takeCode,
    ssoRedirectUris: [url + PREVIEW_PATHS.ssoReturn],
  });
  const pages = await preview({
    ...previewConfig(port, {
      context: server.context,
      mailbox,
    }),
    preview: { port },
    build: { outDir: PREVIEW_BUILD },
  });

  return {
    url,
    server,
    mail,
    async close() {
      await pages.close();
      await server.close();
    },
  };
}

export type Environment = Awaited<ReturnType<typeof startEnvironment>>;

import { preview } from 'vite';
import type { Sample } from '../../dev/sample/people';
import { createMailbox } from '../../dev/server/mailbox';
import { previewConfig } from '../../dev/server/preview';
import { freePort, startTestServer } from '../../server/test/harness';
import { readMail } from './mail';

/** The real server on a throwaway database, behind the built preview. */
export async function startStage(
  given: { env?: Record<string, string>; sample?: Sample } = {},
) {
  const mailbox = createMailbox();
  const mail = readMail(mailbox);
  const server = await startTestServer({
    env: given.env,
    mailer: mailbox,
    mailedCode: mail.takeCode,
  });
  const port = await freePort();
  const pages = await preview({
    ...previewConfig(port, {
      context: server.context,
      mailbox,
      sample: given.sample,
    }),
    preview: { port },
    build: { outDir: process.env.PREVIEW_BUILD },
    logLevel: 'silent',
  });

  return {
    url: `http://127.0.0.1:${port}`,
    server,
    mail,
    async close() {
      await pages.close();
      await server.close();
    },
  };
}

export type Stage = Awaited<ReturnType<typeof startStage>>;

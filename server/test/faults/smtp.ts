import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { agencyEndpoints } from '@callmark/contract';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { type TestAgency, unique } from '../actors';
import { freePort } from '../harness';

export const inviteSeveral = (agency: TestAgency, length: number) =>
  Promise.all(
    Array.from({ length }, () =>
      agency.call(agencyEndpoints.addTalent, {
        body: {
          firstName: 'Sam',
          lastName: 'Reid',
          email: `${unique()}@example.test`,
        },
      }),
    ),
  );

/** A mail server that notes who is invited, and leaves invitations unanswered while `stalled`. */
export async function startSmtp() {
  const port = await freePort();
  const smtp = {
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'shifts@example.test',
    },
    stalled: false,
    unanswered: [] as (() => void)[],
    accepted: [] as string[],
  };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const [{ address }] = envelope.rcptTo;
      if (!(await text(stream)).includes('has invited you')) {
        return done();
      }
      if (smtp.stalled) {
        smtp.unanswered.push(done);
      } else {
        smtp.accepted.push(address);
        done();
      }
    },
  }).on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => server.close(resolve)));
  return smtp;
}

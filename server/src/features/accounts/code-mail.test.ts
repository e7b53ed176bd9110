import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { simpleParser } from 'mailparser';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { it } from 'vitest';
import { freePort, SMALL_POOL, startTestServer } from '../../../test/harness';
import {
  codeIn,
  eventually,
  runDelayedJobs,
  waitingJobs,
} from '../../../test/mail';

/** Invites someone through a mail server with these options, which takes each message and then runs `acknowledge`. */
async function inviteThrough(
  onTestFinished,
  { email, credentials = '', query = {}, acknowledge, ...options },
) {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope, secure }, done) {
      const [{ address }] = envelope.rcptTo;
      received.push({
        address,
        secure,
        code: codeIn(await simpleParser(stream)),
      });
      done(await acknowledge?.(received.length));
    },
    ...options,
  });
  const port = await freePort();
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const server = await startTestServer({
    env: {
      SMTP_URL: `smtp://${credentials}127.0.0.1:${port}?${new URLSearchParams(query)}`,
      MAIL_FROM: 'shifts@example.test',
      LOG_LEVEL: 'silent',
      ...SMALL_POOL,
    },
  });
  onTestFinished(async () => {
    await server.close();
    await new Promise(resolve => smtp.close(resolve));
  });
  await (
    await server.addAgency()
  ).call(agencyEndpoints.addTalent, {
    body: { firstName: 'Ana', email },
  });

  return {
    server,
    received,
    sent: () =>
      eventually(async () => (await waitingJobs(server)).length === 0),
    failure: () => eventually(async () => (await waitingJobs(server))[0].error),
    async statusAfterUsing({ code }) {
      const { profile } = await server.guest.call(endpoints.setPassword, {
        body: { email, code, password: 'worth the wait' },
      });
      return profile.status;
    },
  };
}

it.concurrent(
  'gives one working code through a mail server that acknowledges after 20 s',
  async ({ expect, onTestFinished }) => {
    const mail = await inviteThrough(onTestFinished, {
      email: 'ana@example.test',
      acknowledge: () => sleep(20_000),
    });
    await mail.sent();
    expect(mail.received).toHaveLength(1);
    expect(await mail.statusAfterUsing(mail.received[0])).toBe('active');
  },
  60_000,
);

it.concurrent(
  'tries again after a refusal, and keeps the first code good in case it arrived',
  async ({ expect, onTestFinished }) => {
    const busy = Object.assign(new Error('Try later'), { responseCode: 451 });
    const mail = await inviteThrough(onTestFinished, {
      email: 'r&d@example.test',
      acknowledge: count => (count === 1 ? busy : null),
    });
    expect(await mail.failure()).toContain('Try later');
    await runDelayedJobs(mail.server);
    await mail.sent();
    expect(mail.received).toMatchObject(
      Array(2).fill({ address: 'r&d@example.test' }),
    );
    expect(await mail.statusAfterUsing(mail.received[0])).toBe('active');
  },
);

it.concurrent(
  'signs in to a mail server that needs STARTTLS first',
  async ({ expect, onTestFinished }) => {
    const { cert, private: key } = await generate(
      [{ name: 'commonName', value: 'localhost' }],
      {
        keyType: 'ec',
        algorithm: 'sha256',
        extensions: [
          { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] },
        ],
      },
    );
    const mail = await inviteThrough(onTestFinished, {
      email: 'ana@peña.example',
      credentials: 'office:p%40ss@',
      query: { 'tls.ca': cert },
      cert,
      key,
      authOptional: false,
      disabledCommands: [],
      onAuth: ({ username, password }, _session, done) =>
        done(null, { user: password === 'p@ss' && username }),
    });
    await mail.sent();
    expect(mail.received).toMatchObject([
      { address: 'ana@peña.example', secure: true },
    ]);
    expect(await mail.statusAfterUsing(mail.received[0])).toBe('active');
  },
);

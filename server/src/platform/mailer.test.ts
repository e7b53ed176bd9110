import { once } from 'node:events';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { dumpDatabase } from '../../test/dump';
import { freePort, startTestServer } from '../../test/harness';
import {
  codeIn,
  eventually,
  jobsDone,
  runDelayedJobs,
  waitingJobs,
} from '../../test/mail';
import { createMailer } from './mailer';
import type { Settings } from './settings';

const email = 'zoe@example.test';

async function startSmtp(port, options = {}) {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      received.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
    ...options,
  }).on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => smtp.close(resolve)));
  return received;
}

async function inviteThrough(port, name = 'Northlight Events') {
  const log = [];
  const server = await startTestServer({
    env: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'Callmark <shifts@example.test>',
    },
    logDestination: { write: line => log.push(line) },
  });
  onTestFinished(server.close);
  const agency = await server.addAgency({ name });
  await agency.call(agencyEndpoints.addTalent, {
    body: { firstName: 'Zoë', lastName: 'Marsh', email },
  });
  return { server, log };
}

const firstFailure = server =>
  eventually(async () => (await waitingJobs(server))[0].error);

it('sends over SMTP, keeping a name out of the headers and the code out of the database', async () => {
  const port = await freePort();
  const received = await startSmtp(port);
  const { server } = await inviteThrough(
    port,
    'Peña\r\nBcc: other@example.test',
  );
  await jobsDone(server);

  expect(received).toMatchObject([
    {
      recipients: [email],
      from: { value: [{ name: 'Callmark', address: 'shifts@example.test' }] },
      subject: 'Peña Bcc: other@example.test has invited you to Callmark',
      text: expect.stringMatching(/^Hello Zoë,/),
    },
  ]);
  expect(JSON.stringify(await dumpDatabase(server))).not.toContain(
    codeIn(received[0]),
  );
});

it('fails no request while the mail server is down, and delivers when it is back', async () => {
  const port = await freePort();
  const { server } = await inviteThrough(port);
  expect(await firstFailure(server)).toContain('ECONNREFUSED');
  await server.guest.call(endpoints.requestPasswordCode, { body: { email } });

  const received = await startSmtp(port);
  await runDelayedJobs(server);
  await eventually(() => received.length === 2);
  const { profile } = await server.guest.call(endpoints.setPassword, {
    body: { email, code: codeIn(received[0]), password: 'worth the wait' },
  });
  expect(profile.status).toBe('active');
});

it("keeps a mail server's reason for refusing, without the address", async () => {
  const port = await freePort();
  await startSmtp(port, {
    onRcptTo: ({ address }, _session, done) =>
      done(new Error(`<${address}> has a full mailbox`)),
  });
  const { server, log } = await inviteThrough(port);
  for (const kept of [await firstFailure(server), log.join()]) {
    expect(kept).toContain('has a full mailbox');
    expect(kept).not.toContain(email);
  }
});

/** This address is not loopback by its name, but leads to the test's own mail server. */
const sendBeyondLoopback = (port, query = '') =>
  createMailer({
    SMTP_URL: `smtp://0.0.0.0:${port}${query}`,
    MAIL_FROM: 'shifts@example.test',
  } as Settings).send({ to: email, subject: 'Your code', text: '123456' });

it('sends nothing in the clear beyond loopback, unless the address allows it', async () => {
  const port = await freePort();
  const received = await startSmtp(port);

  await expect(sendBeyondLoopback(port)).rejects.toThrow(
    /no encrypted connection.*\?requireTLS=false/,
  );
  expect(received).toEqual([]);
  await sendBeyondLoopback(port, '?requireTLS=false');
  expect(received).toHaveLength(1);
});

it('sends through STARTTLS, and checks the certificate', async () => {
  const port = await freePort();
  const secured = [];
  await startSmtp(port, {
    disabledCommands: [],
    onMailFrom(_address, { secure }, done) {
      secured.push(secure);
      done();
    },
  });

  await expect(sendBeyondLoopback(port)).rejects.toThrow(/certificate/);
  await sendBeyondLoopback(port, '?tls.rejectUnauthorized=false');
  expect(secured).toEqual([true]);
});

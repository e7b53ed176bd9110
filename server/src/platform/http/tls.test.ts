import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { endpoints, REALTIME } from '@callmark/contract';
import { generate } from 'selfsigned';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { it } from '../../../test/fixtures';
import { freePort, startTestServer } from '../../../test/harness';
import { readSettings } from '../settings';
import { requireTls } from './tls';

async function makeCertificate() {
  const folder = await mkdtemp(join(tmpdir(), 'callmark-tls-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const made = await generate(
    [{ name: 'commonName', value: 'Callmark test' }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] },
      ],
    },
  );
  const paths = {
    TLS_CERT: join(folder, 'cert.pem'),
    TLS_KEY: join(folder, 'key.pem'),
  };
  await writeFile(paths.TLS_CERT, made.cert);
  await writeFile(paths.TLS_KEY, made.private);
  return { ca: made.cert, paths };
}

async function greetingAt(url, token, options) {
  const socket = new WebSocket(url + REALTIME.path, options);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  const [frame] = await once(socket, 'message');
  socket.close();
  return JSON.parse(frame);
}

it('signs in and opens the socket over TLS, and answers nothing in the clear', async ({
  server,
  talent,
}) => {
  const { ca, paths } = await makeCertificate();
  const PORT = String(await freePort());
  const { url, close } = await startTestServer({
    env: {
      ...server.shared,
      ...paths,
      PORT,
      PUBLIC_URL: `https://127.0.0.1:${PORT}`,
    },
  });
  onTestFinished(close);

  const signIn = request(url + endpoints.login.path, { method: 'POST', ca });
  const [response] = await once(
    signIn.end(JSON.stringify(talent.login)),
    'response',
  );
  const { accessToken } = await json(response);
  expect(await greetingAt(url, accessToken, { ca })).toEqual({ type: 'ready' });
  await expect(fetch(`http://127.0.0.1:${PORT}/health`)).rejects.toThrow(
    'fetch failed',
  );
});

it('names the settings when the key is not one', async ({ server }) => {
  const { TLS_CERT } = (await makeCertificate()).paths;
  await expect(
    startTestServer({ env: { ...server.shared, TLS_CERT, TLS_KEY: TLS_CERT } }),
  ).rejects.toThrow(/^TLS_CERT, TLS_KEY: must be/);
});

it('behind a proxy, serves only what reached it over TLS', async ({
  server,
  talent,
}) => {
  const { url, guest, close } = await startTestServer({
    env: { ...server.shared, TRUST_PROXY: 'true' },
  });
  onTestFinished(close);
  const over = protocol => ({ headers: { 'x-forwarded-proto': protocol } });
  const signIn = protocol =>
    guest.call(endpoints.login, { body: talent.login, ...over(protocol) });

  const { accessToken } = await signIn('https');
  expect(await greetingAt(url, accessToken, over('https'))).toEqual({
    type: 'ready',
  });
  await expect(signIn('http')).rejects.toMatchObject({
    reason: 'This server answers only over https.',
  });
  await expect(
    greetingAt(url, accessToken, over('http')),
  ).rejects.toMatchObject({ code: 'ECONNRESET' });
  expect(await guest.call(endpoints.health, over('http'))).toEqual({
    status: 'ok',
  });
});

it.for([
  ['10.1.2.3', 'https', 'served'],
  ['::ffff:10.1.2.3', 'https', 'served'],
  ['fd00::7', 'https', 'served'],
  ['127.0.0.1', undefined, 'served'],
  ['10.1.2.3', undefined, 'not_encrypted'],
  ['192.0.2.9', 'https', 'not_encrypted'],
])(
  'takes a request from %s marked %s as %s',
  ([remoteAddress, protocol, expected]) => {
    const settings = readSettings({
      DATABASE_URL: 'postgres://localhost',
      PUBLIC_URL: 'https://shifts.example.test',
      MEDIA_DIR: 'media',
      TRUST_PROXY: '10.0.0.0/8, fd00::7',
    });
    const incoming = {
      path: '/me',
      socket: { remoteAddress },
      headers: { 'x-forwarded-proto': protocol },
    };
    let outcome;
    try {
      requireTls(settings)(incoming, {}, () => (outcome = 'served'));
    } catch ({ cause }) {
      outcome = cause;
    }
    expect(outcome).toBe(expected);
  },
);

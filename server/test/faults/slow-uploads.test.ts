import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { endpoints } from '@callmark/contract';
import { expect, it, onTestFinished } from 'vitest';
import { incomingFolder } from '../../src/features/media/disk';
import {
  BODY_LIMITS,
  limitSlowBodies,
} from '../../src/platform/http/slow-bodies';
import { startTestServer } from '../harness';
import { beginUpload } from './writes';

const untilClosed = sending =>
  new Promise(resolve => sending.on('close', resolve));

it('lets an upload take as long as it keeps moving, unlike a silent one or any other body', async () => {
  const server = await startTestServer({
    bodyLimits: { silenceMs: 1000, totalMs: 2000 },
  });
  onTestFinished(server.close);
  const talent = await (await server.addAgency()).addTalent();
  const moving = beginUpload(talent, 1000);
  const silent = beginUpload(talent, 1000);
  const anonymous = request(server.url + endpoints.login.path, {
    method: 'POST',
  }).on('error', () => {});

  let size = 1000;
  const dripping = setInterval(() => {
    size++;
    moving.write(' ');
    anonymous.write(' ');
  }, 50);
  await Promise.all([silent, anonymous].map(untilClosed));
  clearInterval(dripping);
  const [answer] = await once(moving.end('\r\n--edge--\r\n'), 'response');

  expect(await json(answer)).toMatchObject({ size });
  await expect
    .poll(() => readdir(incomingFolder(server.shared.MEDIA_DIR)))
    .toEqual([]);
});

it("lifts Node's deadline for a whole request, and keeps that for its headers", () => {
  const http = createServer();
  limitSlowBodies(http, BODY_LIMITS);
  expect(http).toMatchObject({ requestTimeout: 0, headersTimeout: 60_000 });
});

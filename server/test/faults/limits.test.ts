import { gzipSync } from 'node:zlib';
import { agencyEndpoints, endpoints, LIMITS } from '@callmark/contract';
import { expect } from 'vitest';
import { fileForm } from '../actors';
import { pdf } from '../files';
import { connectPhone, openSocket } from '../socket';
import { blank, pngClaiming, pngWithComments } from './pictures';
import { it } from './site';

/** Resident, with the TypeScript loader. The process's heap has a cap of its own. */
const MAX_MEMORY_MB = 512;
const AT_ONCE = 100;

const times = (length: number, make: (index: number) => unknown) =>
  Array.from({ length }, (_, index) => make(index));

const faultyAnswers = (count: number) => ({
  answers: Object.fromEntries(times(count, key => [key.toString(36), []])),
});

/** Sends the same bytes many times at once, and answers with the statuses seen. */
async function flood(
  { url, token },
  path,
  content,
  headers = {},
  count = AT_ONCE,
) {
  const body = await new Response(content).blob();
  const statuses = times(count, async () => {
    const reply = await fetch(url + path, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, ...headers },
      body,
    });
    await reply.json();
    return reply.status;
  });
  return [...new Set(await Promise.all(statuses))];
}

it.afterEach(async ({ site, talent }) => {
  expect(await talent.upload()).toMatchObject({ mimeType: 'image/jpeg' });
  expect(await site.server.peakMemoryMb()).toBeLessThan(MAX_MEMORY_MB);
});

it.for([
  [
    'over 2 MiB',
    '/expenses',
    () => JSON.stringify({ note: 'a'.repeat(2 ** 21) }),
  ],
  [
    'over 64 KiB without a token',
    '/auth/login',
    () => JSON.stringify({ email: 'a'.repeat(2 ** 16) }),
  ],
  ['nested too deep', '/expenses', () => '['.repeat(17) + ']'.repeat(17)],
  [
    'with a huge list',
    '/notifications/read',
    () => JSON.stringify({ ids: Array(600_000).fill({}) }),
  ],
  [
    'with a huge map',
    '/form-responses',
    () => JSON.stringify(faultyAnswers(180_000)),
  ],
])('refuses bodies %s as too large', async ([, path, body], { talent }) => {
  expect(await flood(talent, path, body())).toEqual([413]);
});

it('refuses compressed bodies without unpacking them', async ({ talent }) => {
  const body = gzipSync(JSON.stringify({ ids: [], more: 'a'.repeat(2e6) }));
  expect(
    await flood(talent, '/notifications/read', body, {
      'content-encoding': 'gzip',
    }),
  ).toEqual([400]);
});

it('answers each of one sender’s many large bodies', async ({ talent }) => {
  const body = JSON.stringify({ shiftId: talent.id, more: 'a'.repeat(2e6) });
  expect(await flood(talent, '/applications', body)).toEqual([404]);
});

it('names no more than 100 faulty fields', async ({ talent }) => {
  const { fields } = await talent
    .call(endpoints.submitForm, { body: faultyAnswers(5000) })
    .catch(refusal => refusal);
  expect(Object.keys(fields)).toHaveLength(100);
});

it('takes the largest form, and text that is full of brackets and quotes', async ({
  agency,
}) => {
  const fields = times(LIMITS.formFields, index => ({
    key: `field${index}`,
    label: 'Size',
    type: 'choice',
    required: true,
    options: times(LIMITS.formOptions, String),
  }));
  expect(
    await agency.call(agencyEndpoints.createForm, {
      body: { name: 'Kit', fields },
    }),
  ).toMatchObject({ fields });
  const brief = '\\"[{,'.repeat(1000) + '\\';
  expect(await agency.addShift({ brief })).toMatchObject({ brief });
});

it.for([
  ['files over 10 MiB', 413, async () => pdf(LIMITS.fileBytes + 1)],
  ['pictures of 3,600 megapixels', 413, () => pngClaiming(60_000)],
  ['pictures that lack their pixels', 415, () => pngClaiming(4000)],
  ['pictures whose comments unpack to 700 MB', 200, () => pngWithComments(100)],
  ['pictures of 16 megapixels', 200, () => blank(4000, 4000).png().toBuffer()],
])('answers %s with %i', async ([, status, file], { talent }) => {
  expect(await flood(talent, '/media', fileForm(await file()), {}, 10)).toEqual(
    [status],
  );
});

it('hangs up on sockets that send too much, and on no other', async ({
  agency,
  talent,
}) => {
  const bystander = await connectPhone(talent);
  const megabyte = Buffer.alloc(2 ** 20);
  const piece = megabyte.subarray(0, 500);
  const excesses = [
    socket => socket.send(megabyte),
    socket => times(100, () => socket.send(piece, { fin: false })),
  ];

  const codes = times(AT_ONCE, async index => {
    const { socket, closed } = await openSocket(talent.url);
    expect(socket.extensions).not.toContain('deflate');
    excesses[index % 2](socket);
    return closed;
  });
  expect(new Set(await Promise.all(codes))).toEqual(new Set([1009]));

  for (const frame of ['ping', 'pong']) {
    const { socket, nextFrame } = await connectPhone(talent);
    times(1000, () => socket[frame]());
    expect(await nextFrame()).toBeUndefined();
  }

  await agency.addBooking(talent);
  expect(await bystander.next()).toMatchObject({ type: 'booked' });
});

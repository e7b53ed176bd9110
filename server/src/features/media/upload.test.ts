import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { fileForm, inMinutes, jpeg } from '../../../test/actors';
import { pdf } from '../../../test/files';
import { it } from '../../../test/fixtures';
import { folderOf, incomingFolder } from './disk';
import { media } from './tables';

const incoming = server =>
  readdir(incomingFolder(server.context.settings.MEDIA_DIR));

it('takes a file of exactly 10,485,760 bytes, and not one byte more', async ({
  server,
  talent,
}) => {
  expect(await talent.upload(pdf(10_485_760))).toMatchObject({
    mimeType: 'application/pdf',
    size: 10_485_760,
  });
  await expect(talent.upload(pdf(10_485_761))).rejects.toMatchObject({
    status: 413,
    code: 'too_large',
    reason: expect.stringContaining('10 MB'),
  });
  expect(await incoming(server)).toEqual([]);
});

it('judges the type by content, whatever the part claims', async ({
  talent,
}) => {
  const body = fileForm(await jpeg(), 'application/pdf');
  expect(await talent.call(endpoints.uploadMedia, { body })).toMatchObject({
    mimeType: 'image/jpeg',
  });
});

it.for([
  ['an empty file', ''],
  ['a page', '<html><script>alert(1)</script></html>'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a GIF', 'GIF89a\x01\x00\x01\x00'],
  ['noise that starts like a JPEG', '\xff\xd8\xff\xe0 and nothing more'],
])('refuses %s and keeps nothing', async ([, content], { server, talent }) => {
  await expect(
    talent.upload(Buffer.from(content, 'latin1')),
  ).rejects.toMatchObject({ status: 415, code: 'wrong_type' });
  expect(await incoming(server)).toEqual([]);
});

it('names the field when no part is called file', async ({ talent }) => {
  const misnamed = new FormData();
  misnamed.append('photo', new Blob([pdf()]), 'upload');

  for (const body of [misnamed, { file: 'abc' }, undefined]) {
    await expect(
      talent.call(endpoints.uploadMedia, { body }),
    ).rejects.toMatchObject({
      code: 'invalid',
      fields: { file: expect.any(String) },
    });
  }
});

it('refuses two files in one call and keeps neither', async ({
  server,
  talent,
}) => {
  const body = fileForm(pdf());
  body.append('file', new Blob([pdf()]), 'second');

  await expect(
    talent.call(endpoints.uploadMedia, { body }),
  ).rejects.toMatchObject({ code: 'invalid' });
  expect(await incoming(server)).toEqual([]);
});

it('leaves nothing behind when an upload is cut off', async ({
  server,
  talent,
}) => {
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${talent.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
  }).on('error', () => {});
  upload.write(
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n',
  );
  upload.write(pdf(200_000));
  await expect.poll(() => incoming(server)).toHaveLength(1);

  upload.destroy();

  await expect.poll(() => incoming(server)).toEqual([]);
});

it('says unavailable while the disk refuses, and recovers by itself', async ({
  server,
  talent,
}) => {
  const { MEDIA_DIR } = server.context.settings;
  const unavailable = { status: 503, code: 'unavailable' };

  await rm(incomingFolder(MEDIA_DIR), { recursive: true });
  await expect(talent.upload()).rejects.toMatchObject(unavailable);
  await mkdir(incomingFolder(MEDIA_DIR));

  await writeFile(folderOf(MEDIA_DIR, talent.id), 'in the way');
  await expect(talent.upload()).rejects.toMatchObject(unavailable);
  expect(await incoming(server)).toEqual([]);
  await rm(folderOf(MEDIA_DIR, talent.id));

  expect(await talent.upload()).toMatchObject({ mimeType: 'image/jpeg' });
});

it('stops one person at 2 GB in a day, and nobody else', async ({
  server,
  agency,
  talent,
}) => {
  const { key } = await talent.upload();
  const rewrite = fields =>
    server.context.db.update(media).set(fields).where(eq(media.key, key));

  await rewrite({ size: 2_000_000_000 });
  await expect(talent.upload()).rejects.toMatchObject({ code: 'too_many' });
  expect(await (await agency.addTalent()).upload()).toHaveProperty('key');

  await rewrite({ createdAt: inMinutes(-25 * 60) });
  expect(await talent.upload()).toHaveProperty('key');
});

it('gives a file to its owner and their agency, as a download that cannot run', async ({
  agency,
  talent,
}) => {
  const { key } = await talent.upload(pdf());
  const params = { key };

  for (const response of [
    await talent.send(endpoints.getMedia, { params }),
    await agency.send(agencyEndpoints.getMedia, { params }),
  ]) {
    expect(Buffer.from(await response.arrayBuffer())).toEqual(pdf());
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': expect.stringMatching(/^attachment; .*\.pdf"?$/),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  }
});

it('gives a file to nobody else', async ({ server, agency, talent }) => {
  const params = { key: (await talent.upload()).key };
  const colleague = await agency.addTalent();
  const rival = await server.addAgency();

  const answers = await Promise.all([
    colleague.send(endpoints.getMedia, { params }),
    colleague.send(endpoints.getMedia, {
      params: { key: `../${talent.id}/${params.key}` },
    }),
    rival.send(agencyEndpoints.getMedia, { params }),
    server.guest.send(endpoints.getMedia, { params }),
    server.guest.send(endpoints.uploadMedia, { body: fileForm(pdf()) }),
  ]);

  expect(answers.map(({ status }) => status)).toEqual([
    404, 404, 404, 401, 401,
  ]);
});

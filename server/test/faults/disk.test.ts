import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { expect } from 'vitest';
import { pdf } from '../files';
import { eventually } from '../mail';
import { race } from '../outcomes';
import { it } from './site';
import { beginUpload, download } from './writes';

const filesOf = (site, { id }) =>
  site.rows(`select key from media where talent_id = '${id}'`);

it('keeps nothing of uploads that break off, however they end', async ({
  site,
  talent,
}) => {
  const uploads = Array.from({ length: 30 }, () => beginUpload(talent));
  await eventually(async () => (await site.halfReceived()).length === 30);

  uploads.splice(0, 10).forEach(upload => upload.destroy());
  uploads.splice(0, 10).forEach(upload => upload.socket!.resetAndDestroy());
  for (const upload of uploads) {
    const [reply] = await once(upload.end(), 'response');
    expect(await json(reply)).toMatchObject({ code: 'invalid' });
  }

  await eventually(async () => (await site.halfReceived()).length === 0);
  expect(await filesOf(site, talent)).toEqual([]);
});

it('keeps nothing of an upload that breaks off while its token is checked', async ({
  site,
  talent,
}) => {
  const aborted = () => site.server.logged('request aborted');
  const before = aborted();

  await site.holdingReads('sessions', async () => {
    const upload = beginUpload(talent, 1000);
    await site.untilHeld(1);
    upload.destroy();
    await eventually(() => aborted() > before);
  });

  const { key } = await talent.upload();
  await eventually(async () => (await site.halfReceived()).length === 0);
  expect(await filesOf(site, talent)).toEqual([{ key }]);
});

it('says unavailable to uploads while the disk is full, and serves everything else', async ({
  site,
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent);
  const { key, size } = await talent.upload();
  await site.restart({}, '0');

  expect(await race(5, index => talent.upload(pdf(800 * 10 ** index)))).toEqual(
    {
      unavailable: 5,
    },
  );

  await eventually(() => site.server.logged('EFBIG'));
  expect(await site.halfReceived()).toEqual([]);
  expect(await filesOf(site, talent)).toEqual([{ key }]);
  expect(await download(talent, key)).toHaveLength(size);
  expect(await talent.checkIn(shift, { photoKey: key })).toMatchObject({
    flagged: false,
  });
});

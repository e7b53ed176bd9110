import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { agencyEndpoints, DAY_MS, endpoints, toIso } from '@callmark/contract';
import { expect } from 'vitest';
import { inMinutes } from '../../../test/actors';
import { it } from '../../../test/fixtures';
import { byId } from '../../../test/paperwork';
import { folderOf, incomingFolder } from './disk';
import { removeFilesOf, sweepUploads } from './removal';
import { media } from './tables';

const sweepIn = (days, { context }) =>
  sweepUploads(
    context.db,
    context.settings.MEDIA_DIR,
    Date.now() + days * DAY_MS,
  );

const filesOf = async (talent, { context }) =>
  (await readdir(folderOf(context.settings.MEDIA_DIR, talent.id))).sort();

it('sweeps an upload after 30 days, unless a record of any kind names it', async ({
  server,
  agency,
  talent,
}) => {
  const uploads = await Promise.all(
    Array.from({ length: 7 }, () => talent.upload()),
  );
  const [stray, ...named] = uploads.map(({ key }) => key).sort();
  const [arrival, leaving, refused, receiptKey, fileKey, answer] = named;
  const form = await agency.call(agencyEndpoints.createForm, {
    body: {
      name: 'Stand',
      fields: [{ key: 'answer', label: 'Stand', type: 'photo' }],
    },
  });
  const { shift } = await agency.addBooking(talent, { formIds: [form.id] });
  await expect(
    talent.checkIn(shift, { photoKey: refused, at: inMinutes(-600) }),
  ).rejects.toMatchObject({ code: 'outside_window' });
  await talent.checkIn(shift, { photoKey: arrival });
  await talent.checkOut(shift, { photoKey: leaving, at: inMinutes(1) });
  await talent.addExpense({ receiptKey });
  await talent.call(endpoints.createDocument, {
    body: { type: 'id', fileKey },
  });
  await talent.call(endpoints.submitForm, {
    body: { formId: form.id, shiftId: shift.id, answers: { answer } },
  });

  await sweepIn(29, server);
  expect(await filesOf(talent, server)).toEqual([stray, ...named]);

  await sweepIn(31, server);
  expect(await filesOf(talent, server)).toEqual(named);
  await expect(talent.addExpense({ receiptKey: stray })).rejects.toMatchObject({
    code: 'unknown_media',
  });
});

it('counts the 30 days from when a claim stopped naming its receipt', async ({
  server,
  talent,
}) => {
  const [deleted, edited] = [
    await talent.addExpense(),
    await talent.addExpense(),
  ];
  const { key: receiptKey } = await talent.upload();
  await server.context.db.update(media).set({ createdAt: toIso(0) });
  await talent.call(endpoints.deleteExpense, byId(deleted));
  await talent.call(endpoints.editExpense, {
    ...byId(edited),
    body: { receiptKey },
  });

  await sweepIn(29, server);
  expect(await filesOf(talent, server)).toHaveLength(3);

  await sweepIn(31, server);
  expect(await filesOf(talent, server)).toEqual([receiptKey]);
});

it('sweeps more uploads than it reads at a time', async ({
  server,
  agency,
  talent,
}) => {
  await server.context.db.insert(media).values(
    Array.from({ length: 1001 }, (_, index) => ({
      key: `${index}.pdf`,
      agencyId: agency.id,
      talentId: talent.id,
      mimeType: 'application/pdf',
      size: 1,
      createdAt: toIso(0),
    })),
  );
  expect(await sweepIn(0, server)).toBe(1001);
});

it('clears what a crash left half-received, but no upload under way', async ({
  server,
}) => {
  const folder = incomingFolder(server.context.settings.MEDIA_DIR);
  await writeFile(join(folder, 'arriving'), '');
  await writeFile(join(folder, 'abandoned'), '');
  await utimes(join(folder, 'abandoned'), 0, 0);

  await sweepIn(0, server);

  expect(await readdir(folder)).toEqual(['arriving']);
});

it('removes one person’s files and nobody else’s', async ({
  server,
  agency,
  talent,
}) => {
  const { db, settings } = server.context;
  const colleague = await agency.addTalent();
  const [{ key }, kept] = await Promise.all([
    talent.upload(),
    colleague.upload(),
  ]);

  await removeFilesOf(db, settings.MEDIA_DIR, talent.id);

  expect(await readdir(settings.MEDIA_DIR)).not.toContain(talent.id);
  expect(
    await talent.send(endpoints.getMedia, { params: { key } }),
  ).toMatchObject({ status: 404 });
  expect(await filesOf(colleague, server)).toEqual([kept.key]);
});

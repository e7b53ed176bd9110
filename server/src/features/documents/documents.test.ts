import { randomUUID } from 'node:crypto';
import { addDays, agencyEndpoints, dayOf, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { pdf } from '../../../test/files';
import { it } from '../../../test/fixtures';
import { reviewOf, shiftOn } from '../../../test/paperwork';

const review = reviewOf('Document');
const inDays = count => addDays(dayOf(Date.now(), 'Europe/London'), count);

const add = async (talent, fields = {}) =>
  talent.call(endpoints.createDocument, {
    body: {
      type: 'certification',
      fileKey: (await talent.upload(pdf())).key,
      ...fields,
    },
  });

it('lists a new document once, as pending, with its file’s own type', async ({
  talent,
}) => {
  const fields = { id: randomUUID(), mimeType: 'image/png' };
  const [document, repeat] = await Promise.all([
    add(talent, fields),
    add(talent, fields),
  ]);

  expect(document).toMatchObject({
    status: 'pending',
    mimeType: 'application/pdf',
    expiresOn: null,
  });
  expect(repeat).toEqual(document);
  expect((await talent.call(endpoints.listDocuments)).items).toEqual([
    document,
  ]);
});

it('shows a document past its date as expired, whatever its review', async ({
  agency,
  talent,
}) => {
  const lapsed = await review(
    agency,
    await add(talent, { expiresOn: inDays(-1) }),
  );
  const valid = await review(
    agency,
    await add(talent, { expiresOn: inDays(1) }),
  );
  const listed = async status =>
    (await agency.call(agencyEndpoints.listDocuments, { query: { status } }))
      .items;

  expect(lapsed.status).toBe('expired');
  expect(await listed('expired')).toEqual([lapsed]);
  expect(await listed('approved')).toEqual([valid]);
});

it.for([
  ['rejected', 'rejected', null],
  ['expired', 'approved', inDays(-5)],
  ['expiring', 'approved', inDays(20)],
])(
  'replaces a document that is %s, and leaves the old one as it is',
  async ([, verdict, expiresOn], { agency, talent }) => {
    const old = await review(agency, await add(talent, { expiresOn }), verdict);

    const replacement = await add(talent, { replacesId: old.id });

    expect(replacement).toMatchObject({
      status: 'pending',
      replacesId: old.id,
    });
    expect((await talent.call(endpoints.listDocuments)).items).toEqual([
      replacement,
      old,
    ]);
  },
);

it('replaces a document with months to run only once a booking lies beyond it', async ({
  agency,
  talent,
}) => {
  const { id: replacesId } = await review(
    agency,
    await add(talent, { expiresOn: inDays(90) }),
  );
  await expect(add(talent, { replacesId })).rejects.toMatchObject({
    code: 'wrong_state',
  });

  await agency.addBooking(talent, shiftOn(inDays(100)));

  expect(await add(talent, { replacesId })).toMatchObject({ replacesId });
});

it('names neither a colleague’s document nor their file', async ({
  agency,
  talent,
}) => {
  const theirs = await add(await agency.addTalent(), { expiresOn: inDays(-5) });

  await expect(add(talent, { replacesId: theirs.id })).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(add(talent, { fileKey: theirs.fileKey })).rejects.toMatchObject({
    code: 'unknown_media',
  });
});

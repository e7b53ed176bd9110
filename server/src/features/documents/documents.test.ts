import { randomUUID } from 'node:crypto';
import { addDays, agencyEndpoints, dayOf, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { pdf } from '../../../test/files';
import { it } from '../../../test/fixtures';
import { byId, codesOf, reviewOf, shiftOn } from '../../../test/paperwork';
import { qualifications } from '../qualifications/tables';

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

it('names a qualification of the agency’s, which the reviewer can correct and a renewal keeps', async ({
  server,
  agency,
  talent,
}) => {
  const [licence, firstAid, foreign] = await server.context.db
    .insert(qualifications)
    .values([
      { agencyId: agency.id, name: 'SIA licence' },
      { agencyId: agency.id, name: 'First aid' },
      { agencyId: (await server.addAgency()).id, name: 'SIA licence' },
    ])
    .returning();
  const fields = { qualificationId: firstAid.id, fileName: 'Scan 2.pdf' };
  const document = await add(talent, fields);
  const approveAs = ({ id }) =>
    agency.call(agencyEndpoints.reviewDocument, {
      ...byId(document),
      body: { status: 'approved', qualificationId: id, expiresOn: inDays(9) },
    });

  expect(document).toMatchObject(fields);
  expect(
    await codesOf([
      add(talent, { qualificationId: foreign.id }),
      approveAs(foreign),
    ]),
  ).toEqual(['not_found', 'not_found']);
  await review(agency, document);
  expect(await approveAs(licence)).toMatchObject({
    qualificationId: licence.id,
    expiresOn: inDays(9),
  });
  expect(await add(talent, { replacesId: document.id })).toMatchObject({
    qualificationId: licence.id,
  });
});

it('lets an unreviewed document be corrected or withdrawn, and no other', async ({
  agency,
  talent,
}) => {
  const withdraw = document =>
    talent.call(endpoints.deleteDocument, byId(document));
  const listed = async () => (await talent.call(endpoints.listDocuments)).items;
  const old = await review(agency, await add(talent), 'rejected');
  const mistyped = await add(talent, {
    replacesId: old.id,
    expiresOn: inDays(-300),
  });
  const correction = {
    id: randomUUID(),
    replacesId: mistyped.id,
    fileKey: mistyped.fileKey,
  };

  const corrected = await add(talent, correction);

  expect(corrected.replacesId).toBe(old.id);
  expect(await add(talent, correction)).toEqual(corrected);
  expect(await listed()).toEqual([corrected, old]);
  expect(await codesOf([withdraw(corrected), withdraw(old)])).toEqual([
    'ok',
    'wrong_state',
  ]);
  expect(await listed()).toEqual([old]);
});

it('says that an empty file is empty', async ({ talent }) => {
  await expect(talent.upload(new Uint8Array())).rejects.toMatchObject({
    code: 'wrong_type',
    reason: expect.stringContaining('empty'),
  });
});

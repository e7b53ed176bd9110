import { randomUUID } from 'node:crypto';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures';
import {
  byId,
  codesOf,
  reviewOf,
  shiftOn,
  toldAbout,
} from '../../../test/paperwork';
import { interleave } from '../../../test/races';

const request = (talent, fields = {}) =>
  talent.call(endpoints.requestTimeOff, {
    body: { startDate: '2127-03-01', endDate: '2127-03-01', ...fields },
  });
const review = reviewOf('TimeOff');
const remove = (talent, timeOff) =>
  talent.call(endpoints.deleteTimeOff, byId(timeOff));

it('takes a single day, once', async ({ agency, talent }) => {
  const id = randomUUID();
  const [timeOff, repeat] = await Promise.all([
    request(talent, { id }),
    request(talent, { id }),
  ]);

  expect(timeOff).toMatchObject({
    startDate: '2127-03-01',
    status: 'requested',
  });
  expect((await agency.call(agencyEndpoints.listTimeOff)).items).toEqual([
    repeat,
  ]);
});

it('refuses an end before the start', async ({ talent }) => {
  await expect(
    request(talent, { endDate: '2127-02-28' }),
  ).rejects.toMatchObject({
    fields: { endDate: expect.stringContaining('before the start') },
  });
});

it('lets only its owner delete a request, and only until it is reviewed', async ({
  agency,
  talent,
}) => {
  const waiting = await request(talent);
  const approved = await review(
    agency,
    await request(talent, { startDate: '2127-03-02', endDate: '2127-03-02' }),
  );

  await expect(remove(await agency.addTalent(), waiting)).rejects.toMatchObject(
    { code: 'not_found' },
  );
  await expect(remove(talent, approved)).rejects.toMatchObject({
    code: 'wrong_state',
  });
  await remove(talent, waiting);

  expect((await talent.call(endpoints.listTimeOff)).items).toEqual([approved]);
});

it('takes the same days once, and again only after a rejection', async ({
  agency,
  talent,
}) => {
  expect(await codesOf([request(talent), request(talent)])).toEqual([
    'ok',
    'overlaps_time_off',
  ]);
  const [first] = (await talent.call(endpoints.listTimeOff)).items;
  await review(agency, first, 'rejected');
  const second = await request(talent);
  expect(await codesOf([review(agency, first)])).toEqual(['overlaps_time_off']);

  await review(agency, second, 'rejected');
  expect(
    await agency.call(agencyEndpoints.reviewManyTimeOff, {
      body: { status: 'approved', ids: [first.id, second.id] },
    }),
  ).toMatchObject({
    items: [{ status: 'approved' }],
    skipped: [{ code: 'overlaps_time_off' }],
  });
});

it('frees approved days only when the agency agrees to take them back', async ({
  agency,
  talent,
}) => {
  const days = await request(talent);
  const shift = await agency.addShift(shiftOn(days.startDate));
  const ask = () => talent.call(endpoints.requestTakeBack, byId(days));
  const answer = status =>
    agency.call(agencyEndpoints.answerTakeBack, {
      ...byId(days),
      body: { status },
    });
  const waiting = async () =>
    (
      await agency.call(agencyEndpoints.listTimeOff, {
        query: { takeBackRequested: true },
      })
    ).items;
  expect(await codesOf([ask()])).toEqual(['wrong_state']);
  await review(agency, days);
  expect(await codesOf([answer('approved')])).toEqual(['wrong_state']);

  const asked = await ask();
  expect([await ask()]).toEqual([asked]);
  expect(await waiting()).toEqual([asked]);
  await answer('rejected');
  await answer('rejected');
  expect(await waiting()).toEqual([]);

  await ask();
  expect(await codesOf([talent.apply(shift)])).toEqual(['overlaps_time_off']);
  await answer('approved');
  expect(await talent.apply(shift)).toMatchObject({ status: 'applied' });
  expect((await toldAbout(talent, days)).map(({ title }) => title)).toEqual([
    'Time off approved',
    'Your time off stands',
    'Time off taken back',
  ]);
});

it.for([
  ['approval', 'time_off', ['approved', 'overlaps_time_off'], false],
  ['booking', 'applications', ['booked', 'approved'], true],
])(
  'either refuses a booking or says that it stands, when the %s is a moment ahead',
  async ([, table, outcomes, stands], { server, agency, talent }) => {
    const days = await request(talent);
    const application = await talent.apply(
      await agency.addShift(shiftOn(days.startDate)),
    );
    const calls = [() => review(agency, days), () => agency.book(application)];

    expect(
      await interleave(server, table, stands ? calls.reverse() : calls),
    ).toEqual(outcomes);
    const [{ body }] = await toldAbout(talent, days);
    expect(body.includes('still booked')).toBe(stands);
  },
);

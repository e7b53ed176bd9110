import { randomUUID } from 'node:crypto';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { inMinutes } from '../../../test/actors';
import { it } from '../../../test/fixtures';
import {
  byId,
  codesOf,
  queryHours,
  reviewOf,
  shiftOn,
  workShift,
} from '../../../test/paperwork';

const running = () => ({ callTime: inMinutes(-60), endTime: inMinutes(120) });

it('reckons the hours from the instants, less the break, with no check-in needed', async ({
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent, shiftOn('2021-10-30'));

  const query = await queryHours(talent, shift, {
    startAt: '2021-10-30T22:00:00+01:00',
    endAt: '2021-10-31T06:00:00+00:00',
    breakMin: 20,
  });

  expect(query).toMatchObject({ hours: '8.67', status: 'open' });
  expect((await agency.call(agencyEndpoints.listHoursQueries)).items).toEqual([
    query,
  ]);
});

it('waits until the shift has begun', async ({ agency, talent }) => {
  const { shift } = await agency.addBooking(talent);

  await expect(queryHours(talent, shift)).rejects.toMatchObject({
    code: 'wrong_state',
  });
});

it('takes a running shift’s planned end, but no later time yet to come', async ({
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent, running());

  await expect(
    queryHours(talent, shift, { endAt: inMinutes(180) }),
  ).rejects.toMatchObject({
    fields: { endAt: expect.stringContaining('future') },
  });
  expect(await queryHours(talent, shift)).toMatchObject({ hours: '3.00' });
});

it('hears whoever was booked on a shift that was called off, and no mere applicant', async ({
  agency,
  talent,
}) => {
  const shift = await agency.addShift({ ...running(), spots: 2 });
  const applicant = await agency.addTalent();
  await applicant.apply(shift);
  await agency.call(agencyEndpoints.book, byId(await talent.apply(shift)));
  await agency.call(agencyEndpoints.cancelShift, byId(shift));

  expect(await queryHours(talent, shift)).toMatchObject({ status: 'open' });
  await expect(queryHours(applicant, shift)).rejects.toMatchObject({
    code: 'not_booked',
  });
});

it('fixes the rate, as a check-in does', async ({ agency, talent }) => {
  const { shift } = await agency.addBooking(talent, shiftOn('2021-06-14'));
  await queryHours(talent, shift);

  await expect(
    agency.call(agencyEndpoints.editShift, {
      ...byId(shift),
      body: { payRate: '10' },
    }),
  ).rejects.toMatchObject({ code: 'wrong_state' });
});

it('keeps one query open at a time, and never changes what was clocked', async ({
  agency,
  talent,
}) => {
  const { shift, attendance } = await workShift(agency, talent);
  const ask = id => queryHours(talent, shift, { id, breakMin: 30 });
  const id = randomUUID();
  const [query, repeat] = await Promise.all([ask(id), ask(id)]);
  expect(repeat).toEqual(query);

  const approved = await reviewOf('HoursQuery')(agency, query);

  expect(await ask(id)).toEqual(approved);
  expect(await codesOf([ask(undefined), ask(randomUUID())])).toEqual([
    'already_submitted',
    'ok',
  ]);
  expect((await talent.call(endpoints.listAttendance)).items).toEqual([
    attendance,
  ]);
});

import { agencyEndpoints as api, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { addEvent } from '../../../test/events';
import { it } from '../../../test/fixtures';
import { signInStaff } from '../../../test/staff';
import { decide, setRules, timesOf, work } from '../../../test/timesheets';

const evidenceOf = (caller, { talentId, shiftId }) =>
  caller.call(api.getTimesheetEvidence, { params: { talentId, shiftId } });

it('lists, filters, sorts and counts timesheets, the same on pages of any size', async ({
  agency,
}) => {
  const event = await addEvent(agency, { client: 'Dockside Café' });
  const [zoe, alvaro, bea] = await Promise.all(
    ['Zoe', 'Álvaro', 'bea'].map(firstName => agency.addTalent({ firstName })),
  );
  await work(agency, zoe, '09:00-17:00', { eventId: event.id });
  await work(agency, alvaro, '10:00-12:00', {
    arrival: { lat: 52 },
    payRate: '60.00',
  });
  await work(agency, bea, '09:00-13:00', {
    day: '2021-06-15',
    clocked: '09:00',
  });

  async function names(filters) {
    const read = query =>
      agency.call(api.browseTimesheets, { query: { ...filters, ...query } });
    const items = [];
    for (let cursor; cursor !== null;) {
      const page = await read({ limit: 1, cursor });
      items.push(...page.items);
      cursor = page.next;
    }
    expect(items).toEqual((await read({})).items);
    return items.map(({ person }) => person.firstName).join(' ');
  }
  for (const [filters, expected] of [
    [{}, 'bea Álvaro Zoe'],
    [{ sort: 'date' }, 'Zoe Álvaro bea'],
    [{ sort: 'name' }, 'Álvaro bea Zoe'],
    [{ sort: '-name' }, 'Zoe bea Álvaro'],
    [{ sort: 'hours' }, 'bea Álvaro Zoe'],
    [{ sort: '-total' }, 'Álvaro Zoe bea'],
    [{ status: 'held' }, 'bea Álvaro'],
    [{ status: 'ready' }, 'Zoe'],
    [{ holdReason: 'flagged' }, 'Álvaro'],
    [{ eventId: event.id }, 'Zoe'],
    [{ talentId: bea.id }, 'bea'],
    [{ from: '2021-06-15' }, 'bea'],
    [{ to: '2021-06-14' }, 'Álvaro Zoe'],
  ]) {
    expect(await names(filters), JSON.stringify(filters)).toBe(expected);
  }

  expect(
    await agency.call(api.countHolds, { query: { to: '2021-06-14' } }),
  ).toEqual({
    holds: [{ reason: 'flagged', count: 1 }],
    capped: false,
  });
  await addEvent(agency);
  const { items } = await agency.call(api.listEvents, {
    query: { search: 'CAFE harb' },
  });
  expect(items).toMatchObject([event]);
});

it('refuses a cursor that it did not give', async ({ agency }) => {
  for (const place of ['{', 'null', '[]', '["0000-01-01"]', '["2021-02-30"]']) {
    const cursor = Buffer.from(place).toString('base64url');
    await expect(
      agency.call(api.browseTimesheets, { query: { cursor } }),
    ).rejects.toMatchObject({
      cause: 'bad_cursor',
    });
  }
});

it('suggests what was clocked, completed from the plan and by the pay rules', async ({
  agency,
  talent,
}) => {
  await setRules(agency, { paidFrom: 'call_time', minimumHours: 4 });
  const job = await work(agency, talent, '12:00-20:00', {
    clocked: '11:40',
    breakMin: 45,
  });
  expect(await evidenceOf(agency, job)).toMatchObject({
    person: { firstName: 'Maya' },
    timesheet: { holdReason: 'missing_check_out' },
    suggested: { ...timesOf('12:00-20:00'), breakMin: 45 },
    minimumHours: '4.00',
    minimumDue: true,
  });

  await decide(agency, job, { ...timesOf('11:40-13:00'), minimum: false });
  expect(await evidenceOf(agency, job)).toMatchObject({
    suggested: { ...timesOf('11:40-13:00'), breakMin: 0 },
    minimumDue: false,
  });

  const { shift } = await agency.addBooking(talent);
  expect(await evidenceOf(agency, { ...job, shiftId: shift.id })).toMatchObject(
    {
      timesheet: null,
      attendance: null,
      suggested: { startAt: shift.callTime, endAt: shift.endTime },
    },
  );
});

it('shows attempts, queries and overlapping work, and a supervisor only what is theirs', async ({
  agency,
  talent,
}) => {
  const event = await addEvent(agency);
  const job = await work(agency, talent, '12:00-18:00', {
    eventId: event.id,
    clocked: '12:00-18:25',
  });
  const other = await work(agency, talent, '18:00-23:00', {
    title: 'Late bar',
  });
  const { startAt } = timesOf('12:10-13:00');
  await talent.checkIn(job.shift, { at: startAt });
  await talent.call(endpoints.queryHours, {
    body: {
      shiftId: job.shiftId,
      ...timesOf('11:00-18:00'),
      note: 'Came early',
    },
  });

  const attempts = [{ kind: 'check_in', at: startAt, code: 'duplicate' }];
  expect(await evidenceOf(agency, job)).toMatchObject({
    attempts,
    queries: [{ note: 'Came early' }],
    overlapping: [{ shiftId: other.shiftId, shift: { title: 'Late bar' } }],
  });
  const supervisor = await signInStaff(agency, 'supervisor', {
    eventIds: [event.id],
  });
  const shown = await evidenceOf(supervisor, job);
  expect(shown).toMatchObject({ attempts, queries: [], overlapping: [] });
  expect(shown.timesheet).not.toHaveProperty('total');
});

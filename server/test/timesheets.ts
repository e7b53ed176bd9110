import { addDays, agencyEndpoints, sumDecimals } from '@callmark/contract';

/** `20:00-04:00` in London's summer, ending on the next day if it must. With no end, the second is undefined. */
export function between(range: string, day = '2021-06-14') {
  const [from, to] = range.split('-');
  const at = (clock, days) =>
    new Date(`${addDays(day, days)}T${clock}:00+01:00`).toISOString();
  return [at(from, 0), to && at(to, to <= from ? 1 : 0)];
}

/** Books the person on a past shift at 12.00, by default clocked as planned. `clocked` may lack its end, or be null. */
export async function work(agency, talent, planned: string, fields = {}) {
  const { day, clocked = planned, arrival, ...terms } = fields;
  const [callTime, endTime] = between(planned, day);
  const { shift } = await agency.addBooking(talent, {
    callTime,
    endTime,
    payRate: '12.00',
    ...terms,
  });
  const [checkInAt, checkOutAt] = clocked ? between(clocked, day) : [];
  const arrived =
    checkInAt && (await talent.checkIn(shift, { at: checkInAt, ...arrival }));
  const left = checkOutAt && (await talent.checkOut(shift, { at: checkOutAt }));
  return {
    shift,
    shiftId: shift.id,
    talentId: talent.id,
    attendance: left ?? arrived,
  };
}

/** In order of work date. */
export async function timesheetsOf(agency, query = {}) {
  const { items } = await agency.call(agencyEndpoints.listTimesheets, {
    query,
  });
  return items.reverse().sort((a, b) => a.workDate.localeCompare(b.workDate));
}

export const timesheetOf = async (agency, { talentId, shiftId }) =>
  (await timesheetsOf(agency, { talentId, shiftId }))[0];

export const decide = (agency, { talentId, shiftId }, fields: object) =>
  agency.call(agencyEndpoints.decideTimesheet, {
    body: { talentId, shiftId, ...fields },
  });

export function timesOf(range: string, day?: string) {
  const [startAt, endAt] = between(range, day);
  return { startAt, endAt };
}

export async function approve(agency, job, fields = {}) {
  const { id } = await timesheetOf(agency, job);
  return agency.call(agencyEndpoints.approveTimesheets, {
    body: { ids: [id], ...fields },
  });
}

export const setRules = (agency, rules: object) =>
  agency.call(agencyEndpoints.setPayRules, {
    body: { effectiveFrom: '2021-01-01', ...rules },
  });

export const adjust = (agency, talent, amount: string, fields = {}) =>
  agency.call(agencyEndpoints.addAdjustment, {
    body: {
      talentId: talent.id,
      date: '2021-06-14',
      description: 'Bonus',
      amount,
      ...fields,
    },
  });

export const grossOf = ({ items }) =>
  sumDecimals(items.map(({ gross }) => gross));

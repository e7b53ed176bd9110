import {
  agencyEndpoints,
  endpoints,
  type NewShift,
  type Review,
  type Shift,
} from '@callmark/contract';
import type { TestAgency, TestTalent } from './actors';

type Kind = 'Expense' | 'Document' | 'TimeOff' | 'HoursQuery';

export const byId = ({ id }: { id: string }) => ({ params: { id } });

export const reviewOf =
  (kind: Kind) =>
  (
    agency: TestAgency,
    record: { id: string },
    status: Review['status'] = 'approved',
    reviewerNote?: string,
  ) =>
    agency.call(agencyEndpoints[`review${kind}`], {
      ...byId(record),
      body: { status, reviewerNote },
    });

/** What each of several calls at once came to: `ok`, or its refusal's code. */
export async function codesOf(calls: Promise<unknown>[]) {
  const results = await Promise.allSettled(calls);
  return results
    .map(result => (result.status === 'rejected' ? result.reason.code : 'ok'))
    .sort();
}

/** Oldest first. */
export async function toldAbout(talent: TestTalent, { id }: { id: string }) {
  const { items } = await talent.call(endpoints.listNotifications);
  return items.filter(({ recordId }) => recordId === id).reverse();
}

export const JUNE = { periodStart: '2021-06-01', periodEnd: '2021-06-30' };
export const JULY = { periodStart: '2021-07-01', periodEnd: '2021-07-31' };

/** 7 h 20 min, which at the default rate of 12.21 earns 89.50. */
export const shiftOn = (day: string) => ({
  callTime: `${day}T09:00:00.000Z`,
  endTime: `${day}T16:20:00.000Z`,
});

/** Books the person on a past shift, and clocks them in and out on time. */
export async function workShift(
  agency: TestAgency,
  talent: TestTalent,
  fields: Partial<NewShift> = {},
) {
  const { shift } = await agency.addBooking(talent, {
    ...shiftOn('2021-06-14'),
    ...fields,
  });
  await talent.checkIn(shift, { at: shift.callTime });
  return {
    shift,
    attendance: await talent.checkOut(shift, { at: shift.endTime }),
  };
}

export const setHours = (
  agency: TestAgency,
  attendance: { id: string },
  hours: string,
) =>
  agency.call(agencyEndpoints.reviewAttendance, {
    ...byId(attendance),
    body: { hours },
  });

export const queryHours = (talent: TestTalent, shift: Shift, fields = {}) =>
  talent.call(endpoints.queryHours, {
    body: {
      shiftId: shift.id,
      startAt: shift.callTime,
      endAt: shift.endTime,
      ...fields,
    },
  });

export const approvedExpense = async (
  agency: TestAgency,
  talent: TestTalent,
  fields = {},
) =>
  reviewOf('Expense')(
    agency,
    await talent.addExpense({ date: '2021-06-14', ...fields }),
  );

export const runPay = (agency: TestAgency, body = JUNE) =>
  agency.call(agencyEndpoints.runPay, { body });

export const payByHand = (
  agency: TestAgency,
  talent: { id: string },
  lines: object[],
  fields = {},
) =>
  agency.call(agencyEndpoints.createPayment, {
    body: {
      ...JUNE,
      talentId: talent.id,
      lines: lines.map(line => ({
        description: 'By hand',
        amount: '12.50',
        ...line,
      })),
      ...fields,
    },
  });

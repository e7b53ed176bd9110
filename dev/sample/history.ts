import {
  addDays,
  type Day,
  MINUTE_MS,
  type Shift,
  toIso,
  toMs,
  weekdayOf,
} from '@callmark/contract';
import { SELFIE } from '../pictures/scenes';
import { type Actors, inDays, uploadDrawing } from './actors';
import { asIfOn, asIfWorkedOnTheDay } from './backdate';
import { book, publish } from './bookings';
import { addExpense, EXPENSES } from './expenses';
import { SHIFT_REPORT, UNIFORM_CHECK } from './forms';
import { type Job, JOBS, timesOn } from './jobs';
import { AGENCY } from './people';

const ROTA = [
  JOBS.awards,
  JOBS.concert,
  JOBS.conference,
  JOBS.banquet,
  JOBS.tasting,
  JOBS.derig,
  JOBS.darts,
];
/** Oldest first. The last fortnight's payment is still pending. */
const SHIFTS_A_FORTNIGHT = [2, 3, 3, 4, 3, 5, 4, 6, 5, 4];

interface Worker extends Actors {
  photoKey: string;
}

interface AttendanceOptions {
  formIds?: string[];
  degreesNorth?: number;
  note?: string;
  checksOut?: boolean;
}

function fridayAfter(day: Day): Day {
  return addDays(day, 7 - ((weekdayOf(day) + 2) % 7));
}

function minutesAfter(time: string, minutes: number): string {
  return toIso(toMs(time) + minutes * MINUTE_MS);
}

/** Only a shift ahead can be booked, so it is then corrected into the past and replayed, as from an outbox. */
async function work(
  worker: Worker,
  job: Job,
  day: Day,
  {
    formIds,
    degreesNorth = 0.0003,
    note,
    checksOut = true,
  }: AttendanceOptions = {},
): Promise<Shift> {
  const { agency, lead, db, photoKey } = worker;
  const ahead = await publish(agency, job, inDays(365), { formIds });
  await book(worker, ahead);
  const shift = await agency.editShift({
    params: ahead,
    body: timesOn(day, job, AGENCY.timezone),
  });

  const slackMin = 3 + (Number(day.slice(8)) % 9);
  const there = {
    shiftId: shift.id,
    sentAt: toIso(Date.now()),
    lat: shift.venueLat + degreesNorth,
    lng: shift.venueLng,
    accuracyM: 14,
  };
  await lead.checkIn({
    body: {
      ...there,
      at: minutesAfter(shift.callTime, -slackMin),
      photoKey,
      note,
    },
  });
  if (checksOut) {
    await lead.checkOut({
      body: { ...there, at: minutesAfter(shift.endTime, slackMin - 2) },
    });
  }
  await asIfWorkedOnTheDay(db, shift.id);
  return shift;
}

async function workFortnight(
  worker: Worker,
  periodStart: Day,
  jobs: Job[],
): Promise<void> {
  const { agency, db } = worker;
  const periodEnd = addDays(periodStart, 13);
  await asIfOn(db, periodStart, async () => {
    for (const [index, job] of jobs.entries()) {
      await work(worker, job, addDays(periodStart, 2 + 2 * index));
    }
    if (jobs.length > 4) {
      await addExpense(worker, EXPENSES.train, periodStart, {
        status: 'approved',
      });
    }
  });

  const paid = periodEnd < inDays(-14);
  const payDate = fridayAfter(paid ? periodEnd : inDays(0));
  await asIfOn(db, paid ? payDate : periodEnd, async () => {
    const { items } = await agency.runPay({
      body: { periodStart, periodEnd, payDate },
    });
    await Promise.all(items.map(params => paid && agency.markPaid({ params })));
  });
}

/** Work that is on no payment yet, each shift with something to show. */
async function workLastFewDays(worker: Worker): Promise<void> {
  const { agency, lead, db, photoKey } = worker;
  const uniform = await agency.createForm({ body: UNIFORM_CHECK });
  const report = await agency.createForm({ body: SHIFT_REPORT });

  await asIfOn(db, inDays(-4), async () => {
    const { id, callTime, endTime } = await work(
      worker,
      JOBS.tasting,
      inDays(-5),
    );
    const query = await lead.queryHours({
      body: {
        shiftId: id,
        startAt: callTime,
        endAt: minutesAfter(endTime, 90),
        breakMin: 30,
        note: 'Hannah asked me to stay for the stock count after I had checked out.',
      },
    });
    await agency.reviewHoursQuery({
      params: query,
      body: { status: 'approved', reviewerNote: 'Thanks for staying on.' },
    });
    await addExpense(worker, { ...EXPENSES.supper, shiftId: id }, inDays(-5), {
      status: 'rejected',
      reviewerNote: 'A staff meal was provided on this shift.',
    });
  });

  await asIfOn(db, inDays(-3), async () => {
    const { id } = await work(worker, JOBS.conference, inDays(-4), {
      degreesNorth: 0.0042,
      note: 'Sent to the east entrance for badges.',
    });
    await addExpense(worker, { ...EXPENSES.parking, shiftId: id }, inDays(-4), {
      status: 'approved',
    });
    await work(worker, JOBS.concert, inDays(-3), { checksOut: false });
  });

  await asIfOn(db, inDays(-1), async () => {
    const { id } = await work(worker, JOBS.banquet, inDays(-2), {
      formIds: [uniform.id, report.id],
    });
    const answers = { briefed: true, size: 'Medium', uniform: photoKey };
    await lead.submitForm({
      body: { formId: uniform.id, shiftId: id, answers },
    });
    await addExpense(worker, { ...EXPENSES.cab, shiftId: id }, inDays(-2));
  });
}

export async function addHistory(actors: Actors): Promise<void> {
  const worker = {
    ...actors,
    photoKey: await uploadDrawing(actors.lead, SELFIE),
  };
  const monday = addDays(inDays(-6), 1 - weekdayOf(inDays(-6)));
  for (const [index, count] of SHIFTS_A_FORTNIGHT.entries()) {
    const first = (index * 3) % ROTA.length;
    await workFortnight(
      worker,
      addDays(monday, -14 * (SHIFTS_A_FORTNIGHT.length - index)),
      [...ROTA, ...ROTA].slice(first, first + count),
    );
  }
  if (monday < inDays(-7)) {
    await asIfOn(actors.db, monday, () =>
      work(worker, JOBS.awards, inDays(-8)),
    );
  }
  await workLastFewDays(worker);
}

import { addDays, type Day, type Shift } from '@callmark/contract';
import { SELFIE } from '../pictures/scenes';
import { type Actors, inDays, uploadDrawing } from './actors';
import { asIfOn } from './backdate';
import { addApprovedMileage, addExpense, EXPENSES } from './expenses';
import { SHIFT_REPORT, UNIFORM_CHECK } from './forms';
import { type Job, JOBS } from './jobs';
import { firstUnpaidMonday, fridayAfter } from './pay-days';
import { minutesAfter, work, type Worker } from './work';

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

/** The shift is already paid, so the next payment carries a correction. */
async function addHalfAnHour(
  { agency, leadId }: Actors,
  shift: Shift,
): Promise<void> {
  await agency.decideTimesheet({
    body: {
      talentId: leadId,
      shiftId: shift.id,
      startAt: shift.callTime,
      endAt: minutesAfter(shift.endTime, 30),
      breakMin: shift.breakMin,
      note: 'The client’s sheet has you clearing up after you checked out.',
    },
  });
}

/** Answers with the fortnight's shifts. */
async function workFortnight(
  worker: Worker,
  periodStart: Day,
  jobs: Job[],
  toCorrect?: Shift,
): Promise<Shift[]> {
  const { agency, db } = worker;
  const periodEnd = addDays(periodStart, 13);
  const shifts: Shift[] = [];
  await asIfOn(db, periodStart, async () => {
    for (const [index, job] of jobs.entries()) {
      shifts.push(await work(worker, job, addDays(periodStart, 2 + 2 * index)));
    }
    if (toCorrect) {
      await addHalfAnHour(worker, toCorrect);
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
      body: { periodStart, periodEnd, payDate, includeEarlier: true },
    });
    await Promise.all(items.map(params => paid && agency.markPaid({ params })));
  });
  return shifts;
}

/** Work that is on no payment yet, each shift with something to show. */
async function workLastFewDays(worker: Worker): Promise<void> {
  const { agency, lead, leadId, db, photoKey } = worker;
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
    await addApprovedMileage(worker, id, inDays(-4));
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
    await agency.addAdjustment({
      body: {
        talentId: leadId,
        date: inDays(-1),
        description: 'Referral bonus',
        amount: '25.00',
      },
    });
  });
}

export async function addHistory(actors: Actors): Promise<void> {
  const worker = {
    ...actors,
    photoKey: await uploadDrawing(actors.lead, SELFIE),
  };
  let earlier: Shift[] = [];
  const monday = firstUnpaidMonday();
  for (const [index, count] of SHIFTS_A_FORTNIGHT.entries()) {
    const first = (index * 3) % ROTA.length;
    const isLast = index === SHIFTS_A_FORTNIGHT.length - 1;
    earlier = await workFortnight(
      worker,
      addDays(monday, -14 * (SHIFTS_A_FORTNIGHT.length - index)),
      [...ROTA, ...ROTA].slice(first, first + count),
      isLast ? earlier.find(({ payUnit }) => payUnit === 'hour') : undefined,
    );
  }
  if (monday < inDays(-7)) {
    await asIfOn(actors.db, monday, () =>
      work(worker, JOBS.awards, inDays(-8)),
    );
  }
  await workLastFewDays(worker);
}

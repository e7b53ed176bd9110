import { agencyEndpoints, endpoints, type Shift } from '@callmark/contract';
import { inDays } from '../../../dev/sample/actors';
import { type Job, JOBS, timesOn } from '../../../dev/sample/jobs';
import { AGENCY, OFFICE } from '../../../dev/sample/people';
import { minutesAfter } from '../../../dev/sample/work';
import {
  launchSignedIn,
  open,
  type Own,
  press,
  see,
  seeAlert,
  type Tour,
} from '../steps';

const on = (daysAhead: number, job: Job) => ({
  ...job.terms,
  ...timesOn(inDays(daysAhead), job, AGENCY.timezone),
});

async function addAnswers({ agency, talent }: Own) {
  const applyFor = async (daysAhead: number, job: Job) =>
    talent.apply(await agency.addShift(on(daysAhead, job)));
  const applied = await applyFor(4, JOBS.tasting);
  const declined = await agency.call(agencyEndpoints.decline, {
    params: await applyFor(5, JOBS.conference),
    body: { reason: 'The client asked for last year’s team.' },
  });
  const { application } = await agency.addBooking(talent, on(6, JOBS.darts));
  await agency.call(agencyEndpoints.cancelBooking, {
    params: application,
    body: { reason: 'The client has cut the crew from 20 to 12.' },
  });
  const booked = await agency.addBooking(talent, on(1, JOBS.awards));
  const clashing = await agency.addShift(on(1, JOBS.concert));
  return {
    applied: applied.shiftId,
    declined: declined.shiftId,
    dropped: application.shiftId,
    booked: booked.shift.id,
    clashing: clashing.id,
  };
}

async function addPast({ agency, talent }: Own) {
  const book = async (daysAhead: number, job: Job) =>
    (await agency.addBooking(talent, on(daysAhead, job))).shift;
  const decide = ({ id }: Shift, decision: object) =>
    agency.call(agencyEndpoints.decideTimesheet, {
      body: { talentId: talent.id, shiftId: id, ...decision },
    });
  async function workAndQuery(shift: Shift) {
    await talent.checkIn(shift, { at: shift.callTime });
    await talent.checkOut(shift, { at: shift.endTime });
    return talent.call(endpoints.queryHours, {
      body: {
        shiftId: shift.id,
        startAt: shift.callTime,
        endAt: minutesAfter(shift.endTime, 60),
        note: 'I stayed to load the van.',
      },
    });
  }

  const missed = await book(-2, JOBS.premiere);
  const noShow = await book(-3, JOBS.banquet);
  await decide(noShow, { noShow: true, note: 'We rang you twice.' });
  const queried = await workAndQuery(await book(-4, JOBS.concert));
  const rejected = await workAndQuery(await book(-5, JOBS.darts));
  await agency.call(agencyEndpoints.reviewHoursQuery, {
    params: rejected,
    body: { status: 'rejected', reviewerNote: 'The van left at 23:00.' },
  });
  const payment = await agency.call(agencyEndpoints.createPayment, {
    body: {
      talentId: talent.id,
      periodStart: inDays(-20),
      periodEnd: inDays(-14),
      lines: [{ description: 'Advance, taken back', amount: '-40.00' }],
    },
  });
  return {
    missed: missed.id,
    noShow: noShow.id,
    queried: queried.shiftId,
    rejected: rejected.shiftId,
    payment: payment.id,
  };
}

/** Each way in which an application, a booking or a query can turn out. */
export const outcomes: Tour = {
  async prepare(own) {
    await own.agency.call(agencyEndpoints.editAgency, { body: OFFICE });
    return { ...(await addPast(own)), ...(await addAnswers(own)) };
  },
  scenes: {
    'shifts-to-confirm': [launchSignedIn, see('shifts.answers.confirm.action')],
    'shift-applied': [open('Shift', { id: 'applied' })],
    'apply-refused': [
      open('Shift', { id: 'clashing' }),
      press('shifts.apply.action'),
      seeAlert,
    ],
    'shift-declined': [open('Shift', { id: 'declined' })],
    'booking-cancelled': [open('Shift', { id: 'dropped' })],
    'no-show': [open('Shift', { id: 'noShow' })],
    'no-check-in': [open('Shift', { id: 'missed' })],
    'enter-hours': [press('pay.query.titles.enter')],
    'query-open': [open('Shift', { id: 'queried' })],
    'query-refused': [open('HoursQuery', { shiftId: 'queried' })],
    'query-rejected': [open('Shift', { id: 'rejected' })],
    'unpaid-held': [open('Unpaid')],
    'payment-negative': [open('Payment', { id: 'payment' })],
    'applications-past': [
      open('Applications'),
      press('shifts.applications.past.name', 'radio'),
      see('shifts.stages.missed'),
    ],
    'inbox-answers': [open('Inbox')],
    'shift-confirmed': [
      open('Shift', { id: 'booked' }),
      press('shifts.answers.confirm.action'),
      see('shifts.answers.confirm.done'),
    ],
  },
};

import { endpoints, HOUR_MS, toIso, toMs } from '@callmark/contract';
import { describe, expect } from 'vitest';
import { inMinutes } from '../../../test/actors';
import { editShift, hoursAhead } from '../../../test/bookings';
import { it } from '../../../test/fixtures';
import { outcomeOf } from '../../../test/outcomes';
import {
  queryHours,
  reviewOf,
  runPay,
  setHours,
} from '../../../test/paperwork';
import {
  between,
  decide,
  grossOf,
  setRules,
  timesheetOf,
  timesheetsOf,
  timesOf,
  work,
} from '../../../test/timesheets';

const answer = reviewOf('HoursQuery');
const twoHoursAfter = moment => toIso(toMs(moment) + 2 * HOUR_MS);

describe('a shift that was worked offline, and had been moved to the next week', () => {
  const OLD = timesOf('12:00-16:00');
  const NEW = timesOf('12:00-16:00', '2021-06-21');

  const STEPS = {
    async claim(job) {
      job.query = await queryHours(job.talent, job.shift, OLD);
    },
    approve: ({ agency, query }) => answer(agency, query),
    reject: ({ agency, query }) => answer(agency, query, 'rejected'),
    async clock(job) {
      await job.talent.checkIn(job.shift, { at: NEW.startAt });
      job.attendance = await job.talent.checkOut(job.shift, { at: NEW.endAt });
    },
    setOld: job => decide(job.agency, job, OLD),
    setNew: job => decide(job.agency, job, NEW),
    mistype: job =>
      decide(job.agency, job, timesOf('12:00-16:00', '2021-06-20')),
    noShow: job => decide(job.agency, job, { noShow: true }),
    review: ({ agency, attendance }) => setHours(agency, attendance, '3.00'),
  };

  it.for([
    ['claim approve clock setNew', ['14 4.00', '21 4.00'], '96.00'],
    ['claim approve clock setOld', ['14 4.00', '21 4.00'], '96.00'],
    ['claim approve clock review', ['14 4.00', '21 3.00'], '84.00'],
    ['claim clock approve', ['14 4.00', '21 4.00'], '96.00'],
    ['claim setNew approve', ['14 4.00', '21 4.00'], '96.00'],
    ['claim approve noShow', ['14 4.00', '21 0.00'], '48.00'],
    ['clock claim approve reject noShow', ['14 null', '21 0.00'], '0.00'],
    ['clock mistype setNew', ['21 4.00'], '48.00'],
  ])(
    'pays each date by itself after: %s',
    async ([steps, days, gross], { agency, talent }) => {
      const job = {
        agency,
        talent,
        ...(await work(agency, talent, '12:00-16:00', { clocked: null })),
      };
      await editShift(agency, job.shift, {
        callTime: NEW.startAt,
        endTime: NEW.endAt,
      });
      expect(
        await outcomeOf(talent.checkIn(job.shift, { at: OLD.startAt })),
      ).toBe('outside_window');

      for (const step of steps.split(' ')) {
        await STEPS[step](job);
      }

      const sheets = await timesheetsOf(agency);
      expect(
        sheets.map(({ workDate, hours }) => `${workDate.slice(8)} ${hours}`),
      ).toEqual(days);
      expect(grossOf(await runPay(agency))).toBe(gross);
      expect((await talent.call(endpoints.sync)).shifts.items).toHaveLength(
        days.length,
      );
    },
  );
});

describe('a shift that is changed while it runs', () => {
  it('deducts no break that was planned for after its new end', async ({
    agency,
    talent,
  }) => {
    const { shift, application } = await agency.addBooking(talent, {
      ...hoursAhead(-2, 8),
      breakMin: 45,
    });
    await talent.checkIn(shift, { at: shift.callTime });
    const endTime = twoHoursAfter(shift.callTime);
    await editShift(agency, shift, { endTime });
    await talent.checkOut(shift, { at: endTime });

    expect(await timesheetOf(agency, application)).toMatchObject({
      status: 'ready',
      breakMin: 0,
      hours: '2.00',
    });
  });

  it.for([
    ['an hour earlier', () => [inMinutes(-180), inMinutes(180)]],
    ['another day', () => between('09:00-15:00')],
  ])(
    'earns no cancellation pay for being moved whole to %s',
    async ([, moved], { agency, talent }) => {
      await setRules(agency, { cancellation: { withinHours: 24, hours: 4 } });
      const [callTime, endTime] = moved();
      const { shift, application } = await agency.addBooking(
        talent,
        hoursAhead(-2, 3.99),
      );
      await editShift(agency, shift, { callTime, endTime });
      await talent.checkIn(shift, { at: callTime });
      await talent.checkOut(shift, { at: twoHoursAfter(callTime) });

      expect((await timesheetOf(agency, application)).lines).toMatchObject([
        { kind: 'basic', hours: '2.00' },
      ]);
    },
  );
});

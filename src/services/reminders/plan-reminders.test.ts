import { DAY_MS, toIso, toMs } from '@callmark/contract';
import { expect, it } from 'vitest';
import { planReminders } from './plan-reminders';

const SHIFT = {
  id: 'gala',
  title: 'Gala & <b>{{venue}}</b>',
  venueName: 'The Lantern Rooms',
  callTime: '2027-06-13T23:30:00.000Z',
  endTime: '2027-06-14T05:00:00.000Z',
};

function plan({
  shifts = [SHIFT],
  status = 'booked',
  attendance = {},
  language = 'en',
  now = '2027-01-01T00:00Z',
} = {}) {
  return planReminders(
    {
      agency: { timezone: 'Europe/London', checkInWindowMin: 60 },
      applications: shifts.map(({ id }) => ({ shiftId: id, status })),
      shifts: Object.fromEntries(shifts.map(shift => [shift.id, shift])),
      attendance,
      language,
    },
    toMs(now),
  );
}

const times = (reminders: { at: number }[]) =>
  reminders.map(({ at }) => toIso(at));

it("reminds the evening before, by the agency's calendar, and when check-in opens", () => {
  expect(times(plan())).toEqual([
    '2027-06-13T18:00:00.000Z',
    '2027-06-13T22:30:00.000Z',
  ]);
});

it('keeps to 19:00 on the evening before the clocks change', () => {
  const shift = { ...SHIFT, callTime: '2027-03-28T09:00:00.000Z' };
  expect(times(plan({ shifts: [shift] }))[0]).toBe('2027-03-27T19:00:00.000Z');
});

it("says that its facts may be stale, and leaves the agency's text as it is", () => {
  expect(plan()[0].body).toBe(
    'When last updated: Gala & <b>{{venue}}</b>, Mon 14 Jun at 00:30, The Lantern Rooms. Open Callmark for any changes.',
  );
  expect(plan({ language: 'es' })[0].title).toBe('Revisa el turno de mañana');
});

it('plans nothing for a moment that has passed', () => {
  expect(times(plan({ now: '2027-06-13T18:00Z' }))).toEqual([
    '2027-06-13T22:30:00.000Z',
  ]);
});

it('reminds at the end only while checked in', () => {
  expect(times(plan({ attendance: { gala: { checkOutAt: null } } }))).toEqual([
    SHIFT.endTime,
  ]);
  expect(plan({ attendance: { gala: { checkOutAt: SHIFT.endTime } } })).toEqual(
    [],
  );
});

it('still reminds to check out of a shift that was called off meanwhile', () => {
  const attendance = { gala: { checkOutAt: null } };
  expect(times(plan({ status: 'cancelled', attendance }))).toEqual([
    SHIFT.endTime,
  ]);
});

it.for(['applied', 'declined', 'withdrawn', 'cancelled'])(
  'plans nothing for an application that is %s',
  status => {
    expect(plan({ status })).toEqual([]);
  },
);

it('keeps the soonest, within the 64 that iOS allows', () => {
  const shifts = Array.from({ length: 100 }, (_, day) => ({
    ...SHIFT,
    id: String(day),
    callTime: toIso(toMs(SHIFT.callTime) + day * DAY_MS),
  })).reverse();
  const reminders = plan({ shifts });
  expect(reminders).toHaveLength(60);
  expect(reminders.at(-1)?.shiftId).toBe('29');
});

import { addDays, type Day } from '@callmark/contract';
import { inDays } from '../actors';
import { asIfOn } from '../backdate';
import { SHIFT_REPORT } from '../forms';
import { firstUnpaidMonday, fridayAfter } from '../pay-days';
import { minutesAfter } from '../work';
import { clock, type Oddity } from './clocking';
import { type EventPlan, EVENTS } from './events';
import { type Office, phoneOf } from './office';
import { inTurn } from './profiles';
import { bookCrews, type Booking, publishOn } from './staffing';

/** Oldest first. Each event has its days, counted from Monday. */
const PAID_WEEKS: [EventPlan, days: number[]][][] = [
  [
    [{ ...EVENTS.dinner, name: 'Law Society dinner' }, [3]],
    [{ ...EVENTS.opening, name: 'Print Fair preview' }, [1]],
  ],
  [
    [{ ...EVENTS.summit, name: 'Retail Technology Forum' }, [1, 2]],
    [{ ...EVENTS.concert, name: 'Northern Soul all-nighter' }, [5]],
  ],
  [[{ ...EVENTS.tradeShow, name: 'Speciality Food Fair' }, [2, 3]]],
  [
    [{ ...EVENTS.gala, name: 'Architects’ awards' }, [3]],
    [{ ...EVENTS.concert, name: 'The Lantern Club live' }, [4, 5]],
  ],
];

/** By place among the last few days' bookings. Each holds its timesheet. */
const ODDITIES: Record<number, Oddity> = {
  2: { degreesNorth: 0.0046, note: 'Sent to the west entrance for badges.' },
  4: { degreesNorth: 0.0044, note: 'At the west entrance with the others.' },
  9: { leaves: null },
  15: { leaves: 95 },
  20: { accuracyM: 640 },
  27: { arrives: null },
  31: { leaves: -290, note: 'I may have to leave early: my son is unwell.' },
  38: { degreesNorth: 0.021 },
};

const REPORT_NOTES = [
  'We ran out of ice at ten.',
  '',
  'One tray of glasses broke by table 14. Nobody was hurt.',
  '',
];

/** The booker published and filled it a week before its first day. */
function staffPastEvent(
  office: Office,
  plan: EventPlan,
  days: Day[],
  formIds?: string[],
): Promise<Booking[]> {
  return asIfOn(office.context.db, addDays(days[0] as Day, -7), async () =>
    bookCrews(office, await publishOn(office, plan, days, formIds)),
  );
}

export async function addPaidWeeks(office: Office): Promise<void> {
  const { payroll, context } = office;
  for (const [index, events] of PAID_WEEKS.entries()) {
    const weeksAgo = PAID_WEEKS.length - index;
    const periodStart = addDays(firstUnpaidMonday(), -7 * weeksAgo);
    const periodEnd = addDays(periodStart, 6);
    const payDate = fridayAfter(periodEnd);
    for (const [plan, days] of events) {
      const dates = days.map(day => addDays(periodStart, day));
      await clock(office, await staffPastEvent(office, plan, dates));
    }
    await asIfOn(context.db, payDate, async () => {
      const { items } = await payroll.runPay({
        body: { periodStart, periodEnd, payDate },
      });
      await payroll.markManyPaid({ body: { ids: items.map(({ id }) => id) } });
    });
  }
}

async function sendReport(
  office: Office,
  formId: string,
  { talentId, shiftId }: Booking,
  index: number,
): Promise<void> {
  const phone = await phoneOf(office, talentId);
  const { items } = await phone.listAttendance({ query: { limit: 1 } });
  const notes = inTurn(REPORT_NOTES, index);
  const answers = {
    station: inTurn(['Floor', 'Floor', 'Front of house'], index),
    guests: 24 + 8 * (index % 5),
    incidents: notes.includes('broke'),
    closeDown: items[0]?.checkInPhotoKey ?? '',
    notes,
  };
  await phone.submitForm({ body: { formId, shiftId, answers } });
}

async function queryHours(
  office: Office,
  { talentId, shift }: Booking,
  claim: { extraMin: number; breakMin: number; note: string },
): Promise<void> {
  const phone = await phoneOf(office, talentId);
  await phone.queryHours({
    body: {
      shiftId: shift.id,
      startAt: shift.callTime,
      endAt: minutesAfter(shift.endTime, claim.extraMin),
      breakMin: claim.breakMin,
      note: claim.note,
    },
  });
}

/** The work since the last pay run: most of it ready, and some held for each common reason. */
export async function addUnpaidWork(office: Office): Promise<void> {
  const { booker, payroll, context } = office;
  const { items: forms } = await booker.listForms({ query: {} });
  const formId = forms.find(({ name }) => name === SHIFT_REPORT.name)?.id ?? '';

  const early = { ...EVENTS.concert, name: 'Comedy Store gala' };
  await clock(
    office,
    await staffPastEvent(office, early, [firstUnpaidMonday()]),
  );
  const congress = await staffPastEvent(
    office,
    { ...EVENTS.summit, name: 'Cardiology Congress' },
    [inDays(-4), inDays(-3)],
  );
  const banquet = await staffPastEvent(
    office,
    { ...EVENTS.dinner, name: 'Shipbrokers’ banquet' },
    [inDays(-2)],
    [formId],
  );
  await clock(office, [...congress, ...banquet], (_, index) => ODDITIES[index]);

  await asIfOn(context.db, inDays(-1), async () => {
    await Promise.all(
      banquet
        .slice(4, 12)
        .map((booking, index) => sendReport(office, formId, booking, index)),
    );
    await queryHours(office, inTurn(congress, 7), {
      extraMin: 0,
      breakMin: 0,
      note: 'The queue never let up, so I took no break.',
    });
    await queryHours(office, inTurn(banquet, 17), {
      extraMin: 45,
      breakMin: 30,
      note: 'The chef kept us back to finish the pans after I had checked out.',
    });
    const { talentId, shift } = inTurn(congress, 11);
    await booker.decideTimesheet({
      body: {
        talentId,
        shiftId: shift.id,
        startAt: minutesAfter(shift.callTime, -30),
        endAt: shift.endTime,
        breakMin: shift.breakMin,
        note: 'Came in early to unlock the loading bay.',
      },
    });
    await payroll.addAdjustment({
      body: {
        talentId: inTurn(banquet, 0).talentId,
        date: inDays(-1),
        description: 'Team leader’s supplement',
        amount: '20.00',
      },
    });
  });
}

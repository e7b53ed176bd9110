import { addDays, dayOf, type Shift } from '@callmark/contract';
import { ignoreRefusal, inDays } from '../actors';
import { asIfOn } from '../backdate';
import { apply } from '../bookings';
import { AGENCY } from '../people';
import { type EventPlan, EVENTS } from './events';
import { type Office, phoneOf } from './office';
import { inTurn } from './profiles';
import {
  bookCrews,
  type Booking,
  letCrewCatchUp,
  peopleFor,
  publishOn,
} from './staffing';

/** `filled` gives, in turn, the share of each shift's spots that is booked. */
const CALENDAR: [EventPlan, daysAhead: number[], filled: number[]][] = [
  [EVENTS.concert, [2], [1, 1, 0.6]],
  [EVENTS.dinner, [3], [0.75, 1, 1]],
  [EVENTS.summit, [4, 5], [1, 1, 1, 0.7]],
  [EVENTS.gala, [7], [0.5, 0.7, 1]],
  [EVENTS.opening, [9], [0.5, 0]],
  [EVENTS.tradeShow, [11, 12, 13], [0.4, 0.5, 0, 0.25]],
];

/** Those at the other end of the queue from the people who were booked. Some may be busy then. */
function addApplicants(office: Office, shifts: Shift[]): Promise<unknown> {
  return Promise.all(
    shifts.flatMap((shift, index) =>
      peopleFor(office, shift)
        .slice(-inTurn([3, 4, 1, 5, 2], index))
        .map(async ({ id }) =>
          apply(await phoneOf(office, id), shift).catch(ignoreRefusal),
        ),
    ),
  );
}

/** A drop-out in good time, a licence that ends too soon, and time off on a booked day. */
async function addSetbacks(office: Office, bookings: Booking[]): Promise<void> {
  const { booker } = office;
  const [porter, guard, host] = ['Kitchen porter', 'Security', 'Host'].map(
    role => bookings.find(({ shift }) => shift.role === role),
  );
  if (!porter || !guard || !host) {
    return;
  }
  const dayBooked = ({ shift }: Booking): string =>
    dayOf(shift.callTime, AGENCY.timezone);

  await (
    await phoneOf(office, porter.talentId)
  ).releaseBooking({
    params: porter,
    body: { reason: 'My other job has moved my hours.' },
  });

  await booker.recordQualificationCheck({
    params: { id: guard.talentId },
    body: {
      qualificationId: inTurn(guard.shift.qualificationIds, 0),
      expiresOn: addDays(dayBooked(guard), -1),
    },
  });

  const day = dayBooked(host);
  const params = await (
    await phoneOf(office, host.talentId)
  ).requestTimeOff({
    body: { startDate: day, endDate: day, reason: 'Hospital appointment' },
  });
  await booker.reviewTimeOff({ params, body: { status: 'approved' } });
}

/** The next fortnight's events, the nearer ones the fuller. */
export async function addUpcomingEvents(office: Office): Promise<void> {
  const { booker, context } = office;
  const unfilled: Shift[] = [];
  const bookings: Booking[] = [];
  await asIfOn(context.db, inDays(-3), async () => {
    for (const [plan, daysAhead, filled] of CALENDAR) {
      const shifts = await publishOn(office, plan, daysAhead.map(inDays));
      const booked = await bookCrews(office, shifts, ({ spots }, index) =>
        inTurn(filled, index) < 1 ? spots * inTurn(filled, index) : Infinity,
      );
      bookings.push(...booked);
      unfilled.push(...shifts.filter((_, index) => inTurn(filled, index) < 1));
    }
  });

  await asIfOn(context.db, inDays(-1), async () => {
    await addApplicants(office, unfilled.slice(0, 6));
    await addSetbacks(office, bookings);
    const offered = inTurn(unfilled, 1);
    const people = peopleFor(office, offered).slice(-8, -5);
    await booker.makeOffers({
      body: { shiftId: offered.id, talentIds: people.map(({ id }) => id) },
    });
    await booker.sendMessage({
      body: {
        eventId: offered.eventId,
        body: 'The client has asked for white shirts, not black. Ties are provided.',
      },
    });
  });
  await letCrewCatchUp(office);
}

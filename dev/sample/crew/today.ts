import { HOUR_MS, MINUTE_MS, toIso, toMs } from '@callmark/contract';
import { inDays } from '../actors';
import { asIfOn } from '../backdate';
import type { Role } from '../jobs';
import { clock, type Oddity } from './clocking';
import { EVENTS } from './events';
import { type Office, phoneOf } from './office';
import { bookCrews, letCrewCatchUp, publishEvent } from './staffing';

const EVENT = {
  name: 'London Coffee & Spirits Fair',
  client: EVENTS.summit.client,
  venue: 'tobaccoDock',
} as const;

const QUARTER_MS = 15 * MINUTE_MS;

/** Timed from now, so that at any hour some people are out, in, late and expected. The first of each crew have the oddities. */
const SHIFTS: [
  Role,
  startsInHours: number,
  hours: number,
  spots: number,
  Oddity[],
][] = [
  ['Event crew', -5.25, 5, 6, [{ leaves: null }]],
  [
    'Security',
    -3,
    9,
    5,
    [{ degreesNorth: 0.0038, note: 'Posted at the coach park.' }],
  ],
  ['Barista', -2, 7, 6, [{ arrives: 22 }]],
  ['Host', -0.25, 6, 8, [{ arrives: null }, { arrives: null }, { arrives: 9 }]],
  ['Bartender', 0.75, 6, 7, [{ arrives: -50 }]],
  ['Waiting staff', 3, 5, 8, []],
];

/** An event that is under way, unless an earlier start's still has people to come. */
export async function addToday(office: Office): Promise<void> {
  const { owner, booker, supervisor, context } = office;
  const { items: published } = await booker.listShifts({
    query: { from: inDays(0), to: inDays(1) },
  });
  if (
    published.some(
      ({ title, callTime }) =>
        title === EVENT.name && toMs(callTime) > Date.now(),
    )
  ) {
    return;
  }

  const now = Math.floor(Date.now() / QUARTER_MS) * QUARTER_MS;
  const planned = SHIFTS.map(([role, startsInHours, hours, spots]) => {
    const start = now + startsInHours * HOUR_MS;
    const endTime = toIso(start + hours * HOUR_MS);
    return { role, hours, spots, times: { callTime: toIso(start), endTime } };
  });
  const bookings = await asIfOn(context.db, inDays(-5), async () =>
    bookCrews(office, await publishEvent(office, EVENT, planned)),
  );
  const oddities = SHIFTS.flatMap(([role, , , , first]) =>
    bookings
      .filter(({ shift }) => shift.role === role)
      .map((_, place) => first[place]),
  );
  await clock(office, bookings, (_, index) => oddities[index]);

  const last = bookings.at(-1);
  if (last?.shift.eventId) {
    const { eventId } = last.shift;
    await owner.editStaff({
      params: { id: supervisor.caller.staffId },
      body: { eventIds: [eventId] },
    });
    await supervisor.sendMessage({
      body: {
        eventId,
        body: 'Use the Pennington Street gate today. I am at the crew desk just inside.',
      },
    });
    await (
      await phoneOf(office, last.talentId)
    ).releaseBooking({
      params: last,
      body: { reason: 'I have woken up with a temperature. Sorry!' },
    });
  }
  await letCrewCatchUp(office);
}

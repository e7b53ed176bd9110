import {
  fallsOnDays,
  hasEnded,
  MINUTE_MS,
  type Shift,
  type ShiftTimes,
  toIso,
  toMs,
  whyNotCheckIn,
} from '@callmark/contract';
import { type AgencyClient, readAllPages } from '@callmark/contract/client';
import { callTimesOpenNow, freeTime } from './free-time';
import { JOBS } from './jobs';

interface NextHour {
  talentId: string;
  zone: string;
  /** Call times whose check-in is open now, soonest first. */
  callTimes: number[];
  /** The person's bookings whose check-in is open now. */
  underWay: Shift[];
  later: Shift[];
}

export async function readNextHour(
  api: AgencyClient,
  talentId: string,
): Promise<NextHour> {
  const now = Date.now();
  const [agency, shifts, bookings] = await Promise.all([
    api.getAgency({}),
    readAllPages(api.listShifts),
    readAllPages(({ query }) =>
      api.listApplications({ query: { ...query, talentId, status: 'booked' } }),
    ),
  ]);
  const ids = new Set(bookings.map(({ shiftId }) => shiftId));
  const booked = shifts.filter(
    shift => ids.has(shift.id) && !hasEnded(shift, now),
  );
  const underWay = booked.filter(
    shift => !whyNotCheckIn({ shift, agency, booked: true }, now),
  );
  return {
    talentId,
    zone: agency.timezone,
    callTimes: callTimesOpenNow(agency, now),
    underWay,
    later: booked.filter(shift => !underWay.includes(shift)),
  };
}

/** Ends those of the shifts that have begun, and cancels the rest. */
export async function endAll(
  api: AgencyClient,
  shifts: Shift[],
): Promise<void> {
  const end = Date.now() - MINUTE_MS;
  for (const { id, callTime } of shifts) {
    await (toMs(callTime) < end
      ? api.editShift({
          params: { id },
          body: { endTime: toIso(end), breakMin: 0 },
        })
      : api.cancelShift({ params: { id } }));
  }
}

async function takeBackTimeOff(
  api: AgencyClient,
  { talentId, zone }: NextHour,
  times: ShiftTimes,
): Promise<void> {
  const { items } = await api.listTimeOff({
    query: { talentId, status: 'approved' },
  });
  for (const params of items.filter(days => fallsOnDays(times, days, zone))) {
    await api.reviewTimeOff({
      params,
      body: {
        status: 'rejected',
        reviewerNote: 'Sorry, we need you after all.',
      },
    });
  }
}

/** Times that clash with nothing. Time off gives way and, where there is no gap, so do bookings. */
export async function makeRoom(
  api: AgencyClient,
  nextHour: NextHour,
  hours: number,
): Promise<ShiftTimes> {
  const { callTimes, underWay, later } = nextHour;
  const times = freeTime(callTimes, hours, [...underWay, ...later]);
  if (times) {
    await takeBackTimeOff(api, nextHour, times);
    return times;
  }
  if (underWay.length === 0) {
    throw new Error(
      'The agency’s check-in window is too short to fit a shift in.',
    );
  }
  await endAll(api, underWay);
  return makeRoom(api, { ...nextHour, underWay: [] }, hours);
}

/** Publishes a shift whose check-in is open, and that this person is free to take. It replaces any that nobody took. */
export async function publishForNow(
  api: AgencyClient,
  talentId: string,
): Promise<Shift> {
  const { terms, hours } = JOBS.setUp;
  const { items } = await api.listShifts({ query: { status: 'open' } });
  for (const params of items.filter(
    ({ title, filled }) => title === terms.title && filled === 0,
  )) {
    await api.cancelShift({ params });
  }
  const times = await makeRoom(api, await readNextHour(api, talentId), hours);
  return api.publishShift({ body: { ...terms, ...times } });
}

import { MINUTE_MS, type Shift, toIso, toMs } from '@callmark/contract';
import { readAllPages, type TalentClient } from '@callmark/contract/client';
import { type Actors, ignoreRefusal, inDays } from './actors';
import { asIfOn } from './backdate';
import { apply, book, publish } from './bookings';
import { publishFestival } from './festival';
import { type Job, JOBS } from './jobs';
import { endAll, makeRoom, publishForNow, readNextHour } from './shift-now';

type Entry = [daysAhead: number, job: Job];

/** The first of these clashes with a booking, and the one on day 11 with time off. */
const OPEN: Entry[] = [
  [1, JOBS.concert],
  [2, JOBS.tasting],
  [2, JOBS.premiere],
  [4, JOBS.conference],
  [5, JOBS.derig],
  [8, JOBS.banquet],
  [11, JOBS.darts],
  [14, JOBS.awards],
];
const BOOKED: Entry[] = [
  [1, JOBS.awards],
  [3, JOBS.darts],
];

async function allForms({ agency }: Actors): Promise<{ formIds: string[] }> {
  return {
    formIds: (await readAllPages(agency.listForms)).map(({ id }) => id),
  };
}

/** An application with each outcome, and a booking that then moves. */
export async function addOutcomes(
  actors: Actors,
  rival: TalentClient,
): Promise<void> {
  const { agency, lead, db } = actors;
  const appliedFor = async (
    ...[days, job]: Entry
  ): Promise<{ shift: Shift; params: { id: string } }> => {
    const shift = await publish(agency, job, inDays(days));
    return { shift, params: await apply(lead, shift) };
  };

  await asIfOn(db, inDays(-2), async () => {
    await agency.decline(await appliedFor(9, JOBS.conference));
    await lead.withdrawApplication(await appliedFor(10, JOBS.concert));
    await agency.cancelShift({
      params: (await appliedFor(7, JOBS.darts)).shift,
    });
    await book(actors, (await appliedFor(13, JOBS.premiere)).shift, rival);
  });
  await apply(rival, (await appliedFor(7, JOBS.tasting)).shift);

  const moved = await publish(agency, JOBS.concert, inDays(6));
  await asIfOn(db, inDays(-1), () => book(actors, moved));
  await agency.editShift({
    params: moved,
    body: { callTime: toIso(toMs(moved.callTime) - 30 * MINUTE_MS) },
  });
}

/** Publishes the next fortnight, unless much of the last one is still to come. Says whether it did. */
export async function publishFortnight(actors: Actors): Promise<boolean> {
  const { agency, db } = actors;
  const { items: later } = await agency.listShifts({
    query: { from: inDays(3) },
  });
  if (later.length >= OPEN.length / 2) {
    return false;
  }
  const forms = await allForms(actors);
  for (const [days, job] of OPEN) {
    await publish(agency, job, inDays(days), forms);
  }
  await publishFestival(agency);
  await asIfOn(db, inDays(-1), async () => {
    for (const [days, job] of BOOKED) {
      const shift = await publish(agency, job, inDays(days), forms);
      await book(actors, shift).catch(ignoreRefusal);
    }
  });
  return true;
}

/** Leaves a booked shift that is open for check-in and, where it is new, an open one just before it. */
export async function publishCurrentShifts(actors: Actors): Promise<void> {
  const { agency, lead, leadId } = actors;
  const nextHour = await readNextHour(agency, leadId);
  const attended = new Set(
    (await readAllPages(lead.listAttendance)).map(({ shiftId }) => shiftId),
  );
  if (nextHour.underWay.some(({ id }) => !attended.has(id))) {
    return;
  }

  const { terms, hours } = JOBS.privateView;
  await endAll(agency, nextHour.underWay);
  const callTimes = nextHour.callTimes.toReversed();
  const times = await makeRoom(
    agency,
    { ...nextHour, underWay: [], callTimes },
    hours,
  );
  await book(
    actors,
    await agency.publishShift({
      body: { ...terms, ...times, ...(await allForms(actors)) },
    }),
  );
  await publishForNow(agency, leadId);
}

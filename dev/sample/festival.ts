import type { Shift } from '@callmark/contract';
import {
  type AgencyClient,
  readAllPages,
  type TalentClient,
} from '@callmark/contract/client';
import { type Actors, inDays } from './actors';
import { asIfOn } from './backdate';
import { apply, book } from './bookings';
import { FESTIVAL, FESTIVAL_JOBS, type Job, timesOn } from './jobs';
import { AGENCY } from './people';
import { qualificationId } from './qualifications';
import { savedVenueId } from './saved-venues';

const DAYS_AHEAD = [8, 9, 10];

/** Three days of six roles, as one event at a saved venue. */
export async function publishFestival(agency: AgencyClient): Promise<void> {
  const venueId = await savedVenueId(agency, 'victoriaPark');
  const needs = new Map([
    [FESTIVAL_JOBS.security, [await qualificationId(agency, 'security')]],
    [FESTIVAL_JOBS.firstAid, [await qualificationId(agency, 'firstAid')]],
  ]);
  await agency.publishShifts({
    body: {
      event: { name: FESTIVAL, client: 'Open Air Live', reference: 'PO 20418' },
      shifts: Object.values(FESTIVAL_JOBS).flatMap(job =>
        DAYS_AHEAD.map(days => ({
          ...job.terms,
          ...timesOn(inDays(days), job, AGENCY.timezone),
          venueId,
          qualificationIds: needs.get(job),
        })),
      ),
    },
  });
}

/** At the festival, she is booked and written to on the first day, offered the second, and on the third's waiting list. */
export async function staffFestival(
  actors: Actors,
  rival: TalentClient,
): Promise<void> {
  const { agency, lead, leadId, db } = actors;
  const shifts = await readAllPages(agency.listShifts);
  const dayOf = ({ terms }: Job, index: number): Shift =>
    shifts.filter(
      ({ eventName, role }) => eventName === FESTIVAL && role === terms.role,
    )[index] as Shift;

  const booked = dayOf(FESTIVAL_JOBS.bars, 0);
  await asIfOn(db, inDays(-1), async () => {
    const wanted = dayOf(FESTIVAL_JOBS.guests, 2);
    await book(actors, booked);
    await apply(lead, wanted);
    await book(actors, wanted, rival);
  });
  await agency.makeOffers({
    body: { shiftId: dayOf(FESTIVAL_JOBS.bars, 1).id, talentIds: [leadId] },
  });
  await agency.sendMessage({
    body: {
      eventId: booked.eventId,
      body: 'The crew entrance has moved to St Mark’s Gate, on Cadogan Terrace. Allow 15 minutes for the bag search.',
    },
  });
}

import type { Application, Day, Shift, ShiftTimes } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { bookPeople } from '../../../server/src/features/applications/book';
import { changeRoster } from '../../../server/src/features/applications/roster';
import { job, type Role, timesOn } from '../jobs';
import { AGENCY } from '../people';
import { qualificationId } from '../qualifications';
import { savedVenueId } from '../saved-venues';
import type { EventPlan } from './events';
import type { Member, Office } from './office';

export interface Booking extends Application {
  shift: Shift;
}

/** An event's shifts, each at times of its own. */
export async function publishEvent(
  { booker }: Office,
  { name, client, venue }: Omit<EventPlan, 'shifts'>,
  shifts: { role: Role; hours: number; spots: number; times: ShiftTimes }[],
  formIds?: string[],
): Promise<Shift[]> {
  const venueId = await savedVenueId(booker, venue);
  const needs: Partial<Record<Role, string[]>> = {
    Security: [await qualificationId(booker, 'security')],
    'First aider': [await qualificationId(booker, 'firstAid')],
  };
  const { items } = await booker.publishShifts({
    body: {
      event: { name, client },
      shifts: shifts.map(({ role, hours, spots, times }) => ({
        ...job(name, role, venue, '', hours).terms,
        ...times,
        spots,
        venueId,
        formIds,
        qualificationIds: needs[role],
        minimumAge: role === 'Bartender' ? 18 : null,
      })),
    },
  });
  return items;
}

export function publishOn(
  office: Office,
  plan: EventPlan,
  days: Day[],
  formIds?: string[],
): Promise<Shift[]> {
  const shifts = days.flatMap(day =>
    plan.shifts.map(([role, call, hours, spots]) => ({
      role,
      hours,
      spots,
      times: timesOn(day, { call, hours }, AGENCY.timezone),
    })),
  );
  return publishEvent(office, plan, shifts, formIds);
}

/** Those who work in the shift's role. Each day starts elsewhere in the list, so that the work is shared. */
export function peopleFor({ crew }: Office, shift: Shift): Member[] {
  const inRole = crew.filter(({ roles }) => roles.includes(shift.role));
  const first =
    (Number(shift.callTime.slice(8, 10)) * 7 + shift.role.length * 5) %
    inRole.length;
  return [...inRole.slice(first), ...inRole.slice(0, first)];
}

/**
 * Books, by the real checks, shifts that may have ended. The API does that only one person at a time.
 * With `asked`, only so many people are tried for each shift, and otherwise it is filled.
 */
export async function bookCrews(
  office: Office,
  shifts: Shift[],
  asked?: (shift: Shift, index: number) => number,
): Promise<Booking[]> {
  const requests = shifts.flatMap((shift, index) =>
    peopleFor(office, shift)
      .slice(0, asked?.(shift, index))
      .map(({ id }) => ({ talentId: id, shiftId: shift.id, walkIn: true })),
  );
  const { booked } = await office.context.db.transaction(tx =>
    changeRoster(tx, office.booker.caller, requests, roster =>
      bookPeople(roster, requests),
    ),
  );
  return shifts.flatMap(shift =>
    booked
      .filter(({ shiftId }) => shiftId === shift.id)
      .map(booking => ({ ...booking, shift })),
  );
}

/** Has most of the crew read their news and say that they will be there, and keeps that news out of the panel's mailbox. */
export async function letCrewCatchUp({ context, crew }: Office): Promise<void> {
  const idsOf = (people: Member[]): unknown =>
    sql.param(people.map(({ id }) => id));
  const most = idsOf(crew.filter((_, index) => index % 4 > 0));
  await context.db.execute(sql`
    with seen as (update notifications set read = true where talent_id = any(${most}) and not read),
      confirmed as (update applications set confirmed_at = booked_at
        where talent_id = any(${most}) and status = 'booked' and confirmed_at is null and release_requested_at is null)
    insert into mailed_notifications select id, gen_random_uuid() from notifications
      where talent_id = any(${idsOf(crew)}) on conflict do nothing`);
}

import type { CrewGroup, CrewStanding } from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import { isOneOf } from '../../platform/db/columns';
import { applications, IS_ACTIVE, IS_BOOKED } from '../applications/tables';
import { attendance } from '../attendance/tables';
import { IS_OPEN, offers } from '../offers/tables';
import { shiftStatus } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { talent } from '../talent/tables';
import { IS_AHEAD } from './fill';

const CLOCKED = sql`(select case when ${attendance.checkOutAt} is null then 'checked_in' else 'checked_out' end
  from ${attendance}
  where ${attendance.shiftId} = ${applications.shiftId} and ${attendance.talentId} = ${applications.talentId})`;

// Each of these reads its shift from `shifts`.

export const OF_APPLICATION = sql<CrewStanding>`case ${applications.status}
  when 'booked' then coalesce(${CLOCKED}, case
    when ${IS_AHEAD} and ${applications.releaseRequestedAt} is not null then 'asks_to_drop_out'
    when ${IS_AHEAD} and ${applications.agreedTerms} is not null then 'new_terms'
    when ${applications.confirmedAt} is not null then 'confirmed'
    else 'booked' end)
  when 'applied' then case ${shiftStatus}
    when 'open' then case when ${applications.agreedTerms} is null then 'applied' else 'applied_on_old_terms' end
    when 'full' then 'waiting_list'
    else 'unanswered' end
  when 'cancelled' then case
    when ${applications.cancelledBy} = 'no_show' then 'no_show'
    when ${applications.cancelledBy} = 'talent' or ${applications.releaseRequestedAt} is not null then 'dropped_out'
    else 'cancelled' end
  else ${applications.status} end`;

const OF_OFFER = sql<CrewStanding>`case
  when not ${IS_OPEN} then 'offer_declined' when ${IS_AHEAD} then 'offered' else 'unanswered' end`;

interface Group {
  table: typeof applications | typeof offers;
  where: SQL;
  standing: SQL<CrewStanding>;
}

const ofApplications = (where: SQL): Group => ({
  table: applications,
  where,
  standing: OF_APPLICATION,
});

export const GROUPS: Record<CrewGroup, Group> = {
  booked: ofApplications(IS_BOOKED),
  applied: ofApplications(isOneOf(applications.status, ['applied'])),
  off: ofApplications(sql`not ${IS_ACTIVE}`),
  offered: {
    table: offers,
    where: isOneOf(offers.status, ['open', 'declined']),
    standing: OF_OFFER,
  },
};

/** Of the person in `talent`: their booking, open offer or application, or else whatever ended last. */
export function standingOn(shiftId: string): SQL<CrewStanding | null> {
  const rowsOf = ({ table, where, standing }: Group, rank: SQL): SQL =>
    sql`select ${standing} as standing, ${rank} as rank, ${table.updatedAt} as changed_at
      from ${table} join ${shifts} on ${shifts.id} = ${table.shiftId}
      where ${table.shiftId} = ${shiftId} and ${table.talentId} = ${talent.id} and ${where}`;
  return sql`(select standing from (
    ${rowsOf(ofApplications(sql`true`), sql`case when ${IS_BOOKED} then 3 when ${IS_ACTIVE} then 1 else 0 end`)}
    union all
    ${rowsOf(GROUPS.offered, sql`case when ${IS_OPEN} then 2 else 0 end`)}
  ) theirs order by rank desc, changed_at desc limit 1)`;
}

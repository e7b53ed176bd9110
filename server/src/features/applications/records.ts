import { type Application, applicationSchema } from '@callmark/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../platform/db/database';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { attendance } from '../attendance/tables';
import { HAS_NOT_ENDED } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { applications, IS_BOOKED } from './tables';

const AWAITS_RELEASE = sql`${IS_BOOKED} and ${applications.releaseRequestedAt} is not null`;

export const applicationJson = jsonOf(applications, applicationSchema);

export const applicationList: ListSpec<Application> = {
  table: applications,
  json: applicationJson,
  filters: {
    ...matching(applications, 'status', 'shiftId', 'talentId'),
    releaseRequested: sql`(${AWAITS_RELEASE}) = ${sql.placeholder('releaseRequested')}`,
  },
};

/** Those for shifts that have not ended. */
export const upcomingApplicationList: ListSpec<Application> = {
  ...applicationList,
  parts: () => [
    {
      where: sql`(select ${HAS_NOT_ENDED} from ${shifts} where ${shifts.id} = ${applications.shiftId})`,
    },
  ],
};

export const IS_CHECKED_IN = sql<boolean>`exists (
  select from ${attendance}
  where ${attendance.shiftId} = ${applications.shiftId}
    and ${attendance.talentId} = ${applications.talentId})`;

const earlier = alias(applications, 'earlier');

/** Whether the agency has declined the person for the shift, or taken them off it. Only the agency undoes that. */
export function wasTurnedAway(
  talentId: string | SQLWrapper,
  shiftId: SQLWrapper,
): SQL {
  return sql`exists (select from ${applications} ${earlier}
    where ${earlier.shiftId} = ${shiftId} and ${earlier.talentId} = ${talentId}
      and (${earlier.status} = 'declined' or ${earlier.cancelledBy} <> 'talent'))`;
}

/** Oldest first. It locks them, which holds off each person's check-in, so lock their shifts first. */
export async function lockApplications(
  tx: Database,
  which: SQL | undefined,
): Promise<Application[]> {
  const rows = await tx
    .select({ record: applicationJson })
    .from(applications)
    .where(which)
    .orderBy(applications.createdAt)
    .for('update');
  return rows.map(({ record }) => record);
}

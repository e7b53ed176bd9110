import { type Shift, shiftSchema } from '@callmark/contract';
import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { IS_BOOKED } from '../applications/records';
import { applications } from '../applications/tables';
import { jsonOf } from '../db/json';
import type { ListSpec } from '../lists/spec';
import { shifts } from './tables';

/** The contract's `shiftStatusAt`, in SQL so that a list can filter by it. */
export const shiftStatus = sql<Shift['status']>`case
  when ${shifts.cancelled} then 'cancelled'
  when ${shifts.endTime} < now() then 'completed'
  when ${shifts.filled} >= ${shifts.spots} then 'full'
  else 'open' end`;

/** In a prepared statement: the shift `shiftId`, if it is of `agencyId`. */
export const NAMED_SHIFT = and(
  eq(shifts.id, sql.placeholder('shiftId')),
  eq(shifts.agencyId, sql.placeholder('agencyId')),
);

export function hasApplication(
  talentId: string | Placeholder,
  condition?: SQL,
): SQL<boolean> {
  const theirs = and(
    eq(applications.shiftId, shifts.id),
    eq(applications.talentId, talentId),
    condition,
  );
  return sql`exists (select from ${applications} where ${theirs})`;
}

export const shiftJson = jsonOf(shifts, shiftSchema, { status: shiftStatus });

/** A WhatsApp group shows its members' numbers, so it and the contact are for booked talent only. */
export function talentShiftJson(talentId: string | Placeholder): SQL<Shift> {
  const booked = hasApplication(talentId, IS_BOOKED);
  const ifBooked = (column: AnyPgColumn): SQL =>
    sql`case when ${column} is not null and ${booked} then ${column} end`;
  return jsonOf(shifts, shiftSchema, {
    status: shiftStatus,
    whatsappLink: ifBooked(shifts.whatsappLink),
    contactName: ifBooked(shifts.contactName),
    contactPhone: ifBooked(shifts.contactPhone),
  });
}

export const shiftList: ListSpec<Shift> = {
  table: shifts,
  json: shiftJson,
  ascendingBy: shifts.callTime,
  filters: {
    status: sql`${shiftStatus} = ${sql.placeholder('status')}`,
    role: sql`lower(${shifts.role}) = lower(${sql.placeholder('role')})`,
    callFrom: sql`${shifts.callTime} >= ${sql.placeholder('callFrom')}`,
    callBefore: sql`${shifts.callTime} < ${sql.placeholder('callBefore')}`,
  },
};

const TALENT_ID = sql.placeholder('talentId');

export const talentShiftList: ListSpec<Shift> = {
  ...shiftList,
  json: talentShiftJson(TALENT_ID),
  parts: [
    sql`${shifts.endTime} >= now()`,
    sql`${shifts.endTime} < now() and ${hasApplication(TALENT_ID)}`,
  ],
};

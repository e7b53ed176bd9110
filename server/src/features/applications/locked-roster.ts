import type { NotificationDetails, Shift } from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Caller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { Refusal } from '../../platform/refusal';
import type { Notice } from '../notifications/notify';
import type { Placement } from '../shifts/placements';
import { shiftJson } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { applications, IS_BOOKED } from './tables';

/** Some shifts and people, locked until `tx` ends, and what a change to them has yet to follow up. */
export interface LockedRoster {
  tx: Database;
  caller: Caller;
  now: number;
  /** By id, and kept up to date as the change goes on. */
  shifts: Map<string, Shift>;
  /** Sent together when the change is done. */
  notices: Notice[];
  /** Their timesheets are worked out afresh when the change is done. */
  toReprice: Placement[];
}

/** A shift outside the caller's scope is never locked, and so is `not_found`. */
export function shiftIn(roster: LockedRoster, id: string): Shift {
  const shift = roster.shifts.get(id);
  if (!shift) {
    throw new Refusal('not_found');
  }
  return shift;
}

/** Tells the owner of an application or an offer. */
export function addNotice(
  roster: LockedRoster,
  { id, talentId, shiftId }: Placement & { id: string },
  details: NotificationDetails,
): void {
  roster.notices.push({ talentId, shiftId, recordId: id, details });
}

export async function updateShifts(
  roster: LockedRoster,
  ids: readonly string[],
  values: PgUpdateSetSource<typeof shifts>,
): Promise<void> {
  if (ids.length === 0) {
    return;
  }
  const saved = await roster.tx
    .update(shifts)
    .set(values)
    .where(isAnyId(shifts.id, ids))
    .returning({ record: shiftJson });
  for (const { record } of saved) {
    roster.shifts.set(record.id, record);
  }
}

/** Follows up bookings that were made or cancelled: their shifts' filled spots, and their pay. */
export function countBookings(
  roster: LockedRoster,
  changed: readonly Placement[],
): Promise<void> {
  roster.toReprice = roster.toReprice.concat(changed);
  const booked = and(eq(applications.shiftId, shifts.id), IS_BOOKED);
  return updateShifts(
    roster,
    changed.map(({ shiftId }) => shiftId),
    { filled: roster.tx.$count(applications, booked) },
  );
}

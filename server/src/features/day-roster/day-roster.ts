import {
  addDays,
  type Day,
  dayOf,
  type DayRoster,
  estimatePay,
  groupBy,
  MINUTE_MS,
  type RosterEntry,
  type ShiftOutline,
  startOfDay,
  toIso,
} from '@callmark/contract';
import { and, gt, lt, not, sql } from 'drizzle-orm';
import type { AgencyCaller, AgencyRules } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { MAX_SHIFT_LENGTH, shifts } from '../shifts/tables';
import { catchUpTimesheets } from '../timesheets/catch-up';
import { loadPolicy } from '../timesheets/work';
import { readCrew, type RosterQuery } from './crew';
import { shiftOutlineJson } from './outlines';

async function shiftsOn(
  db: Database,
  caller: AgencyCaller,
  day: Day,
): Promise<ShiftOutline[]> {
  const { timezone, checkInWindowMin } = caller.agency;
  const now = Date.now();
  const start = toIso(startOfDay(day, timezone));
  const midnight = startOfDay(addDays(day, 1), timezone);
  // People arrive tonight for a call just after midnight.
  const end =
    day === dayOf(now, timezone)
      ? Math.max(midnight, now + checkInWindowMin * MINUTE_MS)
      : midnight;
  const rows = await db
    .select({ shift: shiftOutlineJson })
    .from(shifts)
    .where(
      and(
        inScope(shifts, caller),
        gt(shifts.callTime, sql`${start}::timestamptz - ${MAX_SHIFT_LENGTH}`),
        lt(shifts.callTime, toIso(end)),
        gt(shifts.endTime, start),
        not(shifts.cancelled),
      ),
    )
    .orderBy(shifts.callTime, shifts.title, shifts.role, shifts.id);
  return rows.map(({ shift }) => shift);
}

/** A decision is paid as given, so the times offered for one already follow the pay rules on early arrival and breaks. */
async function withPlannedEnds(
  db: Database,
  agency: AgencyRules,
  entries: RosterEntry[],
): Promise<RosterEntry[]> {
  const shiftIds = entries
    .filter(({ presence }) => presence === 'missing_check_out')
    .map(({ shiftId }) => shiftId);
  if (shiftIds.length === 0) {
    return entries;
  }
  const policy = await loadPolicy(db, agency);
  const ended = await db
    .select()
    .from(shifts)
    .where(isAnyId(shifts.id, shiftIds));
  const byId = new Map(ended.map(shift => [shift.id, shift]));

  return entries.map(entry => {
    const shift =
      entry.presence === 'missing_check_out' && byId.get(entry.shiftId);
    if (!shift || !entry.attendance) {
      return entry;
    }
    const { startAt, endAt, breakMin, hours } = estimatePay(shift, policy, {
      checkInAt: entry.attendance.checkInAt,
      checkOutAt: shift.endTime,
    });
    return startAt < endAt
      ? { ...entry, toPlannedEnd: { startAt, endAt, breakMin, hours } }
      : entry;
  });
}

export async function readDayRoster(
  db: Database,
  caller: AgencyCaller,
  query: RosterQuery,
): Promise<DayRoster> {
  const { day = dayOf(Date.now(), caller.agency.timezone), limit } = query;
  await catchUpTimesheets(db, { agencyId: caller.agency.id });
  const ofDay = await shiftsOn(db, caller, day);
  const { tallies, entries } = await readCrew(
    db,
    caller,
    ofDay.map(({ id }) => id),
    { ...query, limit: limit + 1 },
  );
  const byShift = groupBy(tallies, ({ shiftId }) => shiftId);
  return {
    day,
    shifts: ofDay.map(shift => ({
      ...shift,
      counts: Object.fromEntries(
        byShift.get(shift.id)?.map(each => [each.presence, each.count]) ?? [],
      ),
    })),
    crew: await withPlannedEnds(db, caller.agency, entries.slice(0, limit)),
    hasMore: entries.length > limit,
  };
}

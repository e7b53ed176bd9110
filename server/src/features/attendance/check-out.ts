import {
  type Attendance,
  type FlagReason,
  hoursBetween,
  isClockSuspect,
  judgePosition,
  toIso,
  whyNotCheckOut,
} from '@callmark/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { requireOwnFiles } from '../media/own-files';
import { type Clocking, createFactsLoader } from './facts';
import { type NoWaiting, stopIfNoWaiting } from './may-wait';
import { attendanceJson } from './records';
import { storeAndRefuse } from './refused';
import { keepSecondClocking } from './second-clocking';
import { attendance } from './tables';

const COLUMNS = [
  'checkOutAt',
  'checkOutLat',
  'checkOutLng',
  'checkOutAccuracyM',
  'checkOutDistanceM',
  'checkOutPhotoKey',
  'checkOutNote',
  'checkOutReceivedAt',
  'hours',
  'flagReasons',
] as const;

type Departure = Pick<
  typeof attendance.$inferSelect,
  'id' | (typeof COLUMNS)[number]
>;

export function createCheckOut(db: Database, options?: NoWaiting): Clocking {
  const loadFacts = createFactsLoader(db);
  const stillOpen = db
    .select({ id: attendance.id })
    .from(attendance)
    .where(
      and(
        eq(attendance.id, sql.placeholder('id')),
        isNull(attendance.checkOutAt),
      ),
    )
    .for('no key update', options);
  const update = db
    .update(attendance)
    .set(
      Object.fromEntries(
        COLUMNS.map(name => [name, sql`${sql.placeholder(name)}`]),
      ),
    )
    .where(eq(attendance.id, stillOpen))
    .returning({ record: attendanceJson })
    .prepare('check_out');

  return async function checkOut({ caller, body }): Promise<Attendance> {
    const now = Date.now();
    const { shift, stored } = await loadFacts(caller, body.shiftId);
    // Where someone leaves from is recorded, but never flagged.
    const { distanceM } = judgePosition(body, shift, caller.agency);
    const attempt = { ...body, kind: 'check_out', distanceM } as const;
    if (stored?.checkOutAt) {
      if (stored.checkOutAt !== body.at) {
        stopIfNoWaiting(options);
        await keepSecondClocking(db, caller, attempt);
      }
      return stored;
    }
    await requireOwnFiles(db, caller, [body.photoKey], 'photo');
    const cause = whyNotCheckOut(stored?.checkInAt ?? null, body.at);
    if (cause || !stored) {
      stopIfNoWaiting(options);
      return storeAndRefuse(db, caller, attempt, cause ?? 'not_checked_in');
    }
    const clockFlags: FlagReason[] = isClockSuspect(body, now) ? ['clock'] : [];
    const [saved] = await update.execute({
      id: stored.id,
      checkOutAt: body.at,
      checkOutLat: body.lat,
      checkOutLng: body.lng,
      checkOutAccuracyM: body.accuracyM,
      checkOutDistanceM: distanceM,
      checkOutPhotoKey: body.photoKey,
      checkOutNote: body.note,
      checkOutReceivedAt: toIso(now),
      hours: hoursBetween(stored.checkInAt, body.at),
      flagReasons: [...new Set([...stored.flagReasons, ...clockFlags])],
    } satisfies Departure);
    if (saved) {
      return saved.record;
    }
    stopIfNoWaiting(options);
    // Another check-out was stored first, so answer with that one.
    return checkOut({ caller, body });
  };
}

import { randomUUID } from 'node:crypto';
import {
  isClockSuspect,
  judgePosition,
  type Shift,
  toIso,
  whyNotCheckIn,
} from '@callmark/contract';
import { and, eq, exists, sql } from 'drizzle-orm';
import { createOnce } from '../../platform/db/create-once';
import type { Database } from '../../platform/db/database';
import { rowIf } from '../../platform/db/row-if';
import { ownerOf, scopedRow } from '../../platform/db/scope';
import { applications } from '../applications/tables';
import { requireOwnFiles } from '../media/own-files';
import { NAMED_SHIFT } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { type Clocking, createFactsLoader, MAY_CHECK_IN } from './facts';
import { type NoWaiting, stopIfNoWaiting } from './may-wait';
import { attendanceJson } from './records';
import { storeAndRefuse } from './refused';
import { keepSecondClocking } from './second-clocking';
import { attendance } from './tables';

const COLUMNS = [
  'id',
  'agencyId',
  'talentId',
  'shiftId',
  'checkInAt',
  'checkInLat',
  'checkInLng',
  'checkInAccuracyM',
  'checkInDistanceM',
  'checkInPhotoKey',
  'checkInNote',
  'checkInReceivedAt',
  'flagReasons',
] as const;

type Arrival = Pick<typeof attendance.$inferSelect, (typeof COLUMNS)[number]> &
  Pick<Shift, 'termsVersion'>;

/**
 * A whole crew checks in at once, so there is no transaction, and no lock that
 * one check-in could hold against another. The write only makes sure that the
 * booking still stands, on the terms that were read.
 */
export function createCheckIn(db: Database, options?: NoWaiting): Clocking {
  const loadFacts = createFactsLoader(db);
  const stillBooked = exists(
    db
      .select({ id: applications.id })
      .from(shifts)
      .innerJoin(applications, eq(applications.shiftId, shifts.id))
      .where(
        and(
          NAMED_SHIFT,
          eq(applications.talentId, sql.placeholder('talentId')),
          eq(shifts.termsVersion, sql.placeholder('termsVersion')),
          MAY_CHECK_IN,
        ),
      )
      .for('key share', options),
  );
  const insert = db
    .insert(attendance)
    .select(rowIf(attendance, COLUMNS, stillBooked))
    .onConflictDoNothing({ target: [attendance.shiftId, attendance.talentId] })
    .returning({ record: attendanceJson })
    .prepare('check_in');

  const checkIn: Clocking = async ({ caller, body }) => {
    const now = Date.now();
    const { agency } = caller;
    const { shift, booked, stored, isOwnPhoto } = await loadFacts(
      caller,
      body.shiftId,
      body.photoKey,
    );
    const { distanceM, flagReasons } = judgePosition(body, shift, agency);
    const attempt = { ...body, kind: 'check_in', distanceM } as const;
    if (stored) {
      if (stored.checkInAt !== body.at && stored.id !== body.id) {
        stopIfNoWaiting(options);
        await keepSecondClocking(db, caller, attempt);
      }
      return stored;
    }
    if (!isOwnPhoto) {
      await requireOwnFiles(db, caller, [body.photoKey], 'photo');
    }
    const cause = whyNotCheckIn({ shift, agency, booked }, body.at, now);
    if (cause || !body.photoKey) {
      stopIfNoWaiting(options);
      return storeAndRefuse(db, caller, attempt, cause ?? 'photo_lost');
    }
    const [made] = await insert.execute({
      ...ownerOf(caller),
      id: body.id ?? randomUUID(),
      shiftId: body.shiftId,
      termsVersion: shift.termsVersion,
      checkInAt: body.at,
      checkInLat: body.lat,
      checkInLng: body.lng,
      checkInAccuracyM: body.accuracyM,
      checkInDistanceM: distanceM,
      checkInPhotoKey: body.photoKey,
      checkInNote: body.note,
      checkInReceivedAt: toIso(now),
      flagReasons: isClockSuspect(body, now)
        ? [...flagReasons, 'clock']
        : flagReasons,
    } satisfies Arrival);
    if (made) {
      return made.record;
    }
    stopIfNoWaiting(options);
    // Another call changed the facts between the read and the write, so read them again.
    return checkIn({ caller, body });
  };

  return call =>
    createOnce(
      call.body.id,
      () => checkIn(call),
      id =>
        db
          .select({ record: attendanceJson })
          .from(attendance)
          .where(
            and(
              scopedRow(attendance, call.caller, id),
              eq(attendance.shiftId, call.body.shiftId),
            ),
          ),
    );
}

import { randomUUID } from 'node:crypto';
import {
  type Attendance,
  type CheckIn,
  isClockSuspect,
  judgePosition,
  toIso,
  venueOf,
  whyNotCheckIn,
} from '@callmark/contract';
import { and, eq, exists, sql } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import { createOnce } from '../../platform/db/create-once';
import type { Database } from '../../platform/db/database';
import { rowIf } from '../../platform/db/row-if';
import { ownerOf, scopedRow } from '../../platform/db/scope';
import { applications, IS_BOOKED } from '../applications/tables';
import { requireOwnFiles } from '../media/own-files';
import { NAMED_SHIFT } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { createFactsLoader } from './facts';
import { attendanceJson } from './records';
import { storeAndRefuse } from './refused';
import { attendance } from './tables';

type Handler = (call: {
  caller: TalentCaller;
  body: CheckIn;
}) => Promise<Attendance>;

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

type Arrival = Pick<typeof attendance.$inferSelect, (typeof COLUMNS)[number]>;

/**
 * A whole crew checks in at once, so there is no transaction, and no lock that
 * one check-in could hold against another. The write only makes sure that the
 * booking still stands.
 */
export function createCheckIn(db: Database): Handler {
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
          IS_BOOKED,
        ),
      )
      .for('key share'),
  );
  const insert = db
    .insert(attendance)
    .select(rowIf(attendance, COLUMNS, stillBooked))
    .onConflictDoNothing({ target: [attendance.shiftId, attendance.talentId] })
    .returning({ record: attendanceJson })
    .prepare('check_in');

  const checkIn: Handler = async ({ caller, body }) => {
    const now = Date.now();
    const { agency } = caller;
    const { shift, booked, stored } = await loadFacts(caller, body.shiftId);
    if (stored) {
      return stored;
    }
    await requireOwnFiles(db, caller, [body.photoKey], 'photo');
    const { distanceM, flagReasons } = judgePosition(
      body,
      venueOf(shift),
      agency,
    );
    const cause = whyNotCheckIn({ shift, agency, booked }, body.at);
    if (cause || !body.photoKey) {
      const attempt = { ...body, kind: 'check_in', distanceM } as const;
      return storeAndRefuse(db, caller, attempt, cause ?? 'photo_lost');
    }
    const [made] = await insert.execute({
      ...ownerOf(caller),
      id: body.id ?? randomUUID(),
      shiftId: body.shiftId,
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
    // Another call changed the facts between the read and the write, so read them again.
    return made?.record ?? checkIn({ caller, body });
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

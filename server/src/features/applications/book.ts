import { randomUUID } from 'node:crypto';
import { type Application, type Cause, toIso } from '@callmark/contract';
import { and, sql } from 'drizzle-orm';
import { insertRows } from '../../platform/db/insert-rows';
import { audit } from '../audit/audit';
import { isAnyPlacement, keyOf } from '../shifts/placements';
import { termsOf } from '../shifts/terms';
import {
  type BookingRequest,
  decideBookings,
  type Verdict,
} from './booking-decision';
import {
  addNotice,
  countBookings,
  type LockedRoster,
  shiftIn,
} from './locked-roster';
import { closeOffers } from './offer-status';
import { applicationJson, lockApplications } from './records';
import { applications, IS_ACTIVE } from './tables';

/** `id` is the booking's, if the person has not applied. */
type Request = BookingRequest & { id?: string };

interface BookingOutcome<Asked> {
  /** In the order asked, with those that were booked already. */
  booked: Application[];
  refused: (Asked & { cause: Cause })[];
}

/** Books each person's application, or a new one if they have none. */
async function storeBookings(
  roster: LockedRoster,
  passed: readonly Verdict<Request>[],
  active: ReadonlyMap<string, Application>,
): Promise<Application[]> {
  const { tx, caller } = roster;
  const bookings = passed.map(({ request, needed }) => {
    const before = active.get(keyOf(request));
    const row = {
      id: before?.id ?? request.id ?? randomUUID(),
      agencyId: caller.agency.id,
      talentId: request.talentId,
      shiftId: request.shiftId,
      status: 'booked' as const,
      bookedAt: toIso(roster.now),
      ...needed,
    };
    return { row, before, override: request.override };
  });
  const insert = insertRows(
    applications,
    bookings.map(({ row }) => row),
  );
  const { rows } = await tx.execute<{ record: Application }>(
    sql`${insert} on conflict (talent_id, shift_id) where ${IS_ACTIVE} do update
      set (status, booked_at, overridden_checks) = (excluded.status, excluded.booked_at, excluded.overridden_checks)
      returning ${applicationJson} as record`,
  );
  await audit(
    tx,
    caller,
    bookings.map(({ row, before, override }) => ({
      action: 'application.booked',
      recordId: row.id,
      shiftId: row.shiftId,
      talentId: row.talentId,
      before,
      after: {
        status: row.status,
        overriddenChecks: row.overriddenChecks,
        overrideReason: row.overriddenChecks && override?.reason,
      },
    })),
  );
  return rows.map(({ record }) => record);
}

/** Books, in order, those who can be booked, and tells them. Each person and shift comes once, and the roster has locked both. */
export async function bookPeople<Asked extends Request>(
  roster: LockedRoster,
  requests: readonly Asked[],
): Promise<BookingOutcome<Asked>> {
  const stored = await lockApplications(
    roster.tx,
    and(isAnyPlacement(applications, requests), IS_ACTIVE),
  );
  const active = new Map(stored.map(each => [keyOf(each), each]));
  const verdicts = await decideBookings(
    roster,
    requests.filter(each => active.get(keyOf(each))?.status !== 'booked'),
    'in_turn',
  );

  const passed = verdicts.filter(({ cause }) => !cause);
  if (passed.length > 0) {
    const made = await storeBookings(roster, passed, active);
    await countBookings(roster, made);
    await closeOffers(roster, made, 'accepted');
    for (const booking of made) {
      const shift = termsOf(shiftIn(roster, booking.shiftId));
      addNotice(roster, booking, { kind: 'booked', shift });
      active.set(keyOf(booking), booking);
    }
  }
  return {
    booked: requests
      .flatMap(each => active.get(keyOf(each)) ?? [])
      .filter(({ status }) => status === 'booked'),
    refused: verdicts.flatMap(({ request, cause }) =>
      cause ? [{ ...request, cause }] : [],
    ),
  };
}

import {
  type Application,
  hasEnded,
  type NotificationDetails,
  toIso,
  whyNotBook,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import { found, Refusal, refuseIf } from '../http/refusal';
import { notify } from '../notifications/notify';
import { shifts } from '../shifts/tables';
import { termsOf } from '../shifts/terms';
import { commitmentsOf } from './commitments';
import { type Held, requireUndecided, save } from './held';

// A decision that is sent again changes nothing and tells nobody.

function tell(
  { tx, caller, application }: Held,
  details: NotificationDetails,
): Promise<void> {
  const { id, shiftId, talentId } = application;
  return notify(tx, caller.agency, [
    { talentId, shiftId, recordId: id, details },
  ]);
}

export async function book(held: Held): Promise<Application> {
  const { tx, caller, application, shift, person } = held;
  if (application.status === 'booked') {
    return application;
  }
  if (person.status !== 'active' && person.status !== 'invited') {
    throw new Refusal('talent_inactive');
  }
  requireUndecided(application);
  const { commitments } = found(
    await tx
      .select({ commitments: commitmentsOf(application.talentId) })
      .from(shifts)
      .where(eq(shifts.id, shift.id)),
  );
  const zone = caller.agency.timezone;
  const now = Date.now();
  refuseIf(whyNotBook(shift, { ...commitments, zone }, now));
  await tell(held, { kind: 'booked', shift: termsOf(shift) });
  return save(held, 'booked', { status: 'booked', bookedAt: toIso(now) });
}

export async function decline(held: Held): Promise<Application> {
  const { application, shift } = held;
  if (application.status === 'declined') {
    return application;
  }
  requireUndecided(application);
  await tell(held, { kind: 'declined', shift: termsOf(shift) });
  return save(held, 'declined', { status: 'declined' });
}

/** The no to a late "Can't make it". */
export async function keepBooking(held: Held): Promise<Application> {
  const { application, shift, checkedIn } = held;
  if (application.status !== 'booked') {
    throw new Refusal('application_decided');
  }
  if (!application.releaseRequestedAt) {
    return application;
  }
  if (!checkedIn && !hasEnded(shift, Date.now())) {
    await tell(held, { kind: 'booked', kept: true, shift: termsOf(shift) });
  }
  return save(held, 'kept', { releaseRequestedAt: null, releaseReason: null });
}

export async function cancelBooking(held: Held): Promise<Application> {
  const { application, shift, checkedIn } = held;
  if (application.status === 'cancelled') {
    return application;
  }
  if (application.status !== 'booked') {
    throw new Refusal('not_a_booking');
  }
  if (checkedIn) {
    throw new Refusal('already_checked_in');
  }
  await tell(held, {
    kind: 'shift_cancelled',
    scope: 'booking',
    shift: termsOf(shift),
  });
  return save(held, 'cancelled', { status: 'cancelled' });
}

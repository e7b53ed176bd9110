import {
  type Application,
  hasEnded,
  type NotificationDetails,
  toIso,
  whyNotBook,
} from '@callmark/contract';
import { found, Refusal, refuseIf } from '../../platform/refusal';
import { notify } from '../notifications/notify';
import { termsOf } from '../shifts/terms';
import { selectBookingFacts } from './booking-facts';
import {
  type LockedApplication,
  requireUndecided,
  saveApplication,
} from './lock';

// A decision that is sent again changes nothing and tells nobody.

function notifyApplicant(
  { tx, caller, application }: LockedApplication,
  details: NotificationDetails,
): Promise<void> {
  const { id, shiftId, talentId } = application;
  return notify(tx, caller.agency, [
    { talentId, shiftId, recordId: id, details },
  ]);
}

export async function book(locked: LockedApplication): Promise<Application> {
  const { tx, caller, application, shift, person } = locked;
  if (application.status === 'booked') {
    return application;
  }
  if (person.status !== 'active' && person.status !== 'invited') {
    throw new Refusal('talent_inactive');
  }
  requireUndecided(application);
  const { value: facts } = found(
    await selectBookingFacts(tx, {
      ...application,
      agencyId: caller.agency.id,
    }),
  );
  const zone = caller.agency.timezone;
  const now = Date.now();
  refuseIf(whyNotBook(facts.shift, { ...facts, zone }, now));
  await notifyApplicant(locked, { kind: 'booked', shift: termsOf(shift) });
  return saveApplication(locked, 'booked', {
    status: 'booked',
    bookedAt: toIso(now),
  });
}

export async function decline(locked: LockedApplication): Promise<Application> {
  const { application, shift } = locked;
  if (application.status === 'declined') {
    return application;
  }
  requireUndecided(application);
  await notifyApplicant(locked, { kind: 'declined', shift: termsOf(shift) });
  return saveApplication(locked, 'declined', { status: 'declined' });
}

/** Turns down a late request to drop out. */
export async function keepBooking(
  locked: LockedApplication,
): Promise<Application> {
  const { application, shift, checkedIn } = locked;
  if (application.status !== 'booked') {
    throw new Refusal('application_decided');
  }
  if (!application.releaseRequestedAt) {
    return application;
  }
  if (!checkedIn && !hasEnded(shift, Date.now())) {
    await notifyApplicant(locked, {
      kind: 'booked',
      kept: true,
      shift: termsOf(shift),
    });
  }
  return saveApplication(locked, 'kept', {
    releaseRequestedAt: null,
    releaseReason: null,
  });
}

export async function cancelBooking(
  locked: LockedApplication,
): Promise<Application> {
  const { application, shift, checkedIn } = locked;
  if (application.status === 'cancelled') {
    return application;
  }
  if (application.status !== 'booked') {
    throw new Refusal('not_a_booking');
  }
  if (checkedIn) {
    throw new Refusal('already_checked_in');
  }
  await notifyApplicant(locked, {
    kind: 'shift_cancelled',
    scope: 'booking',
    shift: termsOf(shift),
  });
  return saveApplication(locked, 'cancelled', { status: 'cancelled' });
}

import {
  type Application,
  releasesAtOnce,
  toIso,
  whyNotConfirm,
  whyNotRelease,
} from '@callmark/contract';
import { refuseIf } from '../../platform/refusal';
import {
  type LockedApplication,
  requireUndecided,
  saveApplication,
} from './lock';

// A phone that lost the reply may send any of these again, and gets the same answer.

export async function withdraw(
  locked: LockedApplication,
): Promise<Application> {
  if (locked.application.status === 'withdrawn') {
    return locked.application;
  }
  requireUndecided(locked.application);
  return saveApplication(locked, 'withdrawn', { status: 'withdrawn' });
}

/** "I'll be there" also takes back a "Can't make it" that the agency has not answered. */
export async function confirm(locked: LockedApplication): Promise<Application> {
  const { application } = locked;
  if (application.status === 'booked' && application.confirmedAt) {
    return application;
  }
  const now = Date.now();
  refuseIf(whyNotConfirm(locked, now));
  return saveApplication(locked, 'confirmed', {
    confirmedAt: toIso(now),
    releaseRequestedAt: null,
    releaseReason: null,
  });
}

export async function release(
  locked: LockedApplication,
  reason: string,
): Promise<Application> {
  const { caller, application, shift } = locked;
  const { status, releaseRequestedAt, releaseReason } = application;
  if (status === 'cancelled' && releaseRequestedAt) {
    return application;
  }
  const now = Date.now();
  refuseIf(whyNotRelease(locked, now));
  const request = {
    confirmedAt: null,
    releaseRequestedAt: releaseRequestedAt ?? toIso(now),
    releaseReason: reason,
  };
  if (releasesAtOnce(shift, caller.agency, now)) {
    return saveApplication(locked, 'released', {
      ...request,
      status: 'cancelled',
    });
  }
  return reason === releaseReason
    ? application
    : saveApplication(locked, 'release_requested', request);
}

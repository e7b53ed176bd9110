import {
  type Application,
  releasesAtOnce,
  toIso,
  whyNotConfirm,
  whyNotRelease,
} from '@callmark/contract';
import { refuseIf } from '../http/refusal';
import { type Held, requireUndecided, save } from './held';

// A phone that lost the reply may send any of these again, and gets the same answer.

export async function withdraw(held: Held): Promise<Application> {
  if (held.application.status === 'withdrawn') {
    return held.application;
  }
  requireUndecided(held.application);
  return save(held, 'withdrawn', { status: 'withdrawn' });
}

/** "I'll be there" also takes back a "Can't make it" that the agency has not answered. */
export async function confirm(held: Held): Promise<Application> {
  const { application } = held;
  if (application.status === 'booked' && application.confirmedAt) {
    return application;
  }
  const now = Date.now();
  refuseIf(whyNotConfirm(held, now));
  return save(held, 'confirmed', {
    confirmedAt: toIso(now),
    releaseRequestedAt: null,
    releaseReason: null,
  });
}

export async function release(
  held: Held,
  reason: string,
): Promise<Application> {
  const { caller, application, shift } = held;
  const { status, releaseRequestedAt, releaseReason } = application;
  if (status === 'cancelled' && releaseRequestedAt) {
    return application;
  }
  const now = Date.now();
  refuseIf(whyNotRelease(held, now));
  const request = {
    confirmedAt: null,
    releaseRequestedAt: releaseRequestedAt ?? toIso(now),
    releaseReason: reason,
  };
  if (releasesAtOnce(shift, caller.agency, now)) {
    return save(held, 'released', { ...request, status: 'cancelled' });
  }
  return reason === releaseReason
    ? application
    : save(held, 'release_requested', request);
}

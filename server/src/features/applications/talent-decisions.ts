import {
  type Application,
  type BodyOf,
  type Cause,
  type endpoints,
  isActive,
  releaseEffect,
  toIso,
  whyClosed,
  whyNotConfirm,
  whyNotRelease,
  whyNotTakeBackRelease,
} from '@callmark/contract';
import { found, refuseIf } from '../../platform/refusal';
import { whyTermsStale } from '../shifts/terms';
import { selectApplyFacts } from './apply-facts';
import { bookPeople } from './book';
import { type LockedApplication, saveApplication } from './lock';
import { closeOffers } from './offer-status';

// A phone that lost the reply may send any of these again, and gets the same answer.

type TermsSeen = BodyOf<typeof endpoints.accept>;

/** The person will work the shift as it now stands. */
const COMMITTED = {
  agreedTerms: null,
  releaseRequestedAt: null,
  releaseReason: null,
};

export async function withdraw(
  locked: LockedApplication,
): Promise<Application> {
  const { roster, application } = locked;
  if (application.status === 'withdrawn') {
    return application;
  }
  refuseIf(application.status === 'applied' ? null : 'application_decided');
  await closeOffers(roster, [application], 'declined');
  return saveApplication(locked, 'withdrawn', { status: 'withdrawn' });
}

/** "I'll be there" also accepts new terms, and takes back a request to drop out. */
export async function confirm(
  locked: LockedApplication,
  { termsVersion }: TermsSeen,
): Promise<Application> {
  const { roster, application, shift } = locked;
  if (application.status === 'booked') {
    refuseIf(whyTermsStale(shift, termsVersion));
    if (application.confirmedAt) {
      return application;
    }
  }
  refuseIf(whyNotConfirm(locked, roster.now));
  return saveApplication(locked, 'confirmed', {
    ...COMMITTED,
    confirmedAt: toIso(roster.now),
  });
}

/** Books an applicant to whom the shift is offered or auto-booked. Otherwise says why not, if there is a reason. */
async function takeSpot({
  roster,
  application,
  shift,
}: LockedApplication): Promise<{ booking?: Application; cause: Cause | null }> {
  const agencyId = roster.caller.agency.id;
  const { offered, autoBook } = found(
    await selectApplyFacts(roster.tx, { ...application, agencyId }),
  ).value;
  const closed = whyClosed(shift, roster.now);
  if (closed || !(offered || autoBook)) {
    return { cause: closed };
  }
  const { booked, refused } = await bookPeople(roster, [application]);
  return { booking: booked[0], cause: refused[0]?.cause ?? null };
}

/** Accepts any new terms and any offer. New terms are accepted even if the person cannot be booked. */
export async function accept(
  locked: LockedApplication,
  { termsVersion }: TermsSeen,
): Promise<Application> {
  const { application, shift } = locked;
  refuseIf(isActive(application) ? null : 'application_decided');
  refuseIf(whyTermsStale(shift, termsVersion));
  const agreed = application.agreedTerms
    ? await saveApplication(locked, 'terms_accepted', COMMITTED)
    : application;
  if (agreed.status === 'booked') {
    return agreed;
  }
  const { booking, cause } = await takeSpot(locked);
  refuseIf(application.agreedTerms ? null : cause);
  return booking ?? agreed;
}

export async function release(
  locked: LockedApplication,
  { reason, requestOnly }: BodyOf<typeof endpoints.releaseBooking>,
): Promise<Application> {
  const { roster, application } = locked;
  const { caller, now } = roster;
  const { status, releaseRequestedAt, releaseReason } = application;
  if (status === 'cancelled' && releaseRequestedAt) {
    return application;
  }
  refuseIf(whyNotRelease(locked, now));
  const request = {
    confirmedAt: null,
    releaseRequestedAt: releaseRequestedAt ?? toIso(now),
    releaseReason: reason,
  };
  if (!requestOnly && releaseEffect(locked, caller.agency, now) === 'cancel') {
    return saveApplication(locked, 'released', {
      ...request,
      status: 'cancelled',
      cancelledBy: 'talent',
    });
  }
  return reason === releaseReason
    ? application
    : saveApplication(locked, 'release_requested', request);
}

export async function takeBackRelease(
  locked: LockedApplication,
  { termsVersion }: TermsSeen,
): Promise<Application> {
  const { roster, application, shift } = locked;
  if (application.status === 'booked' && !application.releaseRequestedAt) {
    return application;
  }
  refuseIf(whyNotTakeBackRelease(locked, roster.now));
  refuseIf(whyTermsStale(shift, termsVersion));
  return saveApplication(locked, 'release_taken_back', COMMITTED);
}

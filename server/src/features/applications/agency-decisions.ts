import {
  type agencyEndpoints,
  type Application,
  type BodyOf,
  hasEnded,
} from '@callmark/contract';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import type { BulkOutcome } from '../../platform/http/bulk';
import { createRecord } from '../../platform/lists/records';
import { found, Refusal, refuseIf } from '../../platform/refusal';
import { termsOf } from '../shifts/terms';
import { bookPeople } from './book';
import { cancelAndTell } from './cancel';
import { type LockedApplication, saveApplication } from './lock';
import { addNotice } from './locked-roster';
import { applicationList } from './records';
import { changeRoster } from './roster';

// A decision that is sent again changes nothing and tells nobody.

export function bookDirectly(
  db: Database,
  caller: AgencyCaller,
  booking: BodyOf<typeof agencyEndpoints.bookDirectly>,
): Promise<Application> {
  return createRecord(db, applicationList, caller, booking.id, tx =>
    changeRoster(tx, caller, [booking], async roster => {
      const { booked, refused } = await bookPeople(roster, [
        { ...booking, walkIn: true },
      ]);
      refuseIf(refused[0]?.cause ?? null);
      return booked.map(record => ({ record }));
    }),
  );
}

export function bookManyDirectly(
  tx: Database,
  caller: AgencyCaller,
  { shiftId, talentIds }: BodyOf<typeof agencyEndpoints.bookManyDirectly>,
): Promise<BulkOutcome<Application>> {
  const asked = talentIds.map(talentId => ({
    talentId,
    shiftId,
    walkIn: true,
  }));
  return changeRoster(tx, caller, asked, async roster => {
    const { booked, refused } = await bookPeople(roster, asked);
    return {
      items: booked,
      skipped: refused.map(({ talentId, cause }) => ({ id: talentId, cause })),
    };
  });
}

/** Turns down a late request to drop out. */
export async function keepBooking(
  locked: LockedApplication,
): Promise<Application> {
  const { roster, application, shift, checkedIn } = locked;
  if (application.status !== 'booked') {
    throw new Refusal('application_decided');
  }
  if (!application.releaseRequestedAt) {
    return application;
  }
  if (!checkedIn && !hasEnded(shift, roster.now)) {
    addNotice(roster, application, {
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
  { roster, application, checkedIn }: LockedApplication,
  reason: string | null,
): Promise<Application> {
  if (application.status === 'cancelled') {
    return application;
  }
  if (application.status !== 'booked') {
    throw new Refusal('not_a_booking');
  }
  if (checkedIn) {
    throw new Refusal('already_checked_in');
  }
  return found(
    await cancelAndTell(roster, [application], {
      scope: 'booking',
      note: reason,
    }),
  );
}

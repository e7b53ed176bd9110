import type { Application } from '@callmark/contract';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import type { BulkOutcome } from '../../platform/http/bulk';
import { termsOf } from '../shifts/terms';
import { bookPeople } from './book';
import type { BookingRequest } from './booking-decision';
import { withLockedApplications } from './lock';
import { addNotice, type LockedRoster, shiftIn } from './locked-roster';
import { closeOffers } from './offer-status';
import { saveApplications } from './save';

type Outcome = BulkOutcome<Application>;

/** Calls `answer` with the unanswered applications, in the order of `ids`. One that has this `status` already counts as done. */
function answerApplicants(
  db: Database,
  caller: AgencyCaller,
  ids: readonly string[],
  status: 'booked' | 'declined',
  answer: (roster: LockedRoster, waiting: Application[]) => Promise<Outcome>,
): Promise<Outcome> {
  return withLockedApplications(db, caller, ids, async (roster, locked) => {
    const byId = new Map(locked.map(each => [each.id, each]));
    const withStatus = (wanted: Application['status']): Application[] =>
      ids
        .flatMap(id => byId.get(id) ?? [])
        .filter(each => each.status === wanted);

    const { items, skipped } = await answer(roster, withStatus('applied'));
    items.forEach(each => byId.set(each.id, each));
    const causes = new Map(skipped.map(({ id, cause }) => [id, cause]));
    return {
      items: withStatus(status),
      skipped: ids
        .filter(id => byId.get(id)?.status !== status)
        .map(id => ({
          id,
          cause: byId.has(id)
            ? (causes.get(id) ?? 'application_decided')
            : 'not_found',
        })),
    };
  });
}

export function bookApplicants(
  db: Database,
  caller: AgencyCaller,
  ids: readonly string[],
  override?: BookingRequest['override'],
): Promise<Outcome> {
  return answerApplicants(
    db,
    caller,
    ids,
    'booked',
    async (roster, waiting) => {
      const { booked, refused } = await bookPeople(
        roster,
        waiting.map(each => ({ ...each, override })),
      );
      return { items: booked, skipped: refused };
    },
  );
}

export function declineApplicants(
  db: Database,
  caller: AgencyCaller,
  ids: readonly string[],
  reason: string | null,
): Promise<Outcome> {
  return answerApplicants(
    db,
    caller,
    ids,
    'declined',
    async (roster, waiting) => {
      for (const each of waiting) {
        const shift = termsOf(shiftIn(roster, each.shiftId));
        addNotice(roster, each, { kind: 'declined', shift, note: reason });
      }
      await closeOffers(roster, waiting, 'withdrawn');
      const edits = { status: 'declined', reason } as const;
      const items = await saveApplications(roster, waiting, 'declined', edits);
      return { items, skipped: [] };
    },
  );
}

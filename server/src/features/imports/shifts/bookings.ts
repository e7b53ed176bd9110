import { groupBy } from '@callmark/contract';
import { isAnyId } from '../../../platform/db/any-id';
import { batchesOf } from '../../../platform/db/batches';
import type { Database } from '../../../platform/db/database';
import { bookPeople } from '../../applications/book';
import { changeRoster } from '../../applications/roster';
import { applications } from '../../applications/tables';
import type { Placement } from '../../shifts/placements';
import { type Directory, nameOf } from '../directory';
import type { SheetRow } from '../files/table';
import type { Run } from '../job';
import { faultAt } from '../rows';
import type { PlannedShift } from './plan-shift';

export interface PlannedBooking extends Placement {
  name: string;
  source: SheetRow;
}

type Application = Pick<
  typeof applications.$inferSelect,
  'talentId' | 'status'
>;

function bookingsOf({ id, draft }: PlannedShift): PlannedBooking[] {
  return draft.crew.map(({ person, source }) => ({
    shiftId: id,
    talentId: person.id,
    name: nameOf(person),
    source,
  }));
}

/** Whom the file adds to a stored shift. An old sheet must not put back someone who has since come off it. */
function newcomersTo(
  { findings }: Run,
  { byId }: Directory,
  plan: PlannedShift,
  known: readonly Application[],
): PlannedBooking[] {
  const idsOf = (...statuses: Application['status'][]): Set<string> =>
    new Set(
      known
        .filter(({ status }) => statuses.includes(status))
        .map(({ talentId }) => talentId),
    );
  const booked = idsOf('booked');
  const applied = idsOf('applied');
  const gone = idsOf('cancelled', 'declined', 'withdrawn');
  const listed = new Set(plan.draft.crew.map(({ person }) => person.id));
  const nameById = (id: string): string => nameOf(byId.get(id) ?? {});

  // An erased person keeps the bookings that they worked.
  const unlisted = [...booked].filter(id => byId.has(id) && !listed.has(id));
  for (const id of unlisted) {
    findings.warn(
      { code: 'still_booked', values: { name: nameById(id) } },
      plan.place,
    );
  }
  const newcomers = bookingsOf(plan).filter(({ talentId, name, source }) => {
    const hasGone =
      gone.has(talentId) && !booked.has(talentId) && !applied.has(talentId);
    if (hasGone) {
      findings.warn({ code: 'not_booked_again', values: { name } }, source);
    }
    return !hasGone && !booked.has(talentId);
  });
  if (newcomers.length > 0) {
    plan.before = { ...plan.before, person: [...booked].map(nameById).sort() };
    plan.outcome = plan.outcome === 'differs' ? 'differs' : 'updated';
  }
  // Nobody is booked on other terms than their row gives.
  return plan.outcome === 'differs' ? [] : newcomers;
}

/** The bookings that the file adds. A stored shift that gains any counts as updated. */
export async function planBookings(
  tx: Database,
  run: Run,
  directory: Directory,
  plans: readonly PlannedShift[],
): Promise<PlannedBooking[]> {
  const { shiftId, talentId, status } = applications;
  const live = plans.filter(
    ({ draft }) => draft.stored?.status !== 'cancelled',
  );
  const bookings: PlannedBooking[][] = [];
  for (const batch of batchesOf(live)) {
    const storedIds = batch.flatMap(({ draft }) => draft.stored?.id ?? []);
    const known = groupBy(
      await tx
        .select({ shiftId, talentId, status })
        .from(applications)
        .where(isAnyId(shiftId, storedIds)),
      application => application.shiftId,
    );
    for (const plan of batch) {
      bookings.push(
        plan.draft.stored
          ? newcomersTo(run, directory, plan, known.get(plan.id) ?? [])
          : bookingsOf(plan),
      );
    }
  }
  return bookings.flat();
}

/** Books as the agency does directly, with every check, and reports each refusal in its row. */
export async function saveBookings(
  tx: Database,
  run: Run,
  bookings: readonly PlannedBooking[],
): Promise<void> {
  const requests = bookings.map(booking => ({ ...booking, walkIn: true }));
  const { refused } = await changeRoster(tx, run.caller, requests, roster =>
    bookPeople(roster, requests),
  );
  for (const { source, name, cause } of refused) {
    faultAt(run, source, ['person'], {
      code: 'cannot_book',
      values: { name, why: { code: cause } },
    });
  }
}

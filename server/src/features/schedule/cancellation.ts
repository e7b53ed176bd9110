import {
  type agencyEndpoints,
  type Application,
  type BodyOf,
  type CancellationPreview,
  priceTimesheets,
  subtractDecimals,
  sumDecimals,
  toHundredths,
  toIso,
} from '@callmark/contract';
import { and } from 'drizzle-orm';
import type { AgencyCaller, AgencyRules } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { found } from '../../platform/refusal';
import { loadCandidates } from '../applications/candidates';
import { applicationJson } from '../applications/records';
import { applications, IS_ACTIVE } from '../applications/tables';
import { keyOf, type Placement, placementRows } from '../shifts/placements';
import { shifts } from '../shifts/tables';
import {
  cancellationOf,
  loadPolicy,
  loadWork,
  type Work,
} from '../timesheets/work';
import { IS_AHEAD } from './fill';

function peopleIn(placements: readonly Placement[]): number {
  return new Set(placements.map(({ talentId }) => talentId)).size;
}

/** Each booking's work, with what cancelling it now would add to its timesheet. */
async function priceAsCancelled(
  db: Database,
  agency: AgencyRules,
  bookings: readonly Application[],
): Promise<(Work & { due: string })[]> {
  const works = await loadWork(db, agency, placementRows(bookings));
  if (works.length === 0) {
    return [];
  }
  const now = Date.now();
  const byPlacement = new Map(bookings.map(each => [keyOf(each), each]));
  const policy = await loadPolicy(db, agency);
  const { people } = await loadCandidates(
    db,
    agency,
    works.map(({ talentId }) => talentId),
    works.map(work => byPlacement.get(keyOf(work))?.agreedTerms ?? work.shift),
  );
  const totalOf = (work: Work): string =>
    found(priceTimesheets([work], policy, now)).sheet.total;

  return works.map(work => {
    const { talentId } = work;
    const unbooked = { ...work, booked: false };
    const cancellation = cancellationOf(
      {
        ...(byPlacement.get(keyOf(work)) as Application),
        status: 'cancelled',
        cancelledBy: 'agency',
        cancelledAt: toIso(now),
      },
      work.shift,
      null,
    );
    const rebookings = (people.get(talentId)?.booked ?? []).filter(
      ({ id: shiftId }) => !byPlacement.has(keyOf({ talentId, shiftId })),
    );
    const cancelled = totalOf({ ...unbooked, cancellation, rebookings });
    return { ...work, due: subtractDecimals(cancelled, totalOf(unbooked)) };
  });
}

export async function previewCancellation(
  db: Database,
  caller: AgencyCaller,
  { ids, talentIds }: BodyOf<typeof agencyEndpoints.previewCancellation>,
): Promise<CancellationPreview> {
  const ahead = await db
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(isAnyId(shifts.id, ids), inScope(shifts, caller), IS_AHEAD));
  const rows = await db
    .select({ record: applicationJson })
    .from(applications)
    .where(
      and(
        isAnyId(
          applications.shiftId,
          ahead.map(({ id }) => id),
        ),
        talentIds && isAnyId(applications.talentId, talentIds),
        IS_ACTIVE,
      ),
    );
  const active = rows.map(({ record }) => record);
  const works = await priceAsCancelled(
    db,
    caller.agency,
    active.filter(({ status }) => status === 'booked'),
  );
  const owed = works.filter(({ due }) => toHundredths(due) > 0);
  return {
    shifts: ahead.length,
    told: peopleIn(active),
    checkedIn: peopleIn(
      works.filter(({ attendance }) => attendance && !attendance.checkOutAt),
    ),
    owedTo: peopleIn(owed),
    amount: sumDecimals(owed.map(({ due }) => due)),
  };
}

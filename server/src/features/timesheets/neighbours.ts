import {
  type Day,
  DAY_MS,
  dayOf,
  enclosing,
  groupBy,
  type Interval,
  overtimeWeekOf,
  type PayPolicy,
  reachOf,
  toIso,
  toMs,
} from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { nameIfFew } from '../../platform/db/kept-plan';
import { timesheets } from './tables';
import { loadWork, type PayingAgency, type Work } from './work';

/** Enough of one person's work to price again all that a change can touch, which is their work from `first` to `last`. */
interface Neighbourhood {
  works: Work[];
  first: Day;
  last: Day;
  /** All work that reaches into this must be among `works`. */
  needed: Interval;
}

/** Where the work lies now, and where it lay when it was last priced. */
function extentOf(work: Work): Interval {
  const reach = reachOf(work);
  return enclosing(reach, work.stored?.reach ?? reach);
}

const holds = (outer: Interval, inner: Interval): boolean =>
  outer.start <= inner.start && inner.end <= outer.end;

/** Widens a range until no work lies partly in it. */
function widened(range: Interval, extents: readonly Interval[]): Interval {
  const wider = extents
    .filter(({ start, end }) => start < range.end && range.start < end)
    .reduce(enclosing, range);
  return holds(range, wider) ? range : widened(wider, extents);
}

/** A change touches what overlaps it, and those weeks. Pricing these in turn needs whatever overlaps them. */
function neighbourhoodOf(
  changed: readonly Work[],
  others: readonly Work[],
  { ruleSets, timezone }: PayPolicy,
): Neighbourhood {
  const works = [...changed, ...others];
  const extents = works.map(extentOf);
  const touched = widened(changed.map(extentOf).reduce(enclosing), extents);
  const firstDay = dayOf(touched.start, timezone);
  const lastDay = dayOf(touched.end, timezone);
  const first = overtimeWeekOf(ruleSets, firstDay)?.first ?? firstDay;
  const last = overtimeWeekOf(ruleSets, lastDay)?.last ?? lastDay;

  const repriced = works.filter(({ shift }) => {
    const day = dayOf(shift.callTime, timezone);
    return first <= day && day <= last;
  });
  // A day's margin holds those days in any zone.
  const days = { start: toMs(first) - DAY_MS, end: toMs(last) + 2 * DAY_MS };
  const overlapping = widened(
    repriced.map(extentOf).reduce(enclosing, touched),
    extents,
  );
  return { works, first, last, needed: enclosing(days, overlapping) };
}

/** Work that is new and has no hours or sums yet, as after a check-in, neither changes other work nor depends on it. */
function standsAlone(work: Work): boolean {
  const { decisions, adjustments, paymentLines } = work;
  return (
    !work.stored &&
    !work.attendance?.checkOutAt &&
    decisions.length + adjustments.length + paymentLines.length === 0
  );
}

function keysWithin(
  ranges: Map<string, Interval>,
  except: Map<string, Work[]>,
): SQL {
  const rows = Array.from(ranges, ([id, { start, end }]) => ({
    id,
    since: toIso(start),
    until: toIso(end),
    known: except.get(id)?.map(({ shiftId }) => shiftId),
  }));
  return sql`select near.* from json_to_recordset(${JSON.stringify(rows)}) person (id uuid, since timestamptz, until timestamptz, known uuid[]),
    lateral (
      select ${timesheets.talentId}, ${timesheets.shiftId} from ${timesheets}
      where ${timesheets.talentId} = person.id and ${timesheets.reachTo} > since and ${timesheets.reachFrom} < until
        and ${timesheets.shiftId} <> all(known)
      offset 0) near`;
}

/** One for each person whose work changed. It takes one query, unless overlaps lead on beyond the days first read. */
export async function loadNeighbourhoods(
  tx: Database,
  agency: PayingAgency,
  policy: PayPolicy,
  changed: readonly Work[],
): Promise<Neighbourhood[]> {
  const changedByPerson = groupBy(changed, work => work.talentId);
  const complete: Neighbourhood[] = [];
  const ranges = new Map<string, Interval>();
  for (const [talentId, own] of changedByPerson) {
    const alone = neighbourhoodOf(own, [], policy);
    if (own.every(standsAlone)) {
      complete.push(alone);
    } else {
      ranges.set(talentId, alone.needed);
    }
  }

  while (ranges.size > 0) {
    const planName = nameIfFew('work_nearby', ranges.size);
    const others = groupBy(
      await loadWork(tx, agency, keysWithin(ranges, changedByPerson), planName),
      work => work.talentId,
    );
    for (const [talentId, range] of ranges) {
      const neighbourhood = neighbourhoodOf(
        changedByPerson.get(talentId) ?? [],
        others.get(talentId) ?? [],
        policy,
      );
      if (holds(range, neighbourhood.needed)) {
        complete.push(neighbourhood);
        ranges.delete(talentId);
      } else {
        ranges.set(talentId, enclosing(range, neighbourhood.needed));
      }
    }
  }
  return complete;
}

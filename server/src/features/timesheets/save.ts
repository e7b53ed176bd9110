import {
  needsTimesheet,
  type PricedWork,
  priceTimesheets,
  reachOf,
  toIso,
} from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { insertRows } from '../../platform/db/insert-rows';
import { loadNeighbourhoods } from './neighbours';
import { timesheets } from './tables';
import { loadPolicy, type PayingAgency, type Work } from './work';

export type Priced = PricedWork<Work>;
type Row = typeof timesheets.$inferInsert;

function rowOf(agencyId: string, { work, sheet, owedLines }: Priced): Row {
  const reach = reachOf(work);
  return {
    ...sheet,
    agencyId,
    owedLines,
    talentId: work.talentId,
    shiftId: work.shiftId,
    note: work.note,
    decisions: work.decisions,
    accepted: work.accepted,
    cancellation: work.cancellation,
    carriedOver: work.carriedOver,
    onPayment: work.paymentLines.length > 0,
    reachFrom: toIso(reach.start),
    reachTo: toIso(reach.end),
  };
}

/** A row that would not change is left alone, so that no phone fetches it again and no `seen` goes stale. */
function upsert(rows: readonly Row[]): SQL {
  const names = Object.keys(rows[0] ?? {}).map(toSnakeCase);
  const columnsOf = (prefix: string): SQL =>
    sql.raw(`(${names.map(name => `${prefix}"${name}"`).join()})`);
  return sql`${insertRows(timesheets, rows)}
    on conflict on constraint timesheets_once do update set ${columnsOf('')} = ${columnsOf('excluded.')}
    where ${columnsOf('timesheets.')} is distinct from ${columnsOf('excluded.')}`;
}

/**
 * Prices this work, and all other work that it bears on, and stores their timesheets.
 * The people must be locked. It answers for this work alone, in the same order.
 */
export async function saveWork(
  tx: Database,
  agency: PayingAgency,
  changed: readonly Work[],
  now = Date.now(),
): Promise<Priced[]> {
  const policy = await loadPolicy(tx, agency);
  const isKept = (work: Work): boolean =>
    work.note !== null || needsTimesheet(work, policy, now);
  const neighbourhoods = await loadNeighbourhoods(
    tx,
    agency,
    policy,
    changed.filter(work => work.stored || isKept(work)),
  );
  const priced = neighbourhoods.flatMap(({ works, first, last }) =>
    priceTimesheets(works, policy, now).filter(
      ({ sheet }) => first <= sheet.workDate && sheet.workDate <= last,
    ),
  );

  const kept = priced.filter(({ work }) => isKept(work));
  if (kept.length > 0) {
    await tx.execute(upsert(kept.map(each => rowOf(agency.id, each))));
  }
  if (kept.length < priced.length) {
    const ids = priced
      .filter(({ work }) => !isKept(work))
      .flatMap(({ work }) => work.stored?.id ?? []);
    await tx.delete(timesheets).where(isAnyId(timesheets.id, ids));
  }

  const byWork = new Map(priced.map(each => [each.work, each]));
  return changed.flatMap(
    work => byWork.get(work) ?? priceTimesheets([work], policy, now),
  );
}

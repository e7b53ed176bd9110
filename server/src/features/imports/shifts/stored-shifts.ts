import type { Shift } from '@callmark/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { isAnyId } from '../../../platform/db/any-id';
import { batchesOf } from '../../../platform/db/batches';
import type { Database } from '../../../platform/db/database';
import { shiftJson } from '../../shifts/records';
import { shifts } from '../../shifts/tables';

interface Keys {
  ids: Iterable<string>;
  references: Iterable<string>;
  callTimes: Iterable<string>;
}

const KEYS_AT_ONCE = 5000;
const SHIFTS_AT_ONCE = 500;

/**
 * Each compares with a whole list, which PostgreSQL hashes if it uses no index. A join would
 * read all of the agency's shifts for each key, whenever the planner believed them few.
 */
const MATCHES: Record<keyof Keys, (keys: string[]) => SQL> = {
  ids: ids => isAnyId(shifts.id, ids),
  references: references =>
    sql`lower(${shifts.reference}) = any(lowercased(${sql.param(references)}::text[]))
      and ${shifts.reference} is not null`,
  callTimes(callTimes) {
    const minutes = callTimes.map(at => `${at.slice(0, 16)}Z`).sort();
    return sql`date_trunc('minute', ${shifts.callTime}) = any(${sql.param(minutes)}::timestamptz[])
      and ${shifts.callTime} >= ${minutes[0]}
      and ${shifts.callTime} < ${minutes.at(-1)}::timestamptz + interval '1 minute'`;
  },
};

/** The agency's shifts that have any of these ids, references or call times. */
export async function findShifts(
  tx: Database,
  agencyId: string,
  keys: Keys,
): Promise<Shift[]> {
  const isOwn = eq(shifts.agencyId, agencyId);
  const ids = new Set<string>();
  for (const kind of Object.keys(MATCHES) as (keyof Keys)[]) {
    for (const batch of batchesOf([...keys[kind]], KEYS_AT_ONCE)) {
      const rows = await tx
        .select({ id: shifts.id })
        .from(shifts)
        .where(and(isOwn, MATCHES[kind](batch)));
      rows.forEach(({ id }) => ids.add(id));
    }
  }

  const found: Shift[] = [];
  for (const batch of batchesOf([...ids], SHIFTS_AT_ONCE)) {
    const rows = await tx
      .select({ record: shiftJson })
      .from(shifts)
      .where(isAnyId(shifts.id, batch));
    found.push(...rows.map(({ record }) => record));
  }
  return found;
}

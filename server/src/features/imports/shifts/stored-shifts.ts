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

const MATCHES: Record<keyof Keys, SQL> = {
  ids: sql`${shifts.id} = key::uuid`,
  references: sql`lower(${shifts.reference}) = lower(key)`,
  callTimes: sql`${shifts.callTime} >= date_trunc('minute', key::timestamptz)
    and ${shifts.callTime} < date_trunc('minute', key::timestamptz) + interval '1 minute'`,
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
      // `offset 0` keeps it a look-up for each key, whatever the planner believes of the table's size.
      const { rows } = await tx.execute<{ id: string }>(
        sql`select found.id from unnest(${sql.param(batch)}::text[]) key,
          lateral (select ${shifts.id} from ${shifts} where ${and(isOwn, MATCHES[kind])} offset 0) found`,
      );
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

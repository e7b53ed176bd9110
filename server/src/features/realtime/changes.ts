import { and, getTableName, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../platform/db/database';
import {
  changedSinceMark,
  MARK_COLUMNS,
  readSinceOrAfresh,
} from '../../platform/lists/marks';
import { tombstones } from '../../platform/lists/tables';
import { agencies } from '../agencies/tables';
import { POLLED_KINDS } from '../notifications/notify';
import { notifications } from '../notifications/tables';
import { SYNCED_LISTS } from '../sync/lists';
import { talent } from '../talent/tables';

interface Changes {
  /** The `since` for next time. */
  asOf: string;
  /** Something changed that everyone at these agencies sees. */
  agencyIds: string[];
  /** One of these people's own records changed. */
  talentIds: string[];
}

const TABLES = Object.values(SYNCED_LISTS).map(list => list.table);

function changedIn(
  table: Record<'agencyId' | 'xid', AnyPgColumn>,
  owner: AnyPgColumn,
  condition?: SQL,
): SQL {
  const watched = sql`${table.agencyId} = any(${sql.placeholder('agencyIds')}::uuid[])`;
  return sql`select ${owner} from ${owner.table}
    where ${and(watched, changedSinceMark(table.xid), condition)}`;
}

const SHARED = [
  changedIn({ agencyId: agencies.id, xid: agencies.xid }, agencies.id),
  ...TABLES.filter(table => !table.talentId).map(table =>
    changedIn(table, table.agencyId),
  ),
];

const PERSONAL = [
  changedIn(talent, talent.id),
  changedIn(
    tombstones,
    tombstones.talentId,
    inArray(tombstones.tableName, TABLES.map(getTableName)),
  ),
  // Any other new notification goes out as an event of its own.
  changedIn(
    notifications,
    notifications.talentId,
    or(sql`${notifications.read}`, inArray(notifications.kind, POLLED_KINDS)),
  ),
  ...TABLES.flatMap(table =>
    table.talentId && table !== notifications
      ? changedIn(table, table.talentId)
      : [],
  ),
];

const idsOf = (queries: SQL[]): SQL<string[]> =>
  sql`array(${sql.join(queries, sql` union `)})`;

/**
 * Finds whose `/sync` has something new since a mark. It reads the stamps that triggers
 * put on every row, so it sees each write, whichever feature or process made it.
 */
export function createChangeReader(
  db: Database,
): (agencyIds: string[], since?: string) => Promise<Changes> {
  const statement = db
    .select({
      ...MARK_COLUMNS,
      agencyIds: idsOf(SHARED),
      talentIds: idsOf(PERSONAL),
    })
    .from(sql`(select) one_row`)
    .prepare('changes_for_phones');
  return async (agencyIds, since) => {
    const row = await readSinceOrAfresh(db, statement, { agencyIds }, since);
    // After a restore, anything may have changed.
    return row.afresh ? { ...row, agencyIds } : row;
  };
}

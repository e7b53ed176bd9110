import { and, eq, getTableName } from 'drizzle-orm';
import type { AgencyCaller, TalentCaller } from '../http/caller';
import { found, Refusal } from '../http/refusal';
import type { ListSpec } from '../lists/spec';
import { tombstones } from '../lists/tables';
import { inScope, scopedRow } from '../talent/ownership';
import { createOnce } from './create-once';
import type { Database } from './database';

// One record at a time, scoped as its list is: to the caller's agency and, for
// talent, to their own rows.

export type RecordKind<Item> = Pick<ListSpec<Item>, 'table' | 'json'>;

type Caller = AgencyCaller | TalentCaller;

function selectRecord<Item>(
  db: Database,
  { table, json }: RecordKind<Item>,
  caller: Caller,
  id: string,
): Promise<{ record: Item }[]> & {
  for: (lock: 'no key update') => Promise<{ record: Item }[]>;
} {
  return db
    .select({ record: json })
    .from(table)
    .where(scopedRow(table, caller, id));
}

export async function readRecord<Item>(
  db: Database,
  kind: RecordKind<Item>,
  caller: Caller,
  id: string,
): Promise<Item> {
  return found(await selectRecord(db, kind, caller, id)).record;
}

/** Nobody else can change or delete the record until the transaction ends. */
export async function lockRecord<Item>(
  tx: Database,
  kind: RecordKind<Item>,
  caller: Caller,
  id: string,
): Promise<Item> {
  return found(await selectRecord(tx, kind, caller, id).for('no key update'))
    .record;
}

/** `createOnce` in a transaction. A late repeat does not bring back what has since been deleted. */
export function createRecord<Item>(
  db: Database,
  kind: RecordKind<Item>,
  caller: Caller,
  id: string | undefined,
  insert: (tx: Database) => Promise<{ record: Item }[]>,
): Promise<Item> {
  async function create(tx: Database): Promise<Item> {
    const { record } = found(await insert(tx));
    // Asked after the insert, which waits for a deletion that is under way.
    const deletions =
      id &&
      (await tx.$count(
        tombstones,
        and(
          eq(tombstones.recordId, id),
          eq(tombstones.tableName, getTableName(kind.table)),
          inScope(tombstones, caller),
        ),
      ));
    if (deletions) {
      throw new Refusal('since_deleted');
    }
    return record;
  }

  return createOnce(
    id,
    () => db.transaction(create),
    stored => selectRecord(db, kind, caller, stored),
  );
}

import { and, eq, getTableName } from 'drizzle-orm';
import type { Caller } from '../caller';
import { createOnce } from '../db/create-once';
import type { Database } from '../db/database';
import { inScope, scopedRow } from '../db/scope';
import { found, Refusal } from '../refusal';
import type { ListSpec } from './spec';
import { tombstones } from './tables';

// One record at a time, scoped as its list is: to the caller's agency and, for
// talent, to their own rows.

export type RecordKind<Item> = Pick<ListSpec<Item>, 'table' | 'json'>;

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

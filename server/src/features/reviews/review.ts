import type { Cause, NotificationDetails, Review } from '@callmark/contract';
import { and, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { type BulkOutcome, onlyItem } from '../../platform/http/bulk';
import type { RecordKind } from '../../platform/lists/records';
import type { ListedTable } from '../../platform/lists/spec';
import { audit } from '../audit/audit';
import { type Notice, notify } from '../notifications/notify';
import { lockPeople } from '../talent/lock';

interface Reviewed {
  id: string;
  talentId: string;
  updatedAt: string;
  reviewerNote: string | null;
  shiftId?: string | null;
  editedAt?: string | null;
}

interface Outcome {
  verdict: Review['status'];
  note: string | null;
}

/** Something that talent send in, and the agency approves or rejects. */
export interface Reviewable<Item> extends RecordKind<Item> {
  /** As the audit trail calls it. */
  name: string;
  table: ListedTable &
    Record<'talentId' | 'status' | 'reviewerNote' | 'reviewedAt', AnyPgColumn>;
  /** Why a row cannot take the verdict that is being given to all of `ids`. */
  whyNot?: (verdict: Review['status'], ids: string[]) => SQL<Cause | null>;
  /** Further columns that a rejection sets. */
  onRejection?: Partial<Item>;
  notificationFor: (
    record: Item,
    outcome: Outcome,
    tx: Database,
    /** Every record that is being decided with it. */
    all: readonly Item[],
  ) => NotificationDetails | Promise<NotificationDetails>;
}

/** Any further field is a correction to the record. */
interface BulkReview extends Omit<Review, 'seen'> {
  ids: string[];
  seen: Record<string, string | undefined>;
}

interface Stored<Item> {
  record: Item;
  /** A document's stored status differs from its record's once it has expired. */
  status: string;
  obstacle: Cause | null;
}

/** Booking locks the person too, so it never reads time off or a licence that is being decided. */
async function lockForReview<Item extends Reviewed>(
  tx: Database,
  { table, json, whyNot }: Reviewable<Item>,
  caller: AgencyCaller,
  { ids, status }: BulkReview,
): Promise<Map<string, Stored<Item>>> {
  const named = and(isAnyId(table.id, ids), inScope(table, caller));
  const owners = await tx
    .selectDistinct({ id: sql<string>`${table.talentId}` })
    .from(table)
    .where(named);
  await lockPeople(
    tx,
    caller.agency.id,
    owners.map(({ id }) => id),
  );
  // A statement of its own, so that the next sees all that the lock waited for.
  await tx
    .select({ id: table.id })
    .from(table)
    .where(named)
    .orderBy(table.id)
    .for('no key update');
  const rows = await tx
    .select({
      record: json,
      status: sql<string>`${table.status}`,
      obstacle: sql<Cause | null>`${whyNot?.(status, ids) ?? sql`null`}`,
    })
    .from(table)
    .where(named);
  return new Map(rows.map(row => [row.record.id, row]));
}

/** Null when the decision can be stored. A retry is a `repeat`, although its own first try has made `seen` stale. */
function whyNotDecide(
  { record, status, obstacle }: Stored<Reviewed>,
  decision: object,
  seen: string | undefined,
): Cause | 'repeat' | null {
  if (record.editedAt && !(seen && seen >= record.editedAt)) {
    return seen ? 'changed' : 'expense_edited';
  }
  const standing = new Map<string, unknown>(
    Object.entries({
      ...record,
      status: status === 'paid' ? 'approved' : status,
    }),
  );
  if (Object.entries(decision).every(([key, to]) => standing.get(key) === to)) {
    return 'repeat';
  }
  return seen && seen !== record.updatedAt ? 'changed' : obstacle;
}

/**
 * The same verdict and note again change nothing and tell nobody, so a retry is
 * safe. Anything else is a new decision, which replaces the last.
 */
export function reviewAll<Item extends Reviewed>(
  db: Database,
  kind: Reviewable<Item>,
  caller: AgencyCaller,
  request: BulkReview,
): Promise<BulkOutcome<Item>> {
  const { ids, seen, ...decision } = request;
  const { reviewerNote: note, ...audited } = decision;
  const outcome = { verdict: decision.status, note };

  return db.transaction(async tx => {
    const stored = await lockForReview(tx, kind, caller, request);
    const skipped: BulkOutcome<Item>['skipped'] = [];
    const items = new Map<string, Item>();
    const undecided: string[] = [];
    for (const id of ids) {
      const row = stored.get(id);
      const cause = row ? whyNotDecide(row, decision, seen[id]) : 'not_found';
      if (cause && cause !== 'repeat') {
        skipped.push({ id, cause });
      } else if (row) {
        items.set(id, row.record);
      }
      if (!cause) {
        undecided.push(id);
      }
    }

    const rows = await tx
      .update(kind.table)
      .set({
        ...decision,
        ...(decision.status === 'rejected' && kind.onRejection),
        reviewedAt: sql`clock_timestamp()`,
      })
      .where(isAnyId(kind.table.id, undecided))
      .returning({ record: kind.json });
    const decided = rows.map(({ record }) => record);
    const notices: Notice[] = [];
    for (const record of decided) {
      items.set(record.id, record);
      notices.push({
        recordId: record.id,
        talentId: record.talentId,
        shiftId: record.shiftId ?? null,
        details: await kind.notificationFor(record, outcome, tx, decided),
      });
    }
    await notify(tx, caller.agency, notices);
    await audit(
      tx,
      caller,
      decided.map(({ id, talentId, shiftId }) => ({
        action: `${kind.name}.reviewed`,
        recordId: id,
        talentId,
        shiftId,
        before: { ...stored.get(id)?.record, status: stored.get(id)?.status },
        after: audited,
      })),
    );
    return { items: [...items.values()], skipped };
  });
}

export async function review<Item extends Reviewed>(
  db: Database,
  kind: Reviewable<Item>,
  {
    caller,
    params: { id },
    body,
  }: { caller: AgencyCaller; params: { id: string }; body: Review },
): Promise<Item> {
  const request = { ...body, ids: [id], seen: { [id]: body.seen } };
  return onlyItem(await reviewAll(db, kind, caller, request));
}

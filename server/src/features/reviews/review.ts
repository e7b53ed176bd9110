import type { NotificationDetails, Review } from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { scopedRow } from '../../platform/db/scope';
import type { RecordKind } from '../../platform/lists/records';
import type { ListedTable } from '../../platform/lists/spec';
import { found } from '../../platform/refusal';
import { audit } from '../audit/audit';
import { notify } from '../notifications/notify';

interface Reviewed {
  id: string;
  talentId: string;
  shiftId?: string | null;
  reviewerNote: string | null;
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
    Record<'status' | 'reviewerNote' | 'reviewedAt', AnyPgColumn>;
  /** Runs with the record locked, and refuses if its review can no longer change. */
  guard?: (tx: Database, record: Item) => Promise<void>;
  notificationFor: (
    record: Item,
    outcome: Outcome,
    tx: Database,
  ) => NotificationDetails | Promise<NotificationDetails>;
}

/**
 * The same verdict and note again change nothing and tell nobody, so a retry is
 * safe. Anything else is a new decision, which replaces the last.
 */
export function review<Item extends Reviewed>(
  db: Database,
  { name, table, json, guard, notificationFor }: Reviewable<Item>,
  {
    caller,
    params,
    body,
  }: { caller: AgencyCaller; params: { id: string }; body: Review },
): Promise<Item> {
  return db.transaction(async tx => {
    const { stored, status } = found(
      await tx
        .select({ stored: json, status: sql<string>`${table.status}` })
        .from(table)
        .where(scopedRow(table, caller, params.id))
        .for('no key update'),
    );
    const verdict = status === 'paid' ? 'approved' : status;
    if (verdict === body.status && stored.reviewerNote === body.reviewerNote) {
      return stored;
    }
    await guard?.(tx, stored);

    const { record } = found(
      await tx
        .update(table)
        .set({ ...body, reviewedAt: sql`clock_timestamp()` })
        .where(eq(table.id, stored.id))
        .returning({ record: json }),
    );
    const subject = {
      recordId: record.id,
      talentId: record.talentId,
      shiftId: record.shiftId ?? null,
    };
    const outcome = { verdict: body.status, note: body.reviewerNote };
    await notify(tx, caller.agency, [
      { ...subject, details: await notificationFor(record, outcome, tx) },
    ]);
    await audit(tx, caller, [
      {
        ...subject,
        action: `${name}.reviewed`,
        before: { status },
        after: { status: body.status },
      },
    ]);
    return record;
  });
}

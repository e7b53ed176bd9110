import { type Expense, similarExpense } from '@callmark/contract';
import { and, eq, lt, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../platform/db/database';
import { Refusal } from '../../platform/refusal';
import { digestOf } from '../media/digests';
import { media } from '../media/tables';
import { expenses } from './tables';

type Draft = Pick<Expense, 'id' | 'talentId' | 'date' | 'amount' | 'currency'>;

function sameDateAndAmount(
  tx: Database,
  draft: Draft,
  among?: SQL,
): Promise<(typeof expenses.$inferSelect)[]> {
  return tx
    .select()
    .from(expenses)
    .where(
      and(
        eq(expenses.talentId, draft.talentId),
        eq(expenses.date, draft.date),
        eq(expenses.amount, draft.amount),
        eq(expenses.currency, draft.currency),
        ne(expenses.id, draft.id),
        among,
      ),
    )
    .orderBy(expenses.createdAt);
}

/**
 * Refuses an expense that repeats another's receipt, date and amount, and
 * otherwise gives the id of one that it only looks like. Lock the person first.
 */
export async function findLookalike(
  tx: Database,
  mediaDir: string,
  draft: Draft & Pick<Expense, 'receiptKey'>,
): Promise<string | null> {
  const others = await sameDateAndAmount(tx, draft);
  if (others.length === 0) {
    return null;
  }
  const digest = await digestOf(tx, mediaDir, draft.receiptKey);
  for (const { receiptKey, status } of others) {
    // A rejected one's digest is stored too, for `hasTwin`.
    const isSame =
      receiptKey !== null &&
      digest === (await digestOf(tx, mediaDir, receiptKey));
    if (isSame && status !== 'rejected') {
      throw new Refusal('duplicate_expense');
    }
  }
  return similarExpense(draft, others)?.id ?? null;
}

/** After an expense is edited or deleted, those that looked like it may look like another, or like none. */
export async function refreshLookalikes(
  tx: Database,
  { id, talentId }: Draft,
): Promise<void> {
  const marked = await tx
    .select()
    .from(expenses)
    .where(and(eq(expenses.talentId, talentId), eq(expenses.similarToId, id)));
  for (const expense of marked) {
    const isEarlier = lt(expenses.createdAt, expense.updatedAt);
    const others = await sameDateAndAmount(tx, expense, isEarlier);
    const similarToId = similarExpense(expense, others)?.id ?? null;
    if (similarToId !== id) {
      await tx
        .update(expenses)
        .set({ similarToId })
        .where(eq(expenses.id, expense.id));
    }
  }
}

const twin = alias(expenses, 'twin');

/** Whether another expense for which `counts` holds is its copy or its original, or has the same receipt, date and amount. */
export function hasTwin(counts: (other: typeof twin) => SQL): SQL {
  const [own, theirs] = [expenses, twin].map(
    ({ talentId, date, amount, currency, receiptKey }) =>
      sql`(${talentId}, ${date}, ${amount}, ${currency},
        (select ${media.sha256} from ${media} where ${media.key} = ${receiptKey}))`,
  );
  const links = [
    sql`${theirs} = ${own} and ${twin.id} <> ${expenses.id}`,
    eq(twin.replacesId, expenses.id),
    eq(twin.id, expenses.replacesId),
  ].map(
    link =>
      sql`exists (select from ${expenses} ${twin} where ${link} and ${counts(twin)})`,
  );
  return sql`(${sql.join(links, sql` or `)})`;
}

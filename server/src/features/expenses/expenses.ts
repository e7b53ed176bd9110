import { randomUUID } from 'node:crypto';
import {
  type BodyOf,
  type endpoints,
  type Expense,
  expenseChangesSchema,
  pastDayFault,
  whyNotChangeExpense,
} from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { ownerOf } from '../../platform/db/scope';
import {
  createRecord,
  lockRecord,
  readRecord,
} from '../../platform/lists/records';
import { found, refuseField, refuseIf } from '../../platform/refusal';
import { audit, type Change } from '../audit/audit';
import { releaseFile, requireOwnFiles } from '../media/own-files';
import { shiftList } from '../shifts/records';
import { lockPerson } from '../talent/lock';
import { amountOf } from './amount';
import { findLookalike, refreshLookalikes } from './lookalikes';
import { expenseJson, expenseList } from './records';
import { expenses } from './tables';

type Changes = BodyOf<typeof endpoints.editExpense>;

const EDITABLE = expenseChangesSchema.keyof().options;

/** Later than every version before this one, and no later than this one's `updatedAt`. */
const EDITED_AT = sql`greatest(clock_timestamp(), ${expenses.updatedAt} + interval '1 millisecond')`;

async function check(
  tx: Database,
  caller: TalentCaller,
  { date, shiftId, receiptKey }: Changes,
): Promise<void> {
  refuseField('date', pastDayFault(date, caller.agency.timezone, Date.now()));
  if (shiftId) {
    await readRecord(tx, shiftList, caller, shiftId);
  }
  await requireOwnFiles(tx, caller, [receiptKey], 'photo');
}

/** Lock the person first. */
async function checkReplaceable(
  tx: Database,
  caller: TalentCaller,
  id: string,
): Promise<void> {
  const { status } = await lockRecord(tx, expenseList, caller, id);
  refuseIf(status === 'rejected' ? null : 'expense_not_rejected');
  const copies = await tx.$count(expenses, eq(expenses.replacesId, id));
  refuseIf(copies > 0 ? 'expense_already_copied' : null);
}

export function createExpense(
  { db, settings }: Context,
  caller: TalentCaller,
  expense: BodyOf<typeof endpoints.createExpense>,
): Promise<Expense> {
  const { id = randomUUID(), currency = caller.agency.currency } = expense;
  return createRecord(db, expenseList, caller, expense.id, async tx => {
    await lockPerson(tx, caller.talentId);
    await check(tx, caller, expense);
    if (expense.replacesId) {
      await checkReplaceable(tx, caller, expense.replacesId);
    }
    const amount = await amountOf(tx, caller.agency, { ...expense, currency });
    const draft = { ...expense, ...ownerOf(caller), id, currency, amount };
    const similarToId = await findLookalike(tx, settings.MEDIA_DIR, draft);
    return tx
      .insert(expenses)
      .values({ ...draft, similarToId })
      .returning({ record: expenseJson });
  });
}

async function lockUnreviewed(
  tx: Database,
  caller: TalentCaller,
  id: string,
): Promise<Expense> {
  await lockPerson(tx, caller.talentId);
  const expense = await lockRecord(tx, expenseList, caller, id);
  refuseIf(whyNotChangeExpense(expense));
  return expense;
}

/** An amount or a category given without the distance takes its place. */
function withChanges(before: Expense, changes: Changes): Expense {
  const draft = { ...before, ...changes };
  const isReplaced =
    changes.distance === undefined &&
    (draft.amount !== before.amount || draft.category !== before.category);
  return isReplaced ? { ...draft, distance: null } : draft;
}

/** The trail outlives erasure, so it only says that the note or the receipt changed. */
function editOf(before: Expense, after: Expense): Change {
  const { shiftId, category, amount, currency, date, distance } = after;
  return {
    action: 'expense.edited',
    recordId: after.id,
    talentId: after.talentId,
    shiftId,
    before,
    after: {
      shiftId,
      category,
      amount,
      currency,
      date,
      distance,
      noteChanged: after.note !== before.note || undefined,
      receiptChanged: after.receiptKey !== before.receiptKey || undefined,
    },
  };
}

/** An edit that changes nothing leaves the expense as the agency last saw it. */
export function editExpense(
  { db, settings }: Context,
  caller: TalentCaller,
  id: string,
  changes: Changes,
): Promise<Expense> {
  return db.transaction(async tx => {
    const before = await lockUnreviewed(tx, caller, id);
    await check(tx, caller, changes);
    const draft = withChanges(before, changes);
    const differsIn = (...fields: (keyof Changes)[]): boolean =>
      fields.some(field => draft[field] !== before[field]);

    if (draft.distance) {
      draft.amount = differsIn('distance', 'date', 'category', 'currency')
        ? await amountOf(tx, caller.agency, draft)
        : before.amount;
    }
    if (!differsIn(...EDITABLE)) {
      return before;
    }
    if (differsIn('date', 'amount', 'currency', 'receiptKey')) {
      draft.similarToId = await findLookalike(tx, settings.MEDIA_DIR, draft);
    }
    const { record } = found(
      await tx
        .update(expenses)
        .set({ ...draft, editedAt: EDITED_AT })
        .where(eq(expenses.id, id))
        .returning({ record: expenseJson }),
    );
    if (differsIn('receiptKey')) {
      await releaseFile(tx, before.receiptKey);
    }
    await refreshLookalikes(tx, record);
    await audit(tx, caller, [editOf(before, record)]);
    return record;
  });
}

export function deleteExpense(
  db: Database,
  caller: TalentCaller,
  id: string,
): Promise<void> {
  return db.transaction(async tx => {
    const expense = await lockUnreviewed(tx, caller, id);
    await tx.delete(expenses).where(eq(expenses.id, id));
    await releaseFile(tx, expense.receiptKey);
    await refreshLookalikes(tx, expense);
  });
}

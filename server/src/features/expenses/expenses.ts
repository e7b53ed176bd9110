import {
  type BodyOf,
  type endpoints,
  type Expense,
  pastDayFault,
  whyNotChangeExpense,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { ownerOf } from '../../platform/db/scope';
import {
  createRecord,
  lockRecord,
  readRecord,
} from '../../platform/lists/records';
import { found, refuseField, refuseIf } from '../../platform/refusal';
import { releaseFile, requireOwnFiles } from '../media/own-files';
import { shiftList } from '../shifts/records';
import { expenseJson, expenseList } from './records';
import { expenses } from './tables';

type Changes = BodyOf<typeof endpoints.editExpense>;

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

export function createExpense(
  db: Database,
  caller: TalentCaller,
  expense: BodyOf<typeof endpoints.createExpense>,
): Promise<Expense> {
  return createRecord(db, expenseList, caller, expense.id, async tx => {
    await check(tx, caller, expense);
    const currency = expense.currency ?? caller.agency.currency;
    return tx
      .insert(expenses)
      .values({ ...expense, ...ownerOf(caller), currency })
      .returning({ record: expenseJson });
  });
}

export function editExpense(
  db: Database,
  caller: TalentCaller,
  id: string,
  changes: Changes,
): Promise<Expense> {
  return db.transaction(async tx => {
    const before = await lockRecord(tx, expenseList, caller, id);
    refuseIf(whyNotChangeExpense(before));
    await check(tx, caller, changes);
    const { record } = found(
      await tx
        .update(expenses)
        .set({ ...changes, updatedAt: NOW })
        .where(eq(expenses.id, id))
        .returning({ record: expenseJson }),
    );
    if (record.receiptKey !== before.receiptKey) {
      await releaseFile(tx, before.receiptKey);
    }
    return record;
  });
}

export function deleteExpense(
  db: Database,
  caller: TalentCaller,
  id: string,
): Promise<void> {
  return db.transaction(async tx => {
    const expense = await lockRecord(tx, expenseList, caller, id);
    refuseIf(whyNotChangeExpense(expense));
    await tx.delete(expenses).where(eq(expenses.id, id));
    await releaseFile(tx, expense.receiptKey);
  });
}

import {
  type BodyOf,
  type endpoints,
  type Expense,
  pastDayFault,
  whyNotChangeClaim,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import { NOW } from '../db/columns';
import type { Database } from '../db/database';
import { createRecord, lockRecord, readRecord } from '../db/scoped';
import type { TalentCaller } from '../http/caller';
import { found, refuseField, refuseIf } from '../http/refusal';
import { releaseFile, requireOwnFiles } from '../media/own-files';
import { shiftList } from '../shifts/records';
import { ownerOf } from '../talent/ownership';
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

export function createClaim(
  db: Database,
  caller: TalentCaller,
  claim: BodyOf<typeof endpoints.createExpense>,
): Promise<Expense> {
  return createRecord(db, expenseList, caller, claim.id, async tx => {
    await check(tx, caller, claim);
    const currency = claim.currency ?? caller.agency.currency;
    return tx
      .insert(expenses)
      .values({ ...claim, ...ownerOf(caller), currency })
      .returning({ record: expenseJson });
  });
}

export function editClaim(
  db: Database,
  caller: TalentCaller,
  id: string,
  changes: Changes,
): Promise<Expense> {
  return db.transaction(async tx => {
    const before = await lockRecord(tx, expenseList, caller, id);
    refuseIf(whyNotChangeClaim(before));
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

export function deleteClaim(
  db: Database,
  caller: TalentCaller,
  id: string,
): Promise<void> {
  return db.transaction(async tx => {
    const claim = await lockRecord(tx, expenseList, caller, id);
    refuseIf(whyNotChangeClaim(claim));
    await tx.delete(expenses).where(eq(expenses.id, id));
    await releaseFile(tx, claim.receiptKey);
  });
}

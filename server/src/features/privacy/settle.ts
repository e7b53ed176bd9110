import {
  dayOf,
  LIMITS,
  owedAt,
  payableHours,
  type Settlement,
} from '@callmark/contract';
import { and, eq, inArray, not } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { expenses } from '../expenses/tables';
import { addPayments, type DraftLine } from '../payments/add-payments';
import { shiftOutcome } from '../payments/pay-run';
import {
  isExpenseOnPayment,
  unpaidWork,
  type WorkedShift,
} from '../payments/unpaid';

const ALL_TIME = {
  periodStart: '1970-01-01',
  periodEnd: `${LIMITS.latestYear}-12-31`,
};

type Undecided = Settlement['undecided'][number];

/** The nameless figures from which held work can still be decided. */
function figuresOf({
  work,
  lines,
}: WorkedShift): Pick<Undecided, 'clockedHours' | 'queriedHours' | 'amount'> {
  const open = work.queries.find(({ status }) => status === 'open');
  const hours = open?.hours ?? payableHours(work);
  return {
    clockedHours: work.attendance?.hours ?? null,
    queriedHours: open?.hours ?? null,
    amount: hours && owedAt(work.shift, hours, lines),
  };
}

/**
 * Before a person's records go, puts all that is owed on pending payments, and
 * lists the sums that the agency had yet to decide. Call `lockPayroll` first.
 */
export async function settle(
  tx: Database,
  caller: AgencyCaller,
  talentId: string,
): Promise<Settlement> {
  const { agency } = caller;
  const owed: (DraftLine & { currency: string })[] = [];
  const undecided: Undecided[] = [];

  for (const worked of await unpaidWork(tx, agency, ALL_TIME, talentId)) {
    const { shiftId, line, hold } = shiftOutcome(worked, String);
    const { currency } = agency;
    if (hold) {
      undecided.push({ code: hold, shiftId, currency, ...figuresOf(worked) });
    } else if (line) {
      owed.push({ ...line, shiftId, currency });
    }
  }

  const unpaid = await tx
    .select()
    .from(expenses)
    .where(
      and(
        eq(expenses.talentId, talentId),
        inArray(expenses.status, ['submitted', 'approved']),
        not(isExpenseOnPayment),
      ),
    )
    .orderBy(expenses.createdAt)
    .for('update');
  for (const { id, status, shiftId, amount, currency } of unpaid) {
    if (status === 'approved') {
      owed.push({ expenseId: id, description: '', amount, currency });
    } else {
      undecided.push({
        code: 'unreviewed_claim',
        shiftId,
        clockedHours: null,
        queriedHours: null,
        amount,
        currency,
      });
    }
  }

  const today = dayOf(Date.now(), agency.timezone);
  const added = await addPayments(
    tx,
    caller,
    Array.from(new Set(owed.map(line => line.currency)), currency => ({
      talentId,
      currency,
      periodStart: today,
      periodEnd: today,
      payDate: null,
      lines: owed.filter(line => line.currency === currency),
    })),
  );
  return { paymentIds: added.map(({ record }) => record.id), undecided };
}

import {
  dayOf,
  LIMITS,
  owedAt,
  payableHours,
  type Settlement,
} from '@callmark/contract';
import { and, eq, inArray, not } from 'drizzle-orm';
import type { Database } from '../db/database';
import { expenses } from '../expenses/tables';
import type { AgencyRules } from '../http/caller';
import { addPayments, type DraftLine } from '../payments/ledger';
import { settleShift } from '../payments/pay-run';
import {
  isClaimOnPayment,
  type WorkedShift,
  workToSettle,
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
 * lists the sums that the agency had yet to decide. Lock the ledger first.
 */
export async function settle(
  tx: Database,
  agency: AgencyRules,
  talentId: string,
): Promise<Settlement> {
  const owed: (DraftLine & { currency: string })[] = [];
  const undecided: Undecided[] = [];

  for (const worked of await workToSettle(tx, agency, ALL_TIME, talentId)) {
    const { shiftId, line, hold } = settleShift(worked, String);
    const { currency } = agency;
    if (hold) {
      undecided.push({ code: hold, shiftId, currency, ...figuresOf(worked) });
    } else if (line) {
      owed.push({ ...line, shiftId, currency });
    }
  }

  const claims = await tx
    .select()
    .from(expenses)
    .where(
      and(
        eq(expenses.talentId, talentId),
        inArray(expenses.status, ['submitted', 'approved']),
        not(isClaimOnPayment),
      ),
    )
    .orderBy(expenses.createdAt)
    .for('update');
  for (const { id, status, shiftId, amount, currency } of claims) {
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
    agency,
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

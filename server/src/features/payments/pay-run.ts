import {
  type agencyEndpoints,
  type BodyOf,
  createFormat,
  type Day,
  dayOf,
  type Expense,
  type Format,
  type HoldReason,
  memoize,
  payableHours,
  type PayRun,
  stillOwed,
  whyStillHeld,
} from '@callmark/contract';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { addPayments, type DraftLine, lockPayroll } from './add-payments';
import {
  lockUnpaidExpenses,
  type UnpaidExpense,
  unpaidWork,
  type WorkedShift,
} from './unpaid';

const SKIP_SENTENCES: Record<PayRun['skipped'][number]['code'], string> = {
  missing_check_out:
    'There is no check-out. Review the attendance to set its hours.',
  open_query: 'A query about these hours is open. Approve or reject it.',
  flagged: 'The check-in is flagged. Review the attendance to set its hours.',
  overrun:
    'The clocked time is over half an hour longer than the shift. Review the attendance to set its hours.',
  other_currency:
    'The claim is in another currency. Record a payment for it in that currency.',
  earlier_period:
    'This is still unpaid from before the period. Run pay for a period that includes its date.',
};

const EXPENSE_NAMES: Record<Expense['category'], string> = {
  travel: 'Travel claim',
  meals: 'Meals claim',
  parking: 'Parking claim',
  other: 'Claim',
};

/** What a run does about one shift or expense: pays it, holds it, or neither when nothing is owed. */
interface Outcome {
  talentId: string;
  shiftId: string | null;
  expenseId: string | null;
  line?: DraftLine;
  hold?: HoldReason;
}

export function shiftOutcome(
  { talentId, shiftId, title, work, lines }: WorkedShift,
  dateOf: (instant: string) => string,
): Outcome {
  const subject = { talentId, shiftId, expenseId: null };
  const amount = stillOwed(work, lines);
  const correction = lines.length > 0;
  const hold = whyStillHeld(work, lines);
  if (hold) {
    return { ...subject, hold };
  }
  if (amount === null) {
    return subject;
  }
  const description = `${title}, ${dateOf(work.shift.callTime)}${correction ? ' (correction)' : ''}`;
  return {
    ...subject,
    line: {
      description,
      amount,
      correction,
      hours: payableHours(work) ?? '0.00',
    },
  };
}

function expenseOutcome(
  expense: UnpaidExpense,
  currency: string,
  format: Format,
): Outcome {
  const subject = {
    talentId: expense.talentId,
    shiftId: null,
    expenseId: expense.id,
  };
  if (expense.currency !== currency) {
    return { ...subject, hold: 'other_currency' };
  }
  const description = `${EXPENSE_NAMES[expense.category]}, ${format.day(expense.date)}`;
  return { ...subject, line: { description, amount: expense.amount } };
}

/**
 * Makes one pending payment for each person who is owed something. Whatever is
 * left unpaid up to the period's end is named, by this run and every later one.
 */
export function runPay(
  db: Database,
  caller: AgencyCaller,
  period: BodyOf<typeof agencyEndpoints.runPay>,
): Promise<PayRun> {
  const { agency } = caller;
  const { currency } = agency;
  const format = createFormat('en', agency.timezone);
  const dateOf = memoize((instant: string) => format.date(instant));
  const dayAt = memoize((instant: string) => dayOf(instant, agency.timezone));
  // A correction belongs to whichever run comes next.
  const isOverdue = (line: DraftLine | undefined, date: Day): boolean =>
    line !== undefined && !line.correction && date < period.periodStart;

  return db.transaction(async tx => {
    await lockPayroll(tx, agency);
    const worked = await unpaidWork(tx, agency, period);
    const expenses = await lockUnpaidExpenses(tx, agency, period);

    const skipped: PayRun['skipped'] = [];
    const linesByTalent = new Map<string, DraftLine[]>();
    for (const { talentId, date, line, hold, ...source } of [
      ...worked.map(shift => ({
        ...shiftOutcome(shift, dateOf),
        date: dayAt(shift.work.shift.callTime),
      })),
      ...expenses.map(expense => ({
        ...expenseOutcome(expense, currency, format),
        date: expense.date,
      })),
    ]) {
      const code = isOverdue(line, date) ? 'earlier_period' : hold;
      if (code) {
        const reason = SKIP_SENTENCES[code];
        skipped.push({ talentId, ...source, date, code, reason });
      } else if (line) {
        const lines = linesByTalent.get(talentId) ?? [];
        lines.push({ ...line, ...source });
        linesByTalent.set(talentId, lines);
      }
    }

    const added = await addPayments(
      tx,
      caller,
      Array.from(linesByTalent, ([talentId, lines]) => ({
        ...period,
        talentId,
        currency,
        lines,
      })),
    );
    return { items: added.map(({ record }) => record), skipped };
  });
}

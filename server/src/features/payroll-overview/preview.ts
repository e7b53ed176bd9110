import {
  type agencyEndpoints,
  type NamedPayLine,
  type PayFigures,
  type PayPreview,
  type PersonsPay,
  type QueryOf,
  subtractDecimals,
  sumDecimals,
} from '@callmark/contract';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { readRecord } from '../../platform/lists/records';
import { type Outstanding, readOutstanding } from '../payments/outstanding';
import { digestOf, isEarlier, planRun } from '../payments/plan';
import { talent } from '../talent/tables';
import { BY_NAME, PAYEE } from '../timesheet-overview/records';
import { catchUpTimesheets } from '../timesheets/catch-up';

type Query = QueryOf<typeof agencyEndpoints.previewPay>;

const HELD_SHOWN = 200;

function amountOf(items: readonly { amount: string }[]): string {
  return sumDecimals(items.map(({ amount }) => amount));
}

function figuresOf(items: readonly Outstanding[]): PayFigures {
  const lines = items.flatMap(item => item.lines);
  const gross = amountOf(lines);
  const expenses = amountOf(lines.filter(({ expenseId }) => expenseId));
  const basic = lines.filter(({ element }) => element === 'basic');
  return {
    hours: sumDecimals(basic.map(({ hours }) => hours ?? '0')),
    wages: subtractDecimals(gross, expenses),
    expenses,
    gross,
  };
}

/** The run's own plan, added up by person. */
export async function previewPay(
  db: Database,
  { agency }: AgencyCaller,
  query: Query,
): Promise<PayPreview> {
  await catchUpTimesheets(db, { agencyId: agency.id });
  const outstanding = await readOutstanding(db, agency, query.periodEnd);
  const plan = planRun(outstanding, query);
  const held = plan.skipped.flatMap(({ item, code }) =>
    code === 'earlier_period' || item.isRunning ? [] : { item, code },
  );
  const shown = held.slice(0, HELD_SHOWN);
  const earlier = outstanding.filter(
    item => !item.hold && isEarlier(item, query),
  );

  const { id, firstName, lastName, payrollRef } = talent;
  const people = await db
    .select({ id, firstName, lastName, payrollRef })
    .from(talent)
    .where(
      isAnyId(id, [
        ...plan.due.keys(),
        ...shown.map(({ item }) => item.talentId),
      ]),
    )
    .orderBy(BY_NAME.by, id);
  const byId = new Map(people.map(person => [person.id, person]));

  return {
    totals: figuresOf([...plan.due.values()].flat()),
    payees: people.flatMap(person => {
      const items = plan.due.get(person.id);
      const corrected = Boolean(
        items?.some(({ lines }) => lines[0]?.correction),
      );
      return items ? { ...figuresOf(items), person, corrected } : [];
    }),
    held: shown.flatMap(({ item, code }) => {
      const {
        talentId,
        shiftId,
        timesheetId,
        expenseId,
        date,
        amount,
        shiftTitle,
      } = item;
      const person = byId.get(talentId);
      const currency = item.expense?.currency ?? agency.currency;
      return person
        ? {
            talentId,
            shiftId,
            timesheetId,
            expenseId,
            date,
            amount,
            code,
            person,
            shiftTitle,
            currency,
          }
        : [];
    }),
    heldCount: held.length,
    working: outstanding.filter(({ isRunning }) => isRunning).length,
    earlier: { count: earlier.length, amount: amountOf(earlier) },
    digest: digestOf(plan),
  };
}

function namedLinesOf({
  lines,
  shiftId,
  shiftTitle,
  expense,
  date,
}: Outstanding): NamedPayLine[] {
  return lines.map(line => ({
    kind: line.element ?? 'expense',
    name: line.name ?? line.description,
    hours: line.hours ?? null,
    rate: line.rate ?? null,
    amount: line.amount,
    correction: line.correction ?? false,
    shiftId,
    shiftTitle,
    category: expense?.category ?? null,
    date: shiftId || expense ? date : null,
  }));
}

export async function previewPersonsPay(
  db: Database,
  caller: AgencyCaller,
  talentId: string,
  query: Query,
): Promise<PersonsPay> {
  const { agency } = caller;
  const person = await readRecord(db, PAYEE, caller, talentId);
  await catchUpTimesheets(db, { agencyId: agency.id, talentId });
  const outstanding = await readOutstanding(
    db,
    agency,
    query.periodEnd,
    talentId,
  );
  const due = planRun(outstanding, query).due.get(talentId) ?? [];
  return { person, lines: due.flatMap(namedLinesOf) };
}

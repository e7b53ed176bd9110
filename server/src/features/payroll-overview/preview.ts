import {
  type agencyEndpoints,
  type NamedPayLine,
  type PayFigures,
  type PayPreview,
  type PersonsPay,
  type QueryOf,
  sumDecimals,
} from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import type { AgencyCaller, AgencyRules } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { readRecord } from '../../platform/lists/records';
import { linesFor } from '../payments/lines';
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
  const lines = items.flatMap(item => item.lines());
  const wages = amountOf(lines);
  const expenses = amountOf(items.filter(({ expense }) => expense));
  const basic = lines.filter(({ kind }) => kind === 'basic');
  return {
    hours: sumDecimals(basic.map(({ hours }) => hours ?? '0')),
    wages,
    expenses,
    gross: sumDecimals([wages, expenses]),
  };
}

function readPeople(
  db: Database,
  agency: AgencyRules,
  ids: string[],
  limit = ids.length,
): Promise<PersonsPay['person'][]> {
  const { id, firstName, lastName, payrollRef } = talent;
  return db
    .select({ id, firstName, lastName, payrollRef })
    .from(talent)
    .where(and(eq(talent.agencyId, agency.id), isAnyId(id, ids)))
    .orderBy(BY_NAME.by, id)
    .limit(limit);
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

  const [payees, waiting] = await Promise.all([
    readPeople(db, agency, [...plan.due.keys()], query.limit),
    readPeople(
      db,
      agency,
      shown.map(({ item }) => item.talentId),
    ),
  ]);
  const byId = new Map(waiting.map(person => [person.id, person]));

  return {
    totals: figuresOf([...plan.due.values()].flat()),
    payees: payees.map(person => {
      const items = plan.due.get(person.id) ?? [];
      const corrected = items.some(({ isCorrection }) => isCorrection);
      return { person, corrected, ...figuresOf(items) };
    }),
    payeeCount: plan.due.size,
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

function namedLinesOf(item: Outstanding): NamedPayLine[] {
  const { shiftId, shiftTitle, expense, date } = item;
  return linesFor(item).map(line => ({
    kind: line.element ?? 'expense',
    name: line.name ?? line.description,
    hours: line.hours,
    rate: line.rate,
    amount: line.amount,
    correction: line.correction,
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
